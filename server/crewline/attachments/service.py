from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from crewline.accounts.events import publish_current_user
from crewline.accounts.queries import get_current_user
from crewline.accounts.schemas import CurrentUser
from crewline.attachments.limits import UNATTACHED_LIFETIME
from crewline.attachments.prepared_file import PreparedFile
from crewline.attachments.schemas import AttachmentRead
from crewline.attachments.storage import get_storage
from crewline.authorization.actor import Actor
from crewline.authorization.attachments import IS_UNATTACHED
from crewline.core.clock import get_current_time
from crewline.core.database import run_after_commit
from crewline.core.errors import InvalidFieldError
from crewline.models.account import User
from crewline.models.attachment import Attachment, AttachmentKind
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.workspaces.events import publish_member


def create_attachment(session: Session, actor: Actor, file: PreparedFile) -> AttachmentRead:
    attachment = Attachment(
        owner_id=actor.user_id,
        kind=file.kind,
        file_name=file.file_name,
        mime_type=file.mime_type,
        size_bytes=file.size_bytes,
        storage_key=uuid4().hex,
        width=file.width,
        height=file.height,
    )
    session.add(attachment)
    session.flush()
    # The row comes first, so the clean-up job also finds the files of an interrupted write.
    storage_key = attachment.storage_key
    run_after_commit(session, lambda: get_storage().write_files(storage_key, file.contents))
    return AttachmentRead.model_validate(attachment)


def lock_unattached_uploads(
    session: Session, actor: Actor, attachment_ids: Collection[UUID], field_name: str
) -> list[Attachment]:
    """Refuse an id that is unknown, expired, someone else's or attached, without saying which."""
    if not attachment_ids:
        return []
    uploads = session.scalars(
        select(Attachment)
        .where(Attachment.id.in_(attachment_ids), Attachment.owner_id == actor.user_id)
        .where(IS_UNATTACHED)
        .order_by(Attachment.id)
        .with_for_update(key_share=True)
    ).all()
    unavailable_ids = set(attachment_ids) - {upload.id for upload in uploads}
    if unavailable_ids:
        message = f"Attachment {min(unavailable_ids)} is not an unattached upload of the caller"
        raise InvalidFieldError(field_name, "attachment_unavailable", message)
    return list(uploads)


def attach_to_message(
    session: Session, actor: Actor, message: Message, attachment_ids: Collection[UUID]
) -> None:
    """`message` must have been flushed. The caller sets its `attachment_ids`."""
    for upload in lock_unattached_uploads(session, actor, attachment_ids, "attachmentIds"):
        upload.message_id = message.id


def set_task_attachments(
    session: Session,
    actor: Actor,
    task: Task,
    previous_ids: Collection[UUID],
    attachment_ids: Collection[UUID],
) -> None:
    """Attach the added files and delete the removed ones.

    `task` must have been flushed. The caller sets its `attachment_ids`.
    """
    added_ids = set(attachment_ids) - set(previous_ids)
    for upload in lock_unattached_uploads(session, actor, added_ids, "attachmentIds"):
        upload.task_id = task.id
    delete_attachments(session, set(previous_ids) - set(attachment_ids))


def replace_avatar(session: Session, actor: Actor, attachment_id: UUID | None) -> CurrentUser:
    """Make an upload the actor's profile photo, or remove the photo if `attachment_id` is None."""
    user = session.get_one(User, actor.user_id, with_for_update={"key_share": True})
    previous_id = user.avatar_attachment_id
    if attachment_id == previous_id:
        return get_current_user(session, user)
    if attachment_id is not None:
        [upload] = lock_unattached_uploads(session, actor, [attachment_id], "attachmentId")
        if upload.kind is not AttachmentKind.IMAGE:
            message = f"Attachment {attachment_id} is not an image"
            raise InvalidFieldError("attachmentId", "image_required", message)
        upload.is_avatar = True
    user.avatar_attachment_id = attachment_id
    if previous_id is not None:
        delete_attachments(session, [previous_id])
    publish_current_user(session, user)
    publish_member(session, user.id)
    return get_current_user(session, user)


def delete_attachments(session: Session, attachment_ids: Collection[UUID]) -> None:
    if attachment_ids:
        delete_matching_attachments(session, Attachment.id.in_(attachment_ids))


def delete_expired_uploads(session: Session) -> None:
    cutoff_time = get_current_time() - UNATTACHED_LIFETIME
    delete_matching_attachments(session, IS_UNATTACHED & (Attachment.created_at < cutoff_time))


def delete_matching_attachments(session: Session, condition: ColumnElement[bool]) -> None:
    """Delete the rows now and their files after the commit."""
    statement = delete(Attachment).where(condition).returning(Attachment.storage_key)
    storage_keys = session.scalars(statement).all()

    def delete_files() -> None:
        for storage_key in storage_keys:
            get_storage().delete_files(storage_key)

    run_after_commit(session, delete_files)
