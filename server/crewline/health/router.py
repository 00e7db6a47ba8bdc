from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from crewline.core.database import begin_transaction
from crewline.core.errors import ApiError
from crewline.core.redis import get_redis
from crewline.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def check_health() -> Health:
    with begin_transaction() as session:
        session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError as error:
        message = "Redis did not answer"
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message) from error
    return Health(status="ok")
