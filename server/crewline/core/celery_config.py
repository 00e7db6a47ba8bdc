"""Celery's settings. Celery imports this module when it first needs them."""

from crewline.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key
from crewline.settings import get_settings

broker_url = get_settings().redis_url
broker_transport_options = {
    "global_keyprefix": build_redis_key("jobs:"),
    "max_retries": 0,
    **REDIS_TIMEOUT_OPTIONS,
}
broker_connection_max_retries = None
broker_connection_retry_on_startup = True
task_ignore_result = True
task_publish_retry = False
worker_enable_remote_control = False
worker_prefetch_multiplier = 1
