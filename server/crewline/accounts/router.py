from http import HTTPStatus

from fastapi import APIRouter

from crewline.accounts import page_router, queries, reset_service, service
from crewline.accounts.credentials import ClientAddress, verify_credentials, verify_current_password
from crewline.accounts.schemas import (
    CurrentUser,
    PasswordChange,
    PasswordResetRequest,
    ProfileUpdate,
    SignInRequest,
    SignInResult,
)
from crewline.authorization.actor import SessionToken, authenticate_user, begin_account_transaction
from crewline.core.database import begin_transaction
from crewline.core.passwords import hash_password

router = APIRouter(tags=["accounts"])
router.include_router(page_router.router)


@router.post("/auth/login")
def sign_in(request: SignInRequest, client_address: ClientAddress) -> SignInResult:
    account = verify_credentials(request, client_address)
    with begin_transaction() as session:
        return service.sign_in(session, account)


@router.post("/auth/password-reset", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(request: PasswordResetRequest, client_address: ClientAddress) -> None:
    with begin_transaction() as session:
        reset_service.request_password_reset(session, request.email, client_address)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(token: SessionToken) -> None:
    with begin_account_transaction(token) as (session, _):
        service.sign_out(session, token.auth_session_id)


@router.get("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def check_session(token: SessionToken) -> None:
    with begin_transaction() as session:
        authenticate_user(session, token)


@router.get("/me")
def get_current_user(token: SessionToken) -> CurrentUser:
    with begin_account_transaction(token) as (session, user):
        return queries.get_current_user(session, user)


@router.patch("/me")
def update_profile(token: SessionToken, update: ProfileUpdate) -> CurrentUser:
    with begin_account_transaction(token) as (session, user):
        return service.update_profile(session, user, update)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(token: SessionToken, change: PasswordChange) -> None:
    account = verify_current_password(token, change.current_password)
    password_hash = hash_password(change.new_password)
    with begin_transaction() as session:
        service.change_password(session, account, password_hash, token.auth_session_id)
