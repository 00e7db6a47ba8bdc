"""The file storage boundary. No other module knows where or how files are kept."""

import shutil
from collections.abc import Mapping
from pathlib import Path
from typing import BinaryIO

from crewline.attachments.schemas import FileVariant
from crewline.settings import get_settings


class DirectoryStorage:
    """Keeps each file at `<first two characters of the key>/<key>.<variant>`."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_file_path(self, storage_key: str, variant: FileVariant) -> Path:
        return self.root_directory / storage_key[:2] / f"{storage_key}.{variant}"

    def write_files(self, storage_key: str, contents: Mapping[FileVariant, BinaryIO]) -> None:
        """Write every variant in chunks. A failure leaves none of them behind."""
        try:
            for variant, content in contents.items():
                file_path = self.get_file_path(storage_key, variant)
                file_path.parent.mkdir(parents=True, exist_ok=True)
                content.seek(0)
                with file_path.open("wb") as stored_file:
                    shutil.copyfileobj(content, stored_file)
        except OSError:
            self.delete_files(storage_key)
            raise

    def delete_files(self, storage_key: str) -> None:
        for variant in FileVariant:
            self.get_file_path(storage_key, variant).unlink(missing_ok=True)


def get_storage() -> DirectoryStorage:
    return DirectoryStorage(get_settings().storage_directory)
