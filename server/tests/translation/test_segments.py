from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from crewline.models.translation import SourceField, SourceKind
from crewline.translation.placeholders import InvalidTranslationError
from crewline.translation.segments import MAX_SEGMENT_LENGTH, SegmentedText
from crewline.translation.sources import SourceText

TASK_LINK = "[Fix [urgent] login](crewline://tasks/140ab340-35bc-4d77-ae34-b1be70a7e309)"


def segment_text(text, field=SourceField.BODY):
    return SegmentedText(SourceText(SourceKind.WIKI_PAGE, uuid4(), field, text, "en"))


def translate_with(translate_segment, text, field=SourceField.BODY):
    segmented = segment_text(text, field)
    segments = segmented.list_segment_texts()
    return segmented.assemble({segment: translate_segment(segment) for segment in segments})


def replace_word(segment):
    return segment.replace("word", "Wort")


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("# word\n\nword\n====", "# Wort\n\nWort\n===="),
        ("- word\n  1. word\n- [x] word", "- Wort\n  1. Wort\n- [x] Wort"),
        ("> word  \n> word", "> Wort  \n> Wort"),
        (
            "| word | 1 |\n|---|--:|\n| `word` | word |",
            "| Wort | 1 |\n|---|--:|\n| `word` | Wort |",
        ),
        ("**word** _word_ ~~word~~", "**Wort** _Wort_ ~~Wort~~"),
        ("[word](https://example.com/word_(a))", "[Wort](https://example.com/word_(a))"),
        ("[word][word]\n\n[word]: /word", "[Wort][word]\n\n[word]: /word"),
        ("word\n\n```sh\n# word\n```", "Wort\n\n```sh\n# word\n```"),
        ("word\n\n    word\n\n~~~\nword", "Wort\n\n    word\n\n~~~\nword"),
        (
            "word <https://word.example> word@example.com",
            "Wort <https://word.example> word@example.com",
        ),
        ("word\r\n\r\n- word", "Wort\r\n\r\n- Wort"),
    ],
)
def test_only_the_prose_of_markdown_is_translated(markdown, expected):
    assert translate_with(replace_word, markdown) == expected


def test_multi_line_code_in_a_message_is_not_translated():
    text = "word ```\nword\n\nword``` word\nword"

    assert (
        translate_with(replace_word, text, SourceField.TEXT)
        == "Wort ```\nword\n\nword``` Wort\nWort"
    )


@pytest.mark.parametrize("verbatim", [TASK_LINK, "👩‍💻", "<x0>", "www.example.com/a", "``a ` b``"])
def test_verbatim_text_is_one_placeholder(verbatim):
    assert segment_text(f"See {verbatim}.").list_segment_texts() == ["See <x0></x0>."]


def test_spaces_that_the_engine_adds_inside_emphasis_are_removed():
    translated = translate_with(lambda _: "<x0></x0> Zurück <x1></x1>rollen", "**Roll** back")

    assert translated == "**Zurück** rollen"


def test_word_that_the_engine_attaches_to_a_url_is_separated():
    translated = translate_with(lambda _: "Bitte<x0></x0>öffnen", "Open https://example.com")

    assert translated == "Bitte https://example.com öffnen"


def test_translation_that_starts_like_a_list_stays_a_paragraph():
    assert translate_with(lambda _: "1. Juni", "June 1") == "1\\. Juni"


@pytest.mark.parametrize(
    "answer",
    [
        "Siehe",
        "<x0></x0> siehe <x0></x0>",
        "Siehe <x1></x1>",
        " ",
        "\0 <x0></x0>",
        "*Siehe* <x0></x0>",
    ],
)
def test_unusable_answer_is_rejected(answer):
    with pytest.raises(InvalidTranslationError):
        translate_with(lambda _: answer, "See `this`")


def test_long_line_is_split_between_sentences():
    segments = segment_text("This is one sentence. " * 100).list_segment_texts()

    assert max(map(len, segments)) <= MAX_SEGMENT_LENGTH
    assert all(segment.endswith("sentence.") for segment in segments)


FRAGMENTS = [
    "word",
    "Wort ",
    "\n",
    "\n\n",
    "`",
    "```",
    "**",
    "_",
    "[",
    "](/a)",
    "|",
    "> ",
    "- ",
    "# ",
    "\\",
    "👍",
    "<b>",
    TASK_LINK,
]


@settings(derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=25).map("".join))
def test_unchanged_segments_assemble_to_the_original(markdown):
    assert translate_with(lambda segment: segment, markdown) == markdown
