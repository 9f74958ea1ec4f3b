from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kwispel.auth.guards import get_current_user, lock_active_user, token_auth
from kwispel.auth.schemas import Profile
from kwispel.profile import account, blocks, deletion, export
from kwispel.profile.schemas import BlockedMemberList, Contributions, DataExport, ProfileChanges

blueprint = APIBlueprint("profile", __name__, url_prefix="/me")


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(Profile)
def get_profile() -> Profile:
    """Get the caller's account."""
    return Profile.model_validate(get_current_user())


@blueprint.patch("")
@blueprint.auth_required(token_auth)
@blueprint.input(ProfileChanges, arg_name="changes")
@blueprint.output(Profile)
def update_profile(changes: ProfileChanges) -> Profile:
    """Change the caller's display name or language."""
    return Profile.model_validate(account.update_profile(changes, lock_active_user()))


@blueprint.delete("")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    """Delete the caller's account and data. Their verified places stay, without an author."""
    deletion.delete_account(get_current_user().id)
    return ""


@blueprint.get("/contributions")
@blueprint.auth_required(token_auth)
@blueprint.output(Contributions)
def get_contributions() -> Contributions:
    """List the caller's places and photos, newest first, hidden ones included."""
    return account.get_contributions(get_current_user())


@blueprint.get("/export")
@blueprint.auth_required(token_auth)
@blueprint.output(DataExport)
def export_data() -> DataExport:
    """Get a copy of the caller's data."""
    return export.export_data(get_current_user())


@blueprint.get("/blocks")
@blueprint.auth_required(token_auth)
@blueprint.output(BlockedMemberList)
def get_blocked_members() -> BlockedMemberList:
    """List the members whom the caller has blocked, the most recently blocked first."""
    return BlockedMemberList(members=blocks.list_blocked_members(get_current_user()))


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def block_member(user_id: UUID) -> str:
    """Stop seeing a member's photos and unverified places."""
    blocks.block_member(user_id, lock_active_user())
    return ""


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def unblock_member(user_id: UUID) -> str:
    """Undo a block."""
    blocks.unblock_member(user_id, lock_active_user())
    return ""
