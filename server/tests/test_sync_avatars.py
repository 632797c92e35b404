from base64 import b64decode

import pytest

from inkfern.sync.avatars import MAX_AVATAR_BYTES
from inkfern.sync.cleanup import purge_orphaned_avatars
from tests.support.client import get_error
from tests.support.sync import SyncClient, build_record, encode_image, get_avatar_id

IMAGE = encode_image()
IMAGE_ID = get_avatar_id(IMAGE)


@pytest.fixture
def client(api):
    return SyncClient(api.http)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP", "GIF"])
def test_avatar_is_stored_once_and_unchanged(client, image_format):
    content = encode_image(image_format)

    statuses = [client.upload_avatar(content).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert client.get_used_bytes() == len(content)
    assert b64decode(client.download_avatar(content).json()["content"]) == content


def test_avatar_is_private_to_its_account(api, client):
    client.upload_avatar(IMAGE)

    assert get_error(SyncClient(api.http).download_avatar(IMAGE)) == (404, "not_found")


def test_record_is_accepted_once_its_avatar_exists(client):
    record = build_record("a", avatar_id=IMAGE_ID)
    assert client.push_for_outcomes(record) == ["avatar_missing"]

    client.upload_avatar(IMAGE)

    assert client.push_for_outcomes(record) == ["accepted"]


def test_avatar_can_be_attached_to_an_unchanged_record(client):
    client.push(build_record("a"))
    client.upload_avatar(IMAGE)

    client.push(build_record("a", avatar_id=IMAGE_ID))

    assert client.pull(since=1)["records"] == [build_record("a", avatar_id=IMAGE_ID)]


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", IMAGE[:-20], encode_image("TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_invalid_image_is_refused(client, content):
    assert get_error(client.upload_avatar(content)) == (400, "invalid_image")


def test_id_must_be_the_hash_of_the_content(client):
    assert get_error(client.upload_avatar(IMAGE, id="0" * 64)) == (400, "invalid_image")


def test_image_over_the_byte_or_pixel_limit_is_refused(client):
    for content in (IMAGE + bytes(MAX_AVATAR_BYTES), encode_image(size=(7100, 7100))):
        assert get_error(client.upload_avatar(content)) == (413, "request_too_large")


def test_avatar_over_the_quota_is_refused(create_api):
    client = SyncClient(create_api(sync_quota_bytes=10).http)

    assert get_error(client.upload_avatar(IMAGE)) == (409, "quota_exceeded")


def test_avatar_is_removed_with_its_last_reference(client):
    client.upload_avatar(IMAGE)
    client.push(build_record("a", avatar_id=IMAGE_ID), build_record("b", avatar_id=IMAGE_ID))
    client.push(build_record("a", None, 2000))
    assert client.download_avatar(IMAGE).status_code == 200

    client.push(build_record("b", "{}", 2000))

    assert client.download_avatar(IMAGE).status_code == 404


def test_job_removes_only_avatars_unreferenced_for_a_day(api, client, clock):
    orphaned, recent = encode_image("JPEG"), encode_image("GIF")
    client.upload_avatar(IMAGE)
    client.push(build_record("a", avatar_id=IMAGE_ID))
    used_bytes = client.get_used_bytes()
    client.upload_avatar(orphaned)
    clock.advance(days=1)
    client.upload_avatar(recent)

    purge_orphaned_avatars(api.services)

    statuses = [client.download_avatar(each).status_code for each in (IMAGE, orphaned, recent)]
    assert statuses == [200, 404, 200]
    assert client.get_used_bytes() == used_bytes + len(recent)
