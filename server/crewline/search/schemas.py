from datetime import datetime
from enum import StrEnum
from uuid import UUID

from crewline.core.schemas import Schema
from crewline.models.conversation import ConversationKind
from crewline.models.task import TaskStatus


class SearchKind(StrEnum):
    """In the order of the results."""

    CONVERSATION = "conversation"
    TASK = "task"
    WIKI_PAGE = "wiki_page"
    MESSAGE = "message"


class TextSegment(Schema):
    text: str
    is_match: bool


class SearchResult(Schema):
    kind: SearchKind
    id: UUID
    # For a message, the title of its conversation.
    title: str
    snippet: str
    # `title` and `snippet` again, split at the matching words.
    title_segments: list[TextSegment]
    snippet_segments: list[TextSegment]
    # The last activity of a conversation, the last edit of a task or page, or when it was sent.
    timestamp: datetime
    conversation_id: UUID | None = None
    conversation_kind: ConversationKind | None = None
    # Of a task, or of the task whose thread holds the message.
    task_id: UUID | None = None
    task_status: TaskStatus | None = None
    project_name: str | None = None
    # The author of a message, or the other person of a direct chat.
    person_id: UUID | None = None
