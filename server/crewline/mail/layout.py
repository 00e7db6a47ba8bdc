"""The layout that all e-mails share, as plain text and as HTML."""

from collections.abc import Sequence
from dataclasses import dataclass

from crewline.core.i18n import get_catalogue_language
from crewline.core.templates import render_template


@dataclass(frozen=True)
class EmailContent:
    """Every field is plain text."""

    language: str
    subject: str
    heading: str
    paragraphs: Sequence[str]
    action_label: str
    action_url: str
    footer: str


# The recipient's address and the content.
AddressedEmail = tuple[str, EmailContent]


def render_text(content: EmailContent) -> str:
    action = f"{content.action_label}:\n{content.action_url}"
    return "\n\n".join([content.heading, *content.paragraphs, action, content.footer]) + "\n"


def render_html(content: EmailContent) -> str:
    language = get_catalogue_language(content.language)
    return render_template("mail/templates/layout.html", content=content, language=language)
