from apiflask import APIBlueprint, EmptySchema
from flask import request

from inkfern.auth.guards import get_current_user, require_active_account, require_pro_plan
from inkfern.services import get_services
from inkfern.sync.avatars import read_avatar, store_avatar
from inkfern.sync.cloud_copy import erase_cloud_copy, read_cloud_copy
from inkfern.sync.pull import read_record_page
from inkfern.sync.push import merge_records
from inkfern.sync.schemas import (
    AvatarContent,
    AvatarQuery,
    AvatarUpload,
    CloudCopy,
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
)

# Holds the largest record after JSON escaping, or the largest avatar in Base64.
MAX_SYNC_REQUEST_BYTES = 32 * 1024 * 1024

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")


@blueprint.before_request
def set_request_size_limit() -> None:
    request.max_content_length = MAX_SYNC_REQUEST_BYTES


@blueprint.get("")
@require_active_account
@blueprint.output(CloudCopy)
def get_cloud_copy() -> CloudCopy:
    """Return the generation and the storage use of the cloud copy, on any plan."""
    return read_cloud_copy(get_services(), get_current_user().id)


@blueprint.post("/delete")
@require_active_account
@blueprint.output(CloudCopy)
def delete_cloud_copy() -> CloudCopy:
    """Delete every record and avatar and start a new generation, on any plan."""
    return erase_cloud_copy(get_services(), get_current_user().id)


@blueprint.post("/push")
@require_pro_plan
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
def push_records(body: PushRequest) -> PushResponse:
    """Store each record that is newer than the stored version. Safe to repeat."""
    return merge_records(get_services(), get_current_user().id, body)


@blueprint.get("/pull")
@require_pro_plan
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
def pull_records(query: PullQuery) -> PullResponse:
    """Return one page of the records whose revision is above `since`."""
    return read_record_page(get_services(), get_current_user().id, query.since)


@blueprint.post("/avatar")
@require_pro_plan
@blueprint.input(AvatarUpload, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def upload_avatar(body: AvatarUpload) -> str:
    """Store the image for which a push reported `avatar_missing`. Safe to repeat."""
    store_avatar(get_services(), get_current_user().id, body)
    return ""


@blueprint.get("/avatar")
@require_pro_plan
@blueprint.input(AvatarQuery, location="query", arg_name="query")
@blueprint.output(AvatarContent)
def download_avatar(query: AvatarQuery) -> AvatarContent:
    """Return one of the user's avatars."""
    return read_avatar(get_services(), get_current_user().id, query.id)
