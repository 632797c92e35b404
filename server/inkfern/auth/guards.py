"""View decorators that authenticate a request. Apply them directly below the route decorator."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import g, request

from inkfern.account.models import Plan, User
from inkfern.auth.sessions import Identity, authenticate_token, create_unauthorized_error
from inkfern.errors import ApiError, ErrorCode
from inkfern.services import get_services

P = ParamSpec("P")
R = TypeVar("R")


def get_current_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_current_user() -> User:
    return get_current_identity().user


def check_account_active(user: User) -> None:
    if user.deletion_requested_at is not None:
        raise ApiError(ErrorCode.DELETION_PENDING, "The account is pending deletion.")


def require_session(view: Callable[P, R]) -> Callable[P, R]:
    """Accept any valid session, including one of an account that is pending deletion."""

    @wraps(view)
    def run_view(*args: P.args, **kwargs: P.kwargs) -> R:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise create_unauthorized_error()
        g.identity = authenticate_token(get_services(), authorization.token)
        return view(*args, **kwargs)

    return run_view


def require_active_account(view: Callable[P, R]) -> Callable[P, R]:
    @require_session
    @wraps(view)
    def run_view(*args: P.args, **kwargs: P.kwargs) -> R:
        check_account_active(get_current_user())
        return view(*args, **kwargs)

    return run_view


def require_pro_plan(view: Callable[P, R]) -> Callable[P, R]:
    @require_active_account
    @wraps(view)
    def run_view(*args: P.args, **kwargs: P.kwargs) -> R:
        if get_current_user().get_plan(get_services().get_time()) is not Plan.PRO:
            raise ApiError(ErrorCode.PRO_REQUIRED, "The account's plan is not Pro.")
        return view(*args, **kwargs)

    return run_view
