import re
from pathlib import Path

import pytest
from babel import Locale

import crewline
from crewline.core.i18n import CATALOGUE_LANGUAGES, Catalogue

PACKAGE_NAMES = sorted(
    f"crewline.{path.parent.name}" for path in Path(crewline.__file__).parent.glob("*/locales")
)
PLURAL_SUFFIX_PATTERN = re.compile("_(one|few|many|other)$")


def get_expected_keys(english_keys, language):
    plural_forms = Locale(language).plural_form.tags | {"other"}
    return {
        PLURAL_SUFFIX_PATTERN.sub(f"_{form}", key) for key in english_keys for form in plural_forms
    }


def get_placeholders(messages):
    return {
        (PLURAL_SUFFIX_PATTERN.sub("", key), name)
        for key, text in messages.items()
        for name in re.findall(r"\{(\w+)", text)
    }


@pytest.mark.parametrize("language", CATALOGUE_LANGUAGES)
@pytest.mark.parametrize("package_name", PACKAGE_NAMES)
def test_catalogue_has_every_key_and_plural_form(package_name, language):
    messages = Catalogue(package_name).messages

    assert messages[language].keys() == get_expected_keys(messages["en"], language)


@pytest.mark.parametrize("language", CATALOGUE_LANGUAGES)
@pytest.mark.parametrize("package_name", PACKAGE_NAMES)
def test_catalogue_keeps_the_placeholders(package_name, language):
    messages = Catalogue(package_name).messages

    assert get_placeholders(messages[language]) == get_placeholders(messages["en"])


def test_language_without_a_catalogue_falls_back_to_english():
    assert Catalogue("crewline.accounts").get_text("ja", "app.open") == "Open Crewline"
