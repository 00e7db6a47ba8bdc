"""Turns a received file into a stored one's contents, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from starlette.concurrency import run_in_threadpool

from crewline.attachments.documents import prepare_document
from crewline.attachments.file_formats import FileFormat, detect_formats
from crewline.attachments.images import prepare_image
from crewline.attachments.prepared_file import PreparedFile
from crewline.attachments.upload_form import ReceivedFile

# One image is decoded at a time, since the largest takes 1 GB. The others wait on disk.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


async def prepare_file(file: ReceivedFile) -> PreparedFile:
    formats = await run_in_threadpool(detect_formats, file)
    if FileFormat.IMAGE in formats:
        return await asyncio.wrap_future(image_executor.submit(prepare_image, file))
    return await run_in_threadpool(prepare_document, file, formats)
