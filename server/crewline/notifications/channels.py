"""Hands rendered deliveries to the SMTP server or to Telegram."""

from collections.abc import Sequence
from functools import partial

from crewline.mail.layout import EmailContent
from crewline.mail.smtp import send_email
from crewline.models.conversation import ConversationKind
from crewline.models.notification import NotificationTopic
from crewline.notifications.content import Content
from crewline.notifications.links import build_web_url
from crewline.notifications.telegram import client as telegram_client
from crewline.notifications.texts import NOTIFICATION_TEXTS

MAX_EMAIL_MESSAGE_COUNT = 20


def build_email(contents: Sequence[Content]) -> EmailContent:
    """`contents` is one delivery, or the new messages of one conversation, oldest first."""
    first, row = contents[0], contents[0].row
    get_text = partial(NOTIFICATION_TEXTS.get_text, row.recipient.read_language)
    if row.delivery.topic is NotificationTopic.MESSAGE:
        is_direct = row.conversation.kind is ConversationKind.DIRECT
        key = "email_direct_messages" if is_direct else "email_messages"
        subject = heading = get_text(key, count=len(contents), conversation=first.title)
    else:
        heading = first.title
        subject = heading if row.message else f"{heading}: {first.body}"
    return EmailContent(
        language=row.recipient.read_language,
        subject=subject,
        heading=heading,
        paragraphs=[content.body for content in contents[:MAX_EMAIL_MESSAGE_COUNT]],
        action_label=get_text("open_message" if row.message else "open_task"),
        action_url=build_web_url(row.delivery.id),
        footer=get_text("email_footer"),
    )


def send_notification_email(contents: Sequence[Content]) -> None:
    if address := contents[0].row.recipient.email:
        send_email(address, build_email(contents))


def send_telegram_message(content: Content) -> None:
    url = build_web_url(content.row.delivery.id)
    if chat_id := content.row.recipient.telegram_chat_id:
        telegram_client.send_message(chat_id, f"{content.title}\n{content.body}\n\n{url}")
