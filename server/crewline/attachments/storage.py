"""The file storage boundary. No other module knows where or how files are kept."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from crewline.attachments.schemas import FileVariant
from crewline.settings import get_settings


class DirectoryStorage:
    """Keeps each file at `<first two characters of the key>/<key>.<variant>`."""

    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory
        self.staging_root = root_directory / "staging"

    def get_file_path(self, storage_key: str, variant: FileVariant) -> Path:
        return self.root_directory / storage_key[:2] / f"{storage_key}.{variant}"

    @contextmanager
    def create_staging_directory(self) -> Iterator[Path]:
        """Provide a directory for one upload, and delete it with its contents on exit.

        It is on the storage's file system, so `store_file` is an atomic rename.
        """
        self.staging_root.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=self.staging_root) as directory_name:
            yield Path(directory_name)

    def store_file(self, staged_path: Path, storage_key: str, variant: FileVariant) -> None:
        file_path = self.get_file_path(storage_key, variant)
        file_path.parent.mkdir(exist_ok=True)
        staged_path.replace(file_path)

    def delete_files(self, storage_key: str) -> None:
        for variant in FileVariant:
            self.get_file_path(storage_key, variant).unlink(missing_ok=True)

    def delete_staging_directories(self, modified_before: datetime) -> None:
        """Delete what a process left behind when it was killed during an upload."""
        for directory in self.staging_root.glob("*"):
            if directory.stat().st_mtime < modified_before.timestamp():
                shutil.rmtree(directory)


def get_storage() -> DirectoryStorage:
    return DirectoryStorage(get_settings().storage_directory)
