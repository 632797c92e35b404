"""The Socket.IO endpoint. Clients only receive events; `inkfern.events` publishes them."""

from functools import partial

from flask import Flask, request, session
from flask_socketio import ConnectionRefusedError, SocketIO, join_room

from inkfern.auth.guards import check_account_active
from inkfern.auth.sessions import authenticate_token, get_revocation_topic
from inkfern.errors import DATABASE_OUTAGE_ERRORS, ApiError, ErrorCode
from inkfern.events import get_socket_channel, get_user_room
from inkfern.services import Services

MAX_CLIENT_MESSAGE_BYTES = 4096


def register_sockets(app: Flask, services: Services) -> None:
    socketio = SocketIO(
        app,
        async_mode="gevent",
        # Long polling would need sticky sessions between workers.
        transports=["websocket"],
        # The credential is a token, not a cookie, and React Native sets its own Origin header.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        message_queue=services.settings.redis_url,
        channel=get_socket_channel(services.settings),
    )

    def accept_socket(auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            identity = authenticate_token(services, str(token))
            check_account_active(identity.user)
        except ApiError as error:
            raise ConnectionRefusedError(error.code.value) from error
        except DATABASE_OUTAGE_ERRORS as error:
            raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from error

        join_room(get_user_room(identity.user.id))
        socket_id = request.sid  # type: ignore[attr-defined]  # Set by Flask-SocketIO.
        topic = get_revocation_topic(identity.session_id)
        disconnect = partial(socketio.server.disconnect, socket_id, ignore_queue=True)
        services.signals.subscribe(topic, disconnect)
        session["subscription"] = (topic, disconnect)

    def release_socket(_reason: object = None) -> None:
        if subscription := session.pop("subscription", None):
            services.signals.unsubscribe(*subscription)

    socketio.on_event("connect", accept_socket)
    socketio.on_event("disconnect", release_socket)
