from functools import partial
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.contacts.events import announce_contacts_change
from tolka.contacts.jobs import mail_contact_invitation
from tolka.contacts.reachability import (
    can_reach,
)
from tolka.contacts.service import has_blocked, link_users
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import ConflictError, NotFoundError
from tolka.models.contact import ContactInvitation
from tolka.models.user import User

INVITATION_RATE_LIMIT = "50/day"


class OwnAddressError(ConflictError):
    code = "own_address"
    default_message = "email is the caller's own address."


class AlreadyContactError(ConflictError):
    code = "already_contact"
    default_message = "email belongs to a contact of the caller."


class BlockedAddressError(ConflictError):
    code = "blocked_address"
    default_message = "email belongs to a user whom the caller has blocked."


async def invite_contact(
    db_session: AsyncSession, context: AppContext, user: User, email: str
) -> None:
    """Behaves the same for an unknown address and for a user who has blocked the caller."""
    if email == user.email:
        raise OwnAddressError
    await context.rate_limiter.enforce_limit(INVITATION_RATE_LIMIT, "invitations", user.id)
    recipient = (await db_session.exec(select(User).where(User.email == email))).first()
    if recipient and await can_reach(db_session, user.id, recipient.id):
        raise AlreadyContactError
    if recipient and await has_blocked(db_session, user, recipient):
        raise BlockedAddressError

    invitation = ContactInvitation(sender_id=user.id, email=email, created_at=context.get_time())
    result = await db_session.exec(
        insert(ContactInvitation).values(invitation.model_dump()).on_conflict_do_nothing()
    )
    announce_contacts_change(db_session, context, user.id)
    is_blocked = recipient and await has_blocked(db_session, recipient, user)
    if result.rowcount == 0 or is_blocked:
        return
    run_after_commit(
        db_session,
        partial(context.jobs.enqueue_job, mail_contact_invitation.__name__, invitation.id),
    )
    if recipient:
        announce_contacts_change(db_session, context, recipient.id)


async def get_received_invitation(
    db_session: AsyncSession, user: User, invitation_id: UUID
) -> ContactInvitation:
    invitation = await db_session.get(ContactInvitation, invitation_id, with_for_update=True)
    if invitation is None or invitation.email != user.email:
        raise NotFoundError("invitation_id names no invitation to the caller.")
    return invitation


async def accept_invitation(
    db_session: AsyncSession, context: AppContext, user: User, invitation_id: UUID
) -> None:
    invitation = await get_received_invitation(db_session, user, invitation_id)
    await link_users(
        db_session, context, user, await db_session.get_one(User, invitation.sender_id)
    )


async def decline_invitation(
    db_session: AsyncSession, context: AppContext, user: User, invitation_id: UUID
) -> None:
    invitation = await get_received_invitation(db_session, user, invitation_id)
    invitation.is_declined = True
    announce_contacts_change(db_session, context, user.id)


async def cancel_invitation(
    db_session: AsyncSession, context: AppContext, user: User, invitation_id: UUID
) -> None:
    invitation = await db_session.get(ContactInvitation, invitation_id)
    if invitation is None or invitation.sender_id != user.id:
        raise NotFoundError("invitation_id names no invitation from the caller.")
    await db_session.delete(invitation)
    recipient_ids = await db_session.exec(select(User.id).where(User.email == invitation.email))
    announce_contacts_change(db_session, context, user.id, *recipient_ids)
