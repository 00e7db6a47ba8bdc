from functools import partial

from sqlalchemy.orm import Session

from crewline.accounts.links import build_link_url
from crewline.mail.layout import AddressedEmail, EmailContent
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.workspace import Workspace
from crewline.workspaces.texts import WORKSPACE_TEXTS


def build_invitation_email(session: Session, invitation: Invitation) -> AddressedEmail:
    get_text = partial(
        WORKSPACE_TEXTS.get_text,
        invitation.language,
        inviter=session.get_one(User, invitation.inviter_id).display_name,
        workspace=session.get_one(Workspace, invitation.workspace_id).name,
    )
    return invitation.email, EmailContent(
        language=invitation.language,
        subject=get_text("email.subject"),
        heading=get_text("join.title"),
        paragraphs=[get_text(f"join.intro.{invitation.role}"), get_text("email.about")],
        action_label=get_text("email.action"),
        action_url=build_link_url("join", invitation),
        footer=get_text("email.footer"),
    )
