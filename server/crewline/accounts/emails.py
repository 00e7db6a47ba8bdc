from functools import partial

from sqlalchemy.orm import Session

from crewline.accounts.links import build_link_url
from crewline.accounts.texts import ACCOUNT_TEXTS
from crewline.mail.layout import AddressedEmail, EmailContent
from crewline.models.account import User
from crewline.models.link import PasswordReset


def build_reset_email(session: Session, reset: PasswordReset) -> AddressedEmail:
    user = session.get_one(User, reset.user_id)
    get_text = partial(ACCOUNT_TEXTS.get_text, user.read_language)
    return str(user.email), EmailContent(
        language=user.read_language,
        subject=get_text("reset_email.subject"),
        heading=get_text("reset_email.subject"),
        paragraphs=[get_text("reset_email.body", email=user.email)],
        action_label=get_text("reset_email.action"),
        action_url=build_link_url("reset", reset),
        footer=get_text("reset_email.footer"),
    )
