"""The collaborators of the production entry points."""

from inkfern.auth.mailer import SmtpMailer
from inkfern.billing.verifier import UnavailablePurchaseVerifier
from inkfern.services import Services, create_services
from inkfern.settings import Settings


def create_production_services() -> Services:
    settings = Settings()
    return create_services(settings, SmtpMailer(), UnavailablePurchaseVerifier())
