"""The causes for which an upload is refused."""

from http import HTTPStatus

from crewline.attachments.limits import MAX_FILE_BYTES, MAX_IMAGE_PIXELS
from crewline.core.errors import ApiError, InvalidFieldError


class FileTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"The file exceeds {MAX_FILE_BYTES} bytes"
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "file_too_large", message)


class ImageTooLargeError(ApiError):
    def __init__(self, width: int, height: int) -> None:
        message = f"The image of {width}x{height} pixels exceeds {MAX_IMAGE_PIXELS} pixels"
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "image_too_large", message)


class UnsupportedFileTypeError(ApiError):
    def __init__(self) -> None:
        message = "The file is not a JPEG, PNG, HEIC, PDF, office, TXT, CSV or ZIP file"
        super().__init__(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "unsupported_file_type", message)


class FileTypeMismatchError(ApiError):
    def __init__(self, extension: str) -> None:
        message = f"The file's content does not match its extension {extension}"
        super().__init__(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "file_type_mismatch", message)


class EmptyFileError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("file", "empty_file", "The file has 0 bytes")


class DamagedFileError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("file", "damaged_file", "The file is truncated or corrupt")


class InvalidUploadError(InvalidFieldError):
    def __init__(self, reason: str) -> None:
        super().__init__("file", "invalid_upload", reason)
