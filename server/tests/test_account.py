from uuid import UUID

from sqlalchemy import func, select

from inkfern.account.models import User
from inkfern.account.service import purge_expired_accounts
from inkfern.database import Base
from tests.support.client import UserClient, get_error


def count_user_rows(api, user):
    user_id = UUID(user.account["id"])
    columns = [table.c.user_id for table in Base.metadata.sorted_tables if "user_id" in table.c]
    with api.services.database() as session:
        return sum(
            session.scalar(select(func.count()).where(column == user_id))
            for column in [User.id, *columns]
        )


def test_deletion_schedules_the_purge_and_revokes_every_session(api, clock, user):
    other_device = UserClient(api.http, user.email)

    account = user.post("/account/delete").json()

    assert account["deletionRequestedAt"] == clock.format_time()
    assert account["purgeAt"] == clock.format_time(days=30)
    assert [client.get("/account").status_code for client in (user, other_device)] == [401, 401]


def test_pending_account_can_only_be_read_restored_or_signed_out(api, user):
    user.post("/account/delete")
    headers = UserClient(api.http, user.email).headers
    allowed_paths = {"/account", "/account/restore", "/auth/sign-out"}

    errors = {
        get_error(api.http.request(method, path, headers=headers))
        for path, operations in api.app.spec["paths"].items()
        for method, operation in operations.items()
        if operation["security"] and path not in allowed_paths
    }

    assert errors == {(403, "deletion_pending")}
    assert api.http.get("/account", headers=headers).json()["purgeAt"] is not None
    assert api.http.post("/auth/sign-out", headers=headers).status_code == 204


def test_restore_after_five_days_keeps_the_wallet(api, clock):
    user = UserClient(api.http, dailyGems=4, purchasedGems=50)
    user.post("/account/delete")
    clock.advance(days=5)
    user = UserClient(api.http, user.email)

    account = user.post("/account/restore").json()
    clock.advance(days=30)
    purge_expired_accounts(api.services)

    assert (account["deletionRequestedAt"], account["purgeAt"]) == (None, None)
    assert user.get_balances() == (4, 50)


def test_purge_removes_every_row_after_thirty_days(api, clock, user, funded_user):
    funded_user.complete_chat()
    funded_user.buy_product("gems_100", "purge-test")
    funded_user.post("/account/delete")
    clock.advance(days=30, seconds=-1)
    assert purge_expired_accounts(api.services) == 0

    clock.advance(seconds=1)
    assert purge_expired_accounts(api.services) == 1

    assert count_user_rows(api, funded_user) == 0
    assert user.get("/wallet").status_code == 200


def test_late_purge_job_does_not_allow_a_restore(api, clock, user):
    user.post("/account/delete")
    user = UserClient(api.http, user.email)
    clock.advance(days=30)

    assert get_error(user.post("/account/restore")) == (401, "unauthorized")


def test_sign_in_before_a_late_purge_job_starts_a_new_account(api, clock, funded_user):
    funded_user.post("/account/delete")
    clock.advance(days=30)

    new_user = UserClient(api.http, funded_user.email)

    assert new_user.account["id"] != funded_user.account["id"]
    assert new_user.get_balances() == (0, 0)
    assert count_user_rows(api, funded_user) == 0
