"""A request reads a bounded number of rows, even if the statistics underestimate its account."""

from contextlib import contextmanager

import pytest
from sqlalchemy import event, text

from tests.support.sync import SyncClient, build_record

ROW_COUNT = 5000
# A page of 500 records is read twice: once for its sizes and once for its data.
MAX_READ_ROW_COUNT = 1100

INSERT_USERS = """INSERT INTO users (id, email, created_at)
    SELECT gen_random_uuid(), n || '@inkfern.test', now() FROM generate_series(1, 500) AS n"""
INSERT_RECORDS = """INSERT INTO sync_records
        (user_id, key, revision, updated_at, schema_version, data, digest, byte_count)
    SELECT id, 'record/character/' || n, n, n, 1, '{}', '', 200
    FROM users, generate_series(1, :row_count) AS n WHERE email LIKE :email"""
INSERT_LEDGER_ENTRIES = """INSERT INTO ledger_entries
        (user_id, delta, kind, reason, ref, created_at)
    SELECT id, 1, 'purchase', 'grant', n, now()
    FROM users, generate_series(1, :row_count) AS n WHERE email LIKE :email"""
INSERT_SYNC_ACCOUNT = """INSERT INTO sync_accounts
        (user_id, generation, revision, purged_revision, used_bytes, last_push_time)
    SELECT id, 1, :row_count, 0, 0, 0 FROM users WHERE email = :email"""
SELECT_READ_ROW_COUNT = """SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables
    WHERE relname IN ('sync_records', 'ledger_entries')"""


@pytest.fixture
def large_account(api):
    """An account that has grown since PostgreSQL last analyzed the tables."""
    with api.services.database.begin() as session:
        for statement in (INSERT_USERS, INSERT_RECORDS, INSERT_LEDGER_ENTRIES, "ANALYZE"):
            session.execute(text(statement), {"row_count": 5, "email": "%"})
    client = SyncClient(api.http)
    with api.services.database.begin() as session:
        for statement in (INSERT_RECORDS, INSERT_LEDGER_ENTRIES, INSERT_SYNC_ACCOUNT):
            session.execute(text(statement), {"row_count": ROW_COUNT, "email": client.email})
    yield client
    with api.services.database.begin() as session:
        session.execute(text("DELETE FROM ledger_entries"))


@contextmanager
def record_read_row_counts(api):
    """Yield a list that receives the number of rows that each statement reads."""
    engine = api.services.database.kw["bind"]
    totals, row_counts = [], []

    def record_total(_connection, cursor, *_arguments):
        totals.append(cursor.connection.execute(SELECT_READ_ROW_COUNT).fetchone()[0])

    event.listen(engine, "before_cursor_execute", record_total)
    event.listen(engine, "after_cursor_execute", record_total)
    yield row_counts
    row_counts += [after - before for before, after in zip(totals[::2], totals[1::2], strict=True)]


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client: client.push(*(build_record(f"{index}-new") for index in range(500))),
        lambda client: client.get("/sync/pull", since=0),
        lambda client: client.get("/wallet/ledger"),
    ],
    ids=["push", "pull", "ledger"],
)
def test_request_does_not_read_every_row_of_its_account(api, large_account, send_request):
    with record_read_row_counts(api) as row_counts:
        send_request(large_account).raise_for_status()

    assert 0 < sum(row_counts) <= MAX_READ_ROW_COUNT
