"""Delivery of sign-in codes."""

import smtplib
import ssl
from datetime import timedelta
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from inkfern.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_code(self, email: str, code: str, lifetime: timedelta) -> None:
        """Deliver `code` to `email`, or raise `OSError`."""


def configure_mail(app: Flask, settings: Settings) -> None:
    password = settings.smtp_password
    app.config.update(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=password.get_secret_value() if password else None,
        MAIL_USE_SSL=settings.uses_implicit_smtp_tls,
        MAIL_USE_TLS=settings.smtp_use_tls and not settings.uses_implicit_smtp_tls,
        MAIL_DEFAULT_SENDER=settings.smtp_sender,
    )
    Mail(app)


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: certificate verification and a timeout."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if mail.use_ssl
            else smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if mail.use_tls:
            host.starttls(context=context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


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
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
