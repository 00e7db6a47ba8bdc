import asyncio
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlsplit

import aiosmtplib

from crewline.core.clock import get_current_time
from crewline.mail.layout import EmailContent, render_html, render_text
from crewline.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20


class EmailDeliveryError(Exception):
    """The message holds no address and no text of the e-mail, so it may be logged."""

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


def is_email_configured() -> bool:
    settings = get_settings()
    return bool(settings.smtp_host and settings.smtp_sender)


def build_message(recipient: str, content: EmailContent) -> EmailMessage:
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    # A subject holds text that users wrote, and a header cannot hold a line break.
    message["Subject"] = " ".join(content.subject.split())
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_text(content))
    message.add_alternative(render_html(content), subtype="html")
    return message


def is_recipient_rejected(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= 500 for refusal in error.recipients
    )


def send_email(recipient: str, content: EmailContent) -> None:
    """Block until the SMTP server has accepted the e-mail, or raise `EmailDeliveryError`."""
    settings = get_settings()
    sending = aiosmtplib.send(
        build_message(recipient, content),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
    try:
        asyncio.run(sending)
    except (aiosmtplib.SMTPException, OSError) as error:
        reason = type(error).__name__
        raise EmailDeliveryError(reason, is_permanent=is_recipient_rejected(error)) from error
