"""The health check for load balancers and monitoring."""

from typing import Literal

from apiflask import APIBlueprint
from redis import RedisError
from sqlalchemy import select

from inkfern.schemas import Schema
from inkfern.services import get_services

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok", "degraded"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Report `degraded` without Redis, and respond with 503 without PostgreSQL."""
    services = get_services()
    with services.database() as session:
        session.execute(select(1))
    try:
        services.redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
