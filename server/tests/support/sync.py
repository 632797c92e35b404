"""A Pro user's client for the sync routes."""

from base64 import b64encode
from hashlib import sha256
from io import BytesIO

from PIL import Image

from tests.support.client import UserClient


def build_record(name, data="{}", updated_at=1000, avatar_id=None):
    return {
        "key": f"record/character/{name}",
        "updatedAt": updated_at,
        "schemaVersion": 1,
        "data": data,
        "avatarId": avatar_id,
    }


def encode_image(image_format="PNG", size=(4, 4)):
    output = BytesIO()
    Image.new("L", size).save(output, image_format)
    return output.getvalue()


def get_avatar_id(content):
    return sha256(content).hexdigest()


class SyncClient(UserClient):
    def __init__(self, http, email=None):
        super().__init__(http, email, proExpiresAt="2100-01-01T00:00:00Z")

    def push(self, *records, generation=1, since=0):
        body = {"generation": generation, "since": since, "records": records}
        return self.post("/sync/push", body)

    def push_for_outcomes(self, *records):
        return self.push(*records).json()["outcomes"]

    def pull(self, since=0):
        return self.get("/sync/pull", since=since).json()

    def pull_data(self, since=0):
        return [record["data"] for record in self.pull(since)["records"]]

    def get_used_bytes(self):
        return self.get("/sync").json()["usedBytes"]

    def upload_avatar(self, content, **overrides):
        encoded = b64encode(content).decode()
        body = {"generation": 1, "id": get_avatar_id(content), "content": encoded}
        return self.post("/sync/avatar", body | overrides)

    def download_avatar(self, content):
        return self.get("/sync/avatar", id=get_avatar_id(content))
