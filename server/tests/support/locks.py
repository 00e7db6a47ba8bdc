from sqlalchemy import column, func, select, table

from crewline.core.database import begin_transaction
from dev.loopback import wait_until

ACTIVITY = table("pg_stat_activity", column("datname"), column("wait_event_type"))


def count_blocked_transactions():
    statement = select(func.count()).where(
        ACTIVITY.c.datname == func.current_database(), ACTIVITY.c.wait_event_type == "Lock"
    )
    with begin_transaction() as session:
        return session.scalar(statement)


def wait_for_blocked_transaction():
    wait_until(count_blocked_transactions)
