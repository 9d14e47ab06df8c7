from uuid import UUID

from fastapi import APIRouter

from tolka.auth.dependencies import CurrentUser
from tolka.contacts import invitations, service
from tolka.contacts.schemas import ContactInvitationRequest, ContactList
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors

router = APIRouter(prefix="/contacts", tags=["contacts"])

NOT_FOUND = declare_errors(NotFoundError)


@router.get("")
async def list_contacts(db_session: DbSession, user: CurrentUser) -> ContactList:
    return await service.list_contacts(db_session, user)


@router.post(
    "/invitations",
    status_code=204,
    responses=declare_errors(
        invitations.OwnAddressError,
        invitations.AlreadyContactError,
        invitations.BlockedAddressError,
    ),
)
async def invite_contact(
    db_session: DbSession, context: Context, user: CurrentUser, body: ContactInvitationRequest
) -> None:
    await invitations.invite_contact(db_session, context, user, body.email)


@router.post("/invitations/{invitation_id}/accept", status_code=204, responses=NOT_FOUND)
async def accept_contact_invitation(
    db_session: DbSession, context: Context, user: CurrentUser, invitation_id: UUID
) -> None:
    await invitations.accept_invitation(db_session, context, user, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=204, responses=NOT_FOUND)
async def decline_contact_invitation(
    db_session: DbSession, context: Context, user: CurrentUser, invitation_id: UUID
) -> None:
    await invitations.decline_invitation(db_session, context, user, invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=204, responses=NOT_FOUND)
async def cancel_contact_invitation(
    db_session: DbSession, context: Context, user: CurrentUser, invitation_id: UUID
) -> None:
    await invitations.cancel_invitation(db_session, context, user, invitation_id)


@router.delete("/{user_id}", status_code=204, responses=NOT_FOUND)
async def remove_contact(
    db_session: DbSession, context: Context, user: CurrentUser, user_id: UUID
) -> None:
    await service.remove_contact(db_session, context, user, user_id)


@router.put("/blocks/{user_id}", status_code=204, responses=NOT_FOUND)
async def block_user(
    db_session: DbSession, context: Context, user: CurrentUser, user_id: UUID
) -> None:
    await service.block_user(db_session, context, user, user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(
    db_session: DbSession, context: Context, user: CurrentUser, user_id: UUID
) -> None:
    await service.unblock_user(db_session, context, user, user_id)
