"""A long chat and a long board for the screen benchmark."""

import random
from datetime import timedelta
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from benchmarks.dataset import build_conversation, generate_task
from benchmarks.text import generate_sentence
from crewline.core.clock import get_current_time
from crewline.core.search_tokens import build_search_tokens
from crewline.models.conversation import Conversation, ConversationKind
from crewline.models.message import Message
from crewline.models.project import Project
from crewline.models.task import Task, TaskStatus


def insert_tasks(session: Session, project_id: UUID, member_ids: list[UUID], count: int) -> None:
    """Add "Task 1" (the oldest) to "Task <count>" to the project's To do section."""
    workspace_id = session.get_one(Project, project_id).workspace_id
    start_time = get_current_time() - timedelta(minutes=count)
    tasks = [
        generate_task(workspace_id, project_id, member_ids)
        | {
            "title": f"Task {number}",
            "status": TaskStatus.TODO,
            "created_at": start_time + timedelta(minutes=number),
        }
        for number in range(1, count + 1)
    ]
    threads = [
        build_conversation(
            workspace_id, ConversationKind.TASK, task_id=task["id"], project_id=project_id
        )
        for task in tasks
    ]
    session.execute(insert(Task), tasks)
    session.execute(insert(Conversation), threads)


def insert_messages(
    session: Session, conversation_id: UUID, member_ids: list[UUID], count: int
) -> None:
    """Fill an empty conversation with messages that start with "Note 1." to "Note <count>."."""
    start_time = get_current_time() - timedelta(minutes=count)
    texts = [f"Note {number}. {generate_sentence(2, 25)}" for number in range(1, count + 1)]
    messages = [
        {
            "conversation_id": conversation_id,
            "sequence_number": number,
            "author_id": random.choice(member_ids),
            "original_text": text,
            "original_language": "en",
            "stored_text": text,
            "search_tokens": build_search_tokens(text),
            "created_at": start_time + timedelta(minutes=number),
        }
        for number, text in enumerate(texts, start=1)
    ]
    session.execute(insert(Message), messages)
    conversation = session.get_one(Conversation, conversation_id)
    conversation.last_sequence_number = conversation.message_count = count
