from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from crewline.models.notification import NotificationSettings


def find_quiet_hours_end(
    settings: NotificationSettings | None, time_zone: str, current_time: datetime
) -> datetime | None:
    """Return the end of the quiet period that contains `current_time`, if there is one."""
    if settings is None or not settings.has_quiet_hours:
        return None
    start, end = settings.quiet_hours_start, settings.quiet_hours_end
    local_datetime = current_time.astimezone(ZoneInfo(time_zone))
    local_time = local_datetime.time()
    is_quiet = start <= local_time < end if start < end else not end <= local_time < start
    if not is_quiet:
        return None
    # `replace` keeps `fold`, so the end stays ahead in the hour that daylight saving repeats.
    local_end = local_datetime.replace(hour=end.hour, minute=end.minute, second=0, microsecond=0)
    if local_time >= end:
        local_end += timedelta(days=1)
    return local_end.astimezone(UTC)
