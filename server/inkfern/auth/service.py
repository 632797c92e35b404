from inkfern.account.schemas import describe_account
from inkfern.account.service import find_or_create_user
from inkfern.auth.schemas import SignInResponse
from inkfern.auth.sessions import create_session_token
from inkfern.services import Services


def sign_in_user(services: Services, verified_email: str) -> SignInResponse:
    """Open a session for `verified_email`, creating the account on first use."""
    now = services.get_time()
    with services.database.begin() as session:
        user = find_or_create_user(session, verified_email, now)
        token = create_session_token(services, session, user)
    return SignInResponse(token=token, account=describe_account(user, now))
