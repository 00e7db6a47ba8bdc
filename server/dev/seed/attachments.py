"""Adds the files in `files/` to the demo's tasks and messages."""

from io import BytesIO
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.attachments.documents import prepare_document
from crewline.attachments.file_formats import FileFormat, detect_formats
from crewline.attachments.images import prepare_image
from crewline.attachments.service import attach_to_message, create_attachment, set_task_attachments
from crewline.attachments.upload_form import ReceivedFile
from crewline.authorization.actor import Actor
from crewline.models.message import Message
from crewline.models.task import Task
from dev.seed.workspace import DemoWorkspace

FILES_DIRECTORY = Path(__file__).parent / "files"

FILE_NAMES_BY_TASK = {
    "Fix login": ["login-report.pdf"],
    "Choose photos for the team page": [
        "portrait-olena.jpg",
        "portrait-lucia.jpg",
        "portrait-tom.jpg",
    ],
}
# By conversation and author. The files go to that author's last message.
FILE_NAMES_BY_MESSAGE = {
    ("Fix login", "nadia"): ["login-report.pdf"],
    ("Design crew", "olena"): ["colour-palette.jpg"],
    ("nadia+olena", "olena"): ["harbour-logo.jpg", "harbour-cup.jpg", "harbour-sign.jpg"],
}


def upload_file(session: Session, actor: Actor, file_name: str) -> UUID:
    content = (FILES_DIRECTORY / file_name).read_bytes()
    file = ReceivedFile(file_name, len(content), BytesIO(content))
    formats = detect_formats(file)
    is_image = FileFormat.IMAGE in formats
    prepared_file = prepare_image(file) if is_image else prepare_document(file, formats)
    return create_attachment(session, actor, prepared_file).id


def get_last_message(session: Session, conversation_id: UUID, author: Actor) -> Message:
    return session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation_id, Message.author_id == author.user_id)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    ).one()


def seed_attachments(session: Session, demo: DemoWorkspace) -> None:
    owner = demo.actors["nadia"]
    for title, file_names in FILE_NAMES_BY_TASK.items():
        task = session.get_one(Task, demo.task_ids[title])
        task.attachment_ids = [upload_file(session, owner, name) for name in file_names]
        set_task_attachments(session, owner, task, [], task.attachment_ids)

    for (conversation_name, author_name), file_names in FILE_NAMES_BY_MESSAGE.items():
        author = demo.actors[author_name]
        message = get_last_message(session, demo.conversation_ids[conversation_name], author)
        message.attachment_ids = [upload_file(session, author, name) for name in file_names]
        attach_to_message(session, author, message, message.attachment_ids)
