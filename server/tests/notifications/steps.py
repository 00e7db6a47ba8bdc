from uuid import uuid4

from crewline.notifications.telegram.bot import poll_updates
from dev.stand_ins.telegram import UserMessage

CHANNELS = ("push", "email", "telegram")
NO_DELIVERIES = {"push": 0, "email": 0, "telegram": 0}
ONE_PER_CHANNEL = {"push": 1, "email": 1, "telegram": 1}


def write_to_bot(telegram, chat_id, text, **fields):
    telegram.add_user_message(chat_id, UserMessage(text=text, **fields))
    offset = poll_updates(None, timeout_seconds=0)
    poll_updates(offset, timeout_seconds=0)


def create_link_code(user):
    return user.post("/telegram/code").raise_for_status().json()["linkCode"]


def update_prefs(user, **changes):
    return user.patch("/prefs", json=changes).raise_for_status().json()


def enable_topic(user, topic, channels=CHANNELS):
    pairs = [{"channel": name, "topic": topic, "enabled": name in channels} for name in CHANNELS]
    update_prefs(user, topicChannels=pairs)


def update_task(user, task, **changes):
    user.patch(f"/tasks/{task['id']}", json=changes).raise_for_status()


def send_mention(team, user, text="please check", conversation_id=None):
    conversation_id = conversation_id or team.project_chat_id
    return team.send_message(team.manager, conversation_id, f"<@{user.id}> {text}")


def list_pushes(user, topic=None):
    return [item for item in user.get_items("/notifications") if topic in (None, item["topic"])]


class Recipient:
    """A user, and what has reached them on each channel."""

    def __init__(self, user, smtp_server, telegram):
        self.user = user
        self.id = user.id
        self.smtp_server = smtp_server
        self.telegram = telegram
        self.chat_id = uuid4().int >> 80

    def connect_telegram(self):
        write_to_bot(self.telegram, self.chat_id, create_link_code(self.user))
        self.telegram.sent_messages.clear()

    def list_emails(self):
        return self.smtp_server.list_emails(self.user.email)

    def list_telegram_texts(self):
        return [message.text for message in self.telegram.list_messages(self.chat_id)]

    def count_deliveries(self):
        return {
            "push": len(list_pushes(self.user)),
            "email": len(self.list_emails()),
            "telegram": len(self.list_telegram_texts()),
        }
