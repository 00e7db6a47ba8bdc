from http import HTTPStatus

from fastapi import APIRouter

from crewline.accounts import queries, service
from crewline.accounts.schemas import CurrentUser, ProfileUpdate, SignInRequest, SignInResult
from crewline.authorization.actor import SessionToken, authenticate_user, begin_account_transaction
from crewline.core.database import begin_transaction

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
def sign_in(request: SignInRequest) -> SignInResult:
    with begin_transaction() as session:
        return service.sign_in(session, request)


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
