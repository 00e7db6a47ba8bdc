"""An SMTP server that keeps each e-mail and prints its links."""

import re
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter

from crewline.core.schemas import Schema

LINK_PATTERN = re.compile(r"(?:https?|crewline)://\S+")


class ReceivedEmail(Schema):
    recipients: list[str]
    subject: str
    text: str
    links: list[str]


class FakeSmtpServer:
    def __init__(self, port: int) -> None:
        self.port = port
        self.messages: list[EmailMessage] = []
        self.emails: list[ReceivedEmail] = []
        self.router = APIRouter()
        self.router.add_api_route("/messages", self.list_emails)

    def start(self) -> None:
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    def list_emails(self, recipient: str) -> list[ReceivedEmail]:
        return [email for email in self.emails if recipient in email.recipients]

    async def handle_DATA(  # noqa: N802 (aiosmtpd calls the hook by this name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(("plain",))
        text = text_part.get_content() if text_part else ""
        email = ReceivedEmail(
            recipients=envelope.rcpt_tos,
            subject=message["Subject"],
            text=text,
            links=LINK_PATTERN.findall(text),
        )
        self.messages.append(message)
        self.emails.append(email)
        print(f"E-mail to {', '.join(email.recipients)}: {email.subject}", *email.links, flush=True)
        return "250 OK"
