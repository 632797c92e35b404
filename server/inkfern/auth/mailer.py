"""Delivery of sign-in codes."""

from datetime import timedelta
from typing import Protocol

import gevent
from flask import Flask
from flask_mail import Mail, Message

from inkfern.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465

mail = Mail()


class Mailer(Protocol):
    def send_code(self, email: str, code: str, lifetime: timedelta) -> None:
        """Deliver `code` to `email`, or raise `OSError`."""


def configure_mail(app: Flask, settings: Settings) -> None:
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    password = settings.smtp_password
    app.config.update(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=password.get_secret_value() if password else None,
        MAIL_USE_SSL=uses_implicit_tls,
        MAIL_USE_TLS=settings.smtp_use_tls and not uses_implicit_tls,
        MAIL_DEFAULT_SENDER=settings.smtp_sender,
    )
    mail.init_app(app)


class SmtpMailer:
    def send_code(self, email: str, code: str, lifetime: timedelta) -> None:
        message = Message(
            subject=f"{code} is your Inkfern sign-in code",
            recipients=[email],
            body=(
                f"Enter this code in Inkfern to sign in:\n\n{code}\n\n"
                f"It works once and expires in {lifetime // timedelta(minutes=1)} minutes. "
                "If you didn't ask for it, you can ignore this e-mail.\n"
            ),
        )
        # Flask-Mail has no timeout option.
        with gevent.Timeout(SMTP_TIMEOUT_SECONDS, TimeoutError("The SMTP server timed out.")):
            mail.send(message)
