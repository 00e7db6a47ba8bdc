from sqlalchemy import select, update
from sqlalchemy.orm import Session

from crewline.models.notification import Delivery
from crewline.models.workspace import Membership
from crewline.notifications.due_soon import add_due_soon_deliveries
from dev.seed.workspace import DemoWorkspace


def cancel_seeded_deliveries(session: Session, demo: DemoWorkspace) -> None:
    """Run last, so that the demo's history and its current due dates notify nobody."""
    workspace_id = next(iter(demo.actors.values())).workspace_id
    add_due_soon_deliveries(session, workspace_id)
    member_ids = select(Membership.user_id).where(Membership.workspace_id == workspace_id)
    session.execute(
        update(Delivery).where(Delivery.user_id.in_(member_ids)).values(next_attempt_at=None)
    )
