from fastapi.responses import FileResponse

from crewline.attachments.images import THUMBNAIL_MIME_TYPE
from crewline.attachments.schemas import FileVariant
from crewline.attachments.storage import get_storage
from crewline.core.errors import NotFoundError
from crewline.models.attachment import Attachment, AttachmentKind


class StoredFileResponse(FileResponse):
    # Each chunk is read on a worker thread, and most thumbnails fit in one of this size.
    chunk_size = 256 * 1024


def build_file_response(attachment: Attachment, variant: FileVariant) -> FileResponse:
    file_path = get_storage().get_file_path(attachment.storage_key, variant)
    if not file_path.is_file():
        raise NotFoundError("Attachment")
    is_thumbnail = variant is FileVariant.THUMBNAIL
    is_image = attachment.kind is AttachmentKind.IMAGE
    return StoredFileResponse(
        file_path,
        filename=None if is_thumbnail else attachment.file_name,
        content_disposition_type="inline" if is_image else "attachment",
        headers={
            # `media_type` would declare UTF-8 for text, whose encoding is unknown.
            "Content-Type": THUMBNAIL_MIME_TYPE if is_thumbnail else attachment.mime_type,
            # The app cannot clear the operating system's HTTP cache on sign-out.
            "Cache-Control": "private, no-store",
            "X-Content-Type-Options": "nosniff",
        },
    )
