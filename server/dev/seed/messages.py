"""The demo's discussions. `{name}` in a text is a mention of that person."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from crewline.core.clock import get_current_time
from crewline.messages.mentions import format_mention
from crewline.messages.reaction_service import add_reaction
from crewline.messages.schemas import MessageCreate
from crewline.messages.service import send_message
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.message import Message
from dev.seed.workspace import DemoWorkspace

HOUR = 60
DAY = 24 * HOUR


@dataclass(frozen=True)
class DemoMessage:
    age_minutes: int
    author: str
    text: str
    reactions: dict[str, list[str]] = field(default_factory=dict)
    # A reply belongs to the last message before it that is not a reply.
    is_reply: bool = False
    is_unread: bool = False


DISCUSSIONS = {
    "Fix login": [
        DemoMessage(55, "olena", "На Android кнопка не реагує після неправильного пароля."),
        DemoMessage(47, "nadia", "Same on my phone. The log shows a `401` and then nothing."),
        DemoMessage(
            16,
            "jonas",
            "Gefunden, der Fix ist auf Staging. {nadia} kannst du ihn prüfen?",
            {"👍": ["nadia", "olena", "tom"], "🎉": ["lucia"]},
            is_unread=True,
        ),
        DemoMessage(12, "tom", "Works on my Pixel now.", is_reply=True, is_unread=True),
        DemoMessage(9, "olena", "У мене теж працює, дякую!", is_reply=True, is_unread=True),
    ],
    "Write pricing page": [
        DemoMessage(DAY + 3 * HOUR, "lucia", "El borrador está listo. ¿Tres planes o cuatro?"),
        DemoMessage(DAY + 2 * HOUR, "nadia", "Three. Ready for a second look.", {"👌": ["lucia"]}),
    ],
    "Choose photos for the team page": [
        DemoMessage(2 * DAY + HOUR, "nadia", "{grace} could you pick five favourites by Thursday?"),
        DemoMessage(
            2 * DAY, "grace", "Of course. I love the ones by the window.", {"❤️": ["nadia"]}
        ),
    ],
    "Website relaunch": [
        DemoMessage(
            DAY + 5 * HOUR, "nadia", "Morning all! Plan for the week: login, pricing, launch."
        ),
        DemoMessage(DAY + 4 * HOUR, "tom", "Staging is up: https://staging.northlight.example"),
        DemoMessage(
            DAY + 4 * HOUR - 1,
            "tom",
            "It rebuilds on every push to `main`.",
            {"🙏": ["olena", "jonas"]},
        ),
        DemoMessage(2 * HOUR, "jonas", "Der Kunde braucht noch zwei Tage für die Texte."),
        DemoMessage(110, "nadia", "Fine with me. Friday gives us time to test.", is_reply=True),
        DemoMessage(62, "lucia", "El lanzamiento pasa al viernes.", {"👍": ["nadia", "tom"]}),
    ],
    "Design crew": [
        DemoMessage(DAY + 6 * HOUR, "lucia", "¿Qué tipografía usamos para los títulos?"),
        DemoMessage(DAY + 5 * HOUR, "olena", "Я за Inter, він добре читається.", is_reply=True),
        DemoMessage(DAY + 4 * HOUR, "tom", "Inter gets my vote too.", is_reply=True),
        DemoMessage(
            DAY + 3 * HOUR,
            "nadia",
            "Inter it is. Design review is tomorrow at ten.",
            {"👍": ["olena", "lucia", "tom"]},
        ),
        DemoMessage(DAY + HOUR, "olena", "{nadia} принесу роздруківки нової палітри."),
    ],
    "Velo Verde App": [
        DemoMessage(
            3 * DAY,
            "jonas",
            "Die Beta geht nächste Woche an die ersten Tester.",
            {"🚀": ["tom", "olena"]},
        ),
    ],
    "nadia+olena": [
        DemoMessage(DAY, "nadia", "How is the Harbour Coffee logo coming along?"),
        DemoMessage(45, "olena", "Новий логотип готовий до перегляду.", is_unread=True),
    ],
    "nadia+jonas": [
        DemoMessage(
            4 * DAY + HOUR, "jonas", "Hast du die Rechnung für Velo Verde schon geschickt?"
        ),
        DemoMessage(4 * DAY, "nadia", "Yes, it went out this morning.", {"🙏": ["jonas"]}),
    ],
    "nadia+grace": [
        DemoMessage(5 * DAY + HOUR, "grace", "The new menu boards look wonderful. Thank you!"),
        DemoMessage(5 * DAY, "nadia", "So glad you like them. I'll tell the team."),
    ],
}


def seed_messages(session: Session, demo: DemoWorkspace) -> None:
    for conversation_name, messages in DISCUSSIONS.items():
        conversation = session.get_one(Conversation, demo.conversation_ids[conversation_name])
        backdate_activity_entries(session, conversation, messages[0].age_minutes + HOUR)
        parent_id = None
        for message in messages:
            message_id = post_message(session, demo, conversation, message, parent_id)
            if not message.is_reply:
                parent_id = message_id
        mark_read(session, conversation, sum(message.is_unread for message in messages))


def backdate_activity_entries(
    session: Session, conversation: Conversation, age_minutes: int
) -> None:
    created_at = get_current_time() - timedelta(minutes=age_minutes)
    for entry in session.scalars(select(Message).where(Message.conversation_id == conversation.id)):
        entry.created_at = min(entry.created_at, created_at)


def post_message(
    session: Session,
    demo: DemoWorkspace,
    conversation: Conversation,
    message: DemoMessage,
    parent_id: UUID | None,
) -> UUID:
    mentions = {name: format_mention(actor.user_id) for name, actor in demo.actors.items()}
    body = MessageCreate(
        text=message.text.format_map(mentions), parent_id=parent_id if message.is_reply else None
    )
    message_id = send_message(session, demo.actors[message.author], conversation.id, body).id
    for emoji, names in message.reactions.items():
        for name in names:
            add_reaction(session, demo.actors[name], message_id, emoji)
    created_at = get_current_time() - timedelta(minutes=message.age_minutes)
    session.get_one(Message, message_id).created_at = conversation.last_message_at = created_at
    return message_id


def mark_read(session: Session, conversation: Conversation, unread_count: int) -> None:
    session.execute(
        update(ConversationMember)
        .where(ConversationMember.conversation_id == conversation.id)
        .values(last_read_sequence_number=conversation.last_sequence_number - unread_count)
    )
