from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.concurrency import run_in_threadpool

from crewline.accounts.schemas import CurrentUser
from crewline.attachments import service
from crewline.attachments.downloads import build_file_response
from crewline.attachments.preparation import prepare_file
from crewline.attachments.prepared_file import PreparedFile
from crewline.attachments.schemas import AttachmentRead, AvatarUpdate, FileVariant
from crewline.attachments.upload_form import UPLOAD_REQUEST_BODY, receive_file
from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.authorization.attachments import load_attachment
from crewline.core.tokens import TokenClaims

router = APIRouter(tags=["attachments"])


def authenticate_uploader(token: TokenClaims) -> None:
    with begin_member_transaction(token):
        return


def store_upload(token: TokenClaims, file: PreparedFile) -> AttachmentRead:
    with begin_member_transaction(token) as (session, actor):
        return service.create_attachment(session, actor, file)


@router.post(
    "/attachments",
    status_code=HTTPStatus.CREATED,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_attachment(token: SessionToken, request: Request) -> AttachmentRead:
    # Two short transactions, so that no database connection is held while the body arrives.
    await run_in_threadpool(authenticate_uploader, token)
    async with receive_file(request) as received_file:
        prepared_file = await prepare_file(received_file)
        return await run_in_threadpool(store_upload, token, prepared_file)


@router.get(
    "/attachments/{attachment_id}",
    response_class=FileResponse,
    responses={HTTPStatus.OK: {"content": {"*/*": {}}}},
)
def download_attachment(
    token: SessionToken, attachment_id: UUID, variant: FileVariant = FileVariant.FULL
) -> FileResponse:
    with begin_member_transaction(token) as (session, actor):
        attachment = load_attachment(session, actor, attachment_id)
    return build_file_response(attachment, variant)


@router.put("/me/avatar")
def set_avatar(token: SessionToken, update: AvatarUpdate) -> CurrentUser:
    with begin_member_transaction(token) as (session, actor):
        return service.replace_avatar(session, actor, update.attachment_id)


@router.delete("/me/avatar")
def remove_avatar(token: SessionToken) -> CurrentUser:
    with begin_member_transaction(token) as (session, actor):
        return service.replace_avatar(session, actor, None)
