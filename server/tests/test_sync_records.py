import json
from uuid import uuid4

import gevent
import pytest

from inkfern.account.service import purge_expired_accounts
from inkfern.sync.cleanup import purge_expired_tombstones
from inkfern.sync.push import MAX_RECORD_BYTES
from tests.support.client import get_error
from tests.support.sockets import EVENT, connect_user
from tests.support.sync import SyncClient, build_record, encode_image
from tests.test_account import count_user_rows


@pytest.fixture
def client(api):
    return SyncClient(api.http)


def test_pull_returns_the_records_after_the_cursor(client):
    client.push(build_record("first"))
    cursor = client.pull()["cursor"]

    client.push(build_record("second"))

    assert client.pull(cursor)["records"] == [build_record("second")]


def test_records_are_private_to_their_account(api, client):
    client.push(build_record("a"))

    assert SyncClient(api.http).pull_data() == []


def test_repeated_push_assigns_no_revision(client):
    responses = [client.push(build_record("a")).json() for _ in range(2)]

    assert [(each["outcomes"], each["revision"]) for each in responses] == [(["accepted"], 1)] * 2


def test_older_write_loses_and_pulls_the_winner(client):
    client.push(build_record("a", '"new"', 2000))

    response = client.push(build_record("a", '"old"', 1000), since=1).json()

    assert response["outcomes"] == ["superseded"]
    assert client.pull_data(response["cursor"]) == ['"new"']


def test_tie_has_the_same_winner_in_either_order(client):
    client.push(build_record("a", "1"), build_record("b", "2"))
    client.push(build_record("a", "2"), build_record("b", "1"))

    first, second = client.pull_data()
    assert first == second


def test_future_timestamp_loses_to_the_next_edit(client, clock):
    client.push(build_record("a", '"wrong clock"', 2**52))
    clock.advance(seconds=1)

    client.push(build_record("a", '"later"', int(clock.now.timestamp() * 1000)))

    assert client.pull_data() == ['"later"']


@pytest.mark.parametrize(("since", "expected_cursor"), [(1, 2), (0, 0)])
def test_push_advances_only_a_current_cursor(client, since, expected_cursor):
    client.push(build_record("a"))

    assert client.push(build_record("b"), since=since).json()["cursor"] == expected_cursor


def test_pages_are_limited_by_count(client):
    client.push(*[build_record(index) for index in range(500)])
    client.push(build_record("last"))

    first_page = client.pull()

    assert (len(first_page["records"]), first_page["revision"]) == (500, 501)
    assert client.pull(first_page["cursor"])["records"] == [build_record("last")]


def test_record_of_several_megabytes_ends_its_page(client):
    data = json.dumps('"' * 3_000_000)
    client.push(build_record("large", data), build_record("small"))

    assert client.pull_data() == [data]


def test_nul_and_lone_surrogates_survive(client):
    text = "a\x00b\ud83d 🌿"
    client.push(build_record("a", json.dumps(text, ensure_ascii=False)), build_record("b", "\x00"))

    escaped, raw = client.pull_data()
    assert (json.loads(escaped), raw) == (text, "\x00")


def test_oversized_record_does_not_block_the_rest(client):
    oversized = build_record("large", "a" * (MAX_RECORD_BYTES + 1))

    outcomes = client.push_for_outcomes(oversized, build_record("small"))

    assert outcomes == ["record_too_large", "accepted"]


def test_quota_rejects_growth_until_a_deletion_frees_space(create_api):
    client = SyncClient(create_api(sync_quota_bytes=1000).http)
    first, second = build_record("a", "1" * 500), build_record("b", "2" * 500)

    assert client.push_for_outcomes(first, second) == ["accepted", "quota_exceeded"]
    assert client.push_for_outcomes(build_record("a", None, 2000), second) == ["accepted"] * 2


@pytest.mark.parametrize(
    "records",
    [[build_record("a") | {"key": "draft/a"}], [build_record("\x00")], [build_record("a")] * 2],
    ids=["foreign-prefix", "nul", "duplicate"],
)
def test_invalid_key_is_refused(client, records):
    assert get_error(client.push(*records)) == (400, "invalid_request")


def test_lapsed_plan_can_only_inspect_and_delete(client):
    client.push(build_record("a"))
    client.set_state(proExpiresAt=None)

    refused = [client.push(), client.get("/sync/pull"), client.upload_avatar(encode_image())]

    assert {get_error(response) for response in refused} == {(403, "pro_required")}
    assert client.get_used_bytes() > 0
    assert client.post("/sync/delete").json()["usedBytes"] == 0


def test_deleted_cloud_copy_refuses_the_previous_generation(client):
    client.push(build_record("a"))
    client.upload_avatar(encode_image())

    client.post("/sync/delete")

    assert get_error(client.push(build_record("b"))) == (409, "cloud_copy_deleted")
    assert get_error(client.upload_avatar(encode_image())) == (409, "cloud_copy_deleted")
    assert client.download_avatar(encode_image()).status_code == 404
    assert (client.pull()["generation"], client.pull_data()) == (2, [])


def test_tombstone_is_purged_after_thirty_days(api, client, clock):
    client.push(build_record("kept"))
    used_bytes = client.get_used_bytes()
    client.push(build_record("deleted", None))
    clock.advance(days=30, seconds=-1)
    purge_expired_tombstones(api.services)
    assert client.pull_data() == ["{}", None]

    clock.advance(seconds=1)
    purge_expired_tombstones(api.services)

    assert (client.pull_data(), client.pull()["purgedRevision"]) == (["{}"], 2)
    assert client.get_used_bytes() == used_bytes


def test_account_purge_removes_records_and_avatars(api, client, clock):
    client.push(build_record("a"))
    client.upload_avatar(encode_image())
    client.post("/account/delete")
    clock.advance(days=30)

    purge_expired_accounts(api.services)

    assert count_user_rows(api, client) == 0


def test_pull_skips_nothing_during_concurrent_pushes(workers):
    first = SyncClient(workers[0].http)
    second = SyncClient(workers[1].http, first.email)
    batches = [[build_record(uuid4()) for _ in range(size)] for size in [200, 1] * 10]
    pushes = [
        gevent.spawn((first, second)[index % 2].push, *batch) for index, batch in enumerate(batches)
    ]

    pulled_keys, cursor, is_complete = [], 0, False
    while not is_complete:
        have_pushes_ended = all(push.ready() for push in pushes)
        page = first.pull(cursor)
        pulled_keys += [record["key"] for record in page["records"]]
        cursor = page["cursor"]
        is_complete = have_pushes_ended and cursor == page["revision"]

    assert sorted(pulled_keys) == sorted(record["key"] for batch in batches for record in batch)


@pytest.mark.parametrize(
    "change_cloud_copy",
    [lambda client: client.push(build_record("a")), lambda client: client.post("/sync/delete")],
    ids=["push", "delete"],
)
def test_change_reaches_a_socket_on_another_worker(workers, change_cloud_copy):
    client = SyncClient(workers[0].http)

    with connect_user(workers[1].http, client) as socket:
        change_cloud_copy(client)

        assert socket.receive_packet() == (EVENT, ["sync_changed", {}])
