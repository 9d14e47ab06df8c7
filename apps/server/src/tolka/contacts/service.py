from uuid import UUID

from sqlalchemy import func, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.contacts.events import announce_contacts_change
from tolka.contacts.reachability import (
    build_block_condition,
    build_reachability_condition,
)
from tolka.contacts.schemas import (
    BlockedPerson,
    Contact,
    ContactList,
    Person,
    ReceivedInvitation,
    SentInvitation,
)
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.contact import ContactBlock, ContactInvitation, ContactLink
from tolka.models.user import User


async def list_contacts(db_session: AsyncSession, user: User) -> ContactList:
    name_order = func.lower(User.display_name)
    contacts = await db_session.exec(
        select(User).where(build_reachability_condition(user.id, col(User.id))).order_by(name_order)
    )
    received = await db_session.exec(
        select(ContactInvitation, User)
        .join(User)
        .where(
            ContactInvitation.email == user.email,
            ~col(ContactInvitation.is_declined),
            ~build_block_condition(user.id, col(User.id)),
        )
        .order_by(col(ContactInvitation.created_at).desc())
    )
    sent = await db_session.exec(
        select(ContactInvitation)
        .where(ContactInvitation.sender_id == user.id)
        .order_by(col(ContactInvitation.created_at).desc())
    )
    blocked = await db_session.exec(
        select(User)
        .join(ContactBlock, col(ContactBlock.blocked_id) == User.id)
        .where(ContactBlock.user_id == user.id)
        .order_by(name_order)
    )
    return ContactList(
        contacts=[
            Contact(
                **contact.model_dump(),
                is_colleague=user.org_id is not None and contact.org_id == user.org_id,
            )
            for contact in contacts
        ],
        received_invitations=[
            ReceivedInvitation(id=invitation.id, sender=Person.model_validate(sender))
            for invitation, sender in received
        ],
        sent_invitations=[SentInvitation.model_validate(invitation) for invitation in sent],
        blocked=[BlockedPerson.model_validate(person) for person in blocked],
    )


async def has_blocked(db_session: AsyncSession, blocker: User, other: User) -> bool:
    return await db_session.get(ContactBlock, (blocker.id, other.id)) is not None


async def link_users(
    db_session: AsyncSession, context: AppContext, first: User, second: User
) -> None:
    now = context.get_time()
    links = [
        {"user_id": first.id, "contact_id": second.id, "created_at": now},
        {"user_id": second.id, "contact_id": first.id, "created_at": now},
    ]
    await db_session.exec(insert(ContactLink).values(links).on_conflict_do_nothing())
    await db_session.exec(
        delete(ContactInvitation).where(
            tuple_(col(ContactInvitation.sender_id), col(ContactInvitation.email)).in_(
                [(first.id, second.email), (second.id, first.email)]
            )
        )
    )
    announce_contacts_change(db_session, context, first.id, second.id)


async def remove_contact(
    db_session: AsyncSession, context: AppContext, user: User, contact_id: UUID
) -> None:
    result = await db_session.exec(
        delete(ContactLink).where(
            tuple_(col(ContactLink.user_id), col(ContactLink.contact_id)).in_(
                [(user.id, contact_id), (contact_id, user.id)]
            )
        )
    )
    if result.rowcount == 0:
        raise NotFoundError("user_id names no contact that the caller can remove.")
    announce_contacts_change(db_session, context, user.id, contact_id)


async def block_user(
    db_session: AsyncSession, context: AppContext, user: User, blocked_id: UUID
) -> None:
    """Keeps the link between the two, so that unblocking restores the contact."""
    if blocked_id == user.id or await db_session.get(User, blocked_id) is None:
        raise NotFoundError("user_id names no other user.")
    await db_session.exec(
        insert(ContactBlock)
        .values(user_id=user.id, blocked_id=blocked_id, created_at=context.get_time())
        .on_conflict_do_nothing()
    )
    announce_contacts_change(db_session, context, user.id, blocked_id)


async def unblock_user(
    db_session: AsyncSession, context: AppContext, user: User, blocked_id: UUID
) -> None:
    if block := await db_session.get(ContactBlock, (user.id, blocked_id)):
        await db_session.delete(block)
        announce_contacts_change(db_session, context, user.id, blocked_id)
