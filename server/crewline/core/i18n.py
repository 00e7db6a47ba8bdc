"""Message catalogues for the text of e-mails, notifications and web pages."""

import json
from importlib.resources import files

from babel import Locale

CATALOGUE_LANGUAGES = ("en", "de", "es", "uk")
FALLBACK_LANGUAGE = "en"


def get_catalogue_language(language: str) -> str:
    return language if language in CATALOGUE_LANGUAGES else FALLBACK_LANGUAGE


class Catalogue:
    """The `locales/<language>.json` files of one package: flat keys and `{name}` placeholders."""

    def __init__(self, package_name: str) -> None:
        directory = files(package_name) / "locales"
        self.messages: dict[str, dict[str, str]] = {
            language: json.loads((directory / f"{language}.json").read_bytes())
            for language in CATALOGUE_LANGUAGES
        }

    def get_text(self, language: str, key: str, /, **values: object) -> str:
        """An integer `count` value selects the plural form, such as `<key>_one` or `<key>_few`."""
        language = get_catalogue_language(language)
        if isinstance(count := values.get("count"), int):
            key = f"{key}_{Locale(language).plural_form(count)}"
        return self.messages[language][key].format_map(values)
