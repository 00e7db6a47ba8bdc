"""The client against response bodies in the shape that LibreTranslate 1.11 builds."""

import json

import httpx
import pytest

from crewline.translation.engines.base import Detection, EngineError, LanguagePair
from crewline.translation.engines.libretranslate import LibreTranslateEngine

ENGLISH_TO_GERMAN = LanguagePair("en", "de")


def create_engine(handle_request):
    transport = httpx.MockTransport(handle_request)
    return LibreTranslateEngine(
        httpx.Client(base_url="http://127.0.0.1", transport=transport), None
    )


def create_answering_engine(body):
    return create_engine(lambda _: httpx.Response(200, json=body))


@pytest.mark.parametrize(("target", "expected_code"), [("zh", "zh-Hans"), ("pt", "pt")])
def test_language_code_is_converted_to_an_installed_one(target, expected_code):
    targets = ["zh-Hant", "zh-Hans", "pt-BR", "pt"]
    engine = create_answering_engine([{"code": "en", "name": "English", "targets": targets}])

    assert engine.find_pair(LanguagePair("en", target)) == ("en", expected_code)


def test_detected_code_loses_its_script():
    engine = create_answering_engine([{"confidence": 100.0, "language": "zh-Hans"}])

    assert engine.detect_language("你好") == Detection("zh", 100)


def test_output_is_not_unescaped_twice():
    engine = create_answering_engine({"translatedText": ["Schreibe &lt;"]})

    assert engine.translate_segments(["Write &lt;"], ENGLISH_TO_GERMAN) == ["Schreibe &lt;"]


@pytest.mark.parametrize(
    ("segments", "expected_sizes"), [(["a"] * 120, [50, 50, 20]), (["a" * 1000] * 4, [3, 1])]
)
def test_large_batch_is_split_into_requests(segments, expected_sizes):
    sizes = []

    def echo_texts(request):
        texts = json.loads(request.content)["q"]
        sizes.append(len(texts))
        return httpx.Response(200, json={"translatedText": texts})

    assert create_engine(echo_texts).translate_segments(segments, ENGLISH_TO_GERMAN) == segments
    assert sizes == expected_sizes


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(403, json={"error": "Invalid API key"}),
        httpx.Response(200, text="<html>Proxy sign-in</html>"),
        httpx.Response(200, json={"translatedText": "Hallo"}),
    ],
)
def test_unusable_response_is_an_engine_error(response):
    with pytest.raises(EngineError):
        create_engine(lambda _: response).translate_segments(["Hello"], ENGLISH_TO_GERMAN)
