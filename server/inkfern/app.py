"""The application factory."""

from datetime import timedelta
from typing import Any

from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from inkfern import commands, health
from inkfern.account import routes as account_routes
from inkfern.auth import routes as auth_routes
from inkfern.auth.mailer import configure_mail
from inkfern.billing import routes as billing_routes
from inkfern.completion import routes as completion_routes
from inkfern.errors import register_error_handlers
from inkfern.openapi import configure_openapi
from inkfern.rate_limits import register_rate_limits
from inkfern.services import EXTENSION_NAME, Services
from inkfern.sockets import register_sockets
from inkfern.sync import routes as sync_routes
from inkfern.wallet import routes as wallet_routes

BLUEPRINTS = (
    account_routes.blueprint,
    auth_routes.blueprint,
    billing_routes.blueprint,
    commands.blueprint,
    completion_routes.blueprint,
    health.blueprint,
    sync_routes.blueprint,
    wallet_routes.blueprint,
)


class JsonProvider(DefaultJSONProvider):
    """Reports excessive nesting as malformed JSON, which Flask answers with 400."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit.") from error


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response


def create_app(services: Services) -> APIFlask:
    settings = services.settings
    app = APIFlask("inkfern", title="Inkfern API", version="1.0.0", docs_path=None)
    app.json = JsonProvider(app)
    app.extensions[EXTENSION_NAME] = services
    app.config.update(
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        JWT_ACCESS_TOKEN_EXPIRES=False,
        JWT_DECODE_LEEWAY=timedelta(minutes=1),
        MAX_CONTENT_LENGTH=settings.max_request_bytes,
        VALIDATION_ERROR_STATUS_CODE=400,
    )

    JWTManager(app)
    CORS(app, origins=settings.web_origins, max_age=timedelta(hours=2))
    app.after_request(add_default_headers)
    configure_mail(app, settings)
    configure_openapi(app)
    register_error_handlers(app)
    register_rate_limits(app, services)
    register_sockets(app, services)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's middleware idiom.
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )
    return app
