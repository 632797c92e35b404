"""The API with its stand-ins: `gunicorn 'dev.app:create_app()'` or `flask --app dev.app`."""

import email_validator
from apiflask import APIFlask

from dev import routes
from dev.outbox import Outbox
from dev.settings import DevSettings
from dev.verifier import FakePurchaseVerifier
from inkfern.app import create_app as create_api
from inkfern.services import Services, create_services

# Accepts addresses under the reserved top-level domain `.test`.
email_validator.TEST_ENVIRONMENT = True


def create_dev_services(settings: DevSettings) -> Services:
    return create_services(settings, Outbox(settings), FakePurchaseVerifier())


def create_app(services: Services | None = None) -> APIFlask:
    app = create_api(services or create_dev_services(DevSettings()))
    app.register_blueprint(routes.blueprint)
    return app
