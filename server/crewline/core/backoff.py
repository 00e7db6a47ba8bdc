from datetime import timedelta

FIRST_RETRY_DELAY_SECONDS = 15
MAX_RETRY_DELAY_SECONDS = 15 * 60


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failed attempts: 15 s, doubled up to 15 minutes."""
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
