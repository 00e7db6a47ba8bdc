from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import Session

from crewline.accounts.credentials import VerifiedAccount, lock_verified_user
from crewline.accounts.events import publish_current_user
from crewline.accounts.links import revoke_unused_links
from crewline.accounts.queries import get_current_user
from crewline.accounts.schemas import CurrentUser, ProfileUpdate, SignInResult
from crewline.attachments.service import delete_attachments
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.core.tokens import TokenClaims, encode_session_token
from crewline.models.account import AuthSession, User
from crewline.models.link import PasswordReset
from crewline.realtime.publisher import close_sockets
from crewline.workspaces.events import publish_member

DELETED_USER_NAME = "Former member"


def create_account(
    session: Session, *, email: str, password_hash: str, display_name: str, language: str
) -> User:
    if session.scalar(select(exists().where(User.email == email))):
        raise ConflictError("account_exists", f"An account with the e-mail {email} already exists")
    user = User(
        email=email, password_hash=password_hash, display_name=display_name, read_language=language
    )
    session.add(user)
    session.flush()
    return user


def start_session(session: Session, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    session.flush()
    return encode_session_token(TokenClaims(user.auth_id, auth_session.id))


def end_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    """Revoke the sessions that match `condition`, with their sockets and device tokens."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.socket_ids)
    for socket_ids in session.scalars(statement):
        close_sockets(session, socket_ids)


def sign_in(session: Session, account: VerifiedAccount) -> SignInResult:
    user = lock_verified_user(session, account)
    return SignInResult(token=start_session(session, user), user=get_current_user(session, user))


def sign_out(session: Session, auth_session_id: UUID) -> None:
    end_sessions(session, AuthSession.id == auth_session_id)


def update_profile(session: Session, user: User, update: ProfileUpdate) -> CurrentUser:
    for field_name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    publish_current_user(session, user)
    if update.display_name is not None:
        publish_member(session, user.id)
    return get_current_user(session, user)


def replace_password(
    session: Session, user: User, password_hash: str | None, *, kept_session_id: UUID | None = None
) -> None:
    """Also revoke the user's reset links and every session except `kept_session_id`."""
    user.password_hash = password_hash
    # Waits for a concurrent sign-in, whose new session the statement below must see.
    session.flush()
    end_sessions(session, (AuthSession.user_id == user.id) & (AuthSession.id != kept_session_id))
    revoke_unused_links(session, PasswordReset, PasswordReset.user_id == user.id)


def change_password(
    session: Session, account: VerifiedAccount, password_hash: str, auth_session_id: UUID
) -> None:
    user = lock_verified_user(session, account)
    replace_password(session, user, password_hash, kept_session_id=auth_session_id)


def deactivate_account(session: Session, user: User) -> None:
    replace_password(session, user, None)
    user.telegram_chat_id = None


def anonymize_account(session: Session, user: User) -> None:
    """The row stays as the author of its messages and tasks."""
    deactivate_account(session, user)
    if avatar_attachment_id := user.avatar_attachment_id:
        user.avatar_attachment_id = None
        delete_attachments(session, [avatar_attachment_id])
    user.email = None
    user.display_name = DELETED_USER_NAME
    user.time_zone = "UTC"
    user.deleted_at = get_current_time()
