from datetime import timedelta

from limits import RateLimitItemPerHour
from sqlalchemy.orm import Session

from crewline.accounts.credentials import SIGN_IN_LIMIT_PER_EMAIL, lock_user
from crewline.accounts.links import consume_link, find_link, require_usable_link
from crewline.accounts.queries import find_active_user
from crewline.accounts.service import replace_password
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.core.rate_limits import clear_attempts, count_attempt
from crewline.mail.service import schedule_link_email
from crewline.mail.smtp import is_email_configured
from crewline.models.account import User
from crewline.models.link import PasswordReset

RESET_LIFETIME = timedelta(hours=1)
# Every request counts, since the response must not show which ones found an account.
RESET_LIMIT_PER_EMAIL = RateLimitItemPerHour(5, namespace="reset")
RESET_LIMIT_PER_CLIENT = RateLimitItemPerHour(30, namespace="reset_client")


def request_password_reset(session: Session, email: str, client_address: str) -> None:
    if not is_email_configured():
        raise ConflictError("email_unavailable", "The server has no SMTP settings")
    count_attempt(RESET_LIMIT_PER_CLIENT, client_address)
    count_attempt(RESET_LIMIT_PER_EMAIL, email)
    if user := find_active_user(session, email):
        # Orders this request before or after a concurrent removal, which revokes reset links.
        if lock_user(session, user.id).password_hash is None:
            return
        reset = PasswordReset(user_id=user.id, expires_at=get_current_time() + RESET_LIFETIME)
        schedule_link_email(session, reset)
        session.add(reset)


def reset_password(session: Session, user: User, password_hash: str) -> None:
    replace_password(session, user, password_hash)
    clear_attempts(SIGN_IN_LIMIT_PER_EMAIL, str(user.email))


def complete_password_reset(session: Session, token: str, password_hash: str) -> None:
    reset = require_usable_link(find_link(session, PasswordReset, token))
    user = lock_user(session, reset.user_id)
    consume_link(session, reset)
    reset_password(session, user, password_hash)
