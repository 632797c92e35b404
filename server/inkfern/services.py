"""The collaborators that an entry point assembles and every service function receives."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from flask import current_app
from redis import Redis
from sqlalchemy.orm import Session, sessionmaker

from inkfern.auth.mailer import Mailer
from inkfern.billing.verifier import PurchaseVerifier
from inkfern.completion.upstream import UpstreamClient
from inkfern.database import create_database_engine
from inkfern.events import EventPublisher
from inkfern.redis_client import create_redis_client
from inkfern.settings import Settings
from inkfern.signals import SignalBus

EXTENSION_NAME = "inkfern"


@dataclass(frozen=True)
class Services:
    """`with services.database.begin() as session` holds a connection for that block only.

    `autocommit_database` saves a single statement the round trips of BEGIN and COMMIT.
    """

    settings: Settings
    database: sessionmaker[Session]
    autocommit_database: sessionmaker[Session]
    redis: Redis
    events: EventPublisher
    signals: SignalBus
    upstream: UpstreamClient
    mailer: Mailer
    purchase_verifier: PurchaseVerifier
    get_time: Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def create_services(
    settings: Settings,
    mailer: Mailer,
    purchase_verifier: PurchaseVerifier,
    get_time: Callable[[], datetime] = get_system_time,
) -> Services:
    """Assemble the collaborators. No connection opens until its first use."""
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    redis = create_redis_client(settings.redis_url)
    return Services(
        settings=settings,
        database=sessionmaker(engine, expire_on_commit=False),
        autocommit_database=sessionmaker(engine.execution_options(isolation_level="AUTOCOMMIT")),
        redis=redis,
        events=EventPublisher(settings),
        signals=SignalBus(redis, settings.redis_namespace),
        upstream=UpstreamClient(settings),
        mailer=mailer,
        purchase_verifier=purchase_verifier,
        get_time=get_time,
    )


def get_services() -> Services:
    """Return the services of the current Flask application."""
    services: Services = current_app.extensions[EXTENSION_NAME]
    return services
