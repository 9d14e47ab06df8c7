"""Deleting the user's row destroys the data key, and cascades to every row that they own."""

from hashlib import sha256
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.apple import revoke_apple_tokens
from tolka.auth.codes import hash_email
from tolka.auth.service import revoke_sign_in
from tolka.context import AppContext
from tolka.messages.conversations import announce_conversations_change, list_memberships
from tolka.models.auth import SignIn, SignInCode
from tolka.models.contact import ContactInvitation
from tolka.models.identity import LinkedIdentity
from tolka.models.message import Conversation, ConversationMember
from tolka.models.user import DeletedAccount, User
from tolka.organizations.membership import release_account, require_releasable
from tolka.retention.holds import hold_account


async def delete_account(context: AppContext, user: User) -> None:
    async with context.database.read() as db_session:
        await require_releasable(db_session, user)
    # Before the deletion, which makes the token unreadable. An outage deletes nothing.
    await revoke_apple_tokens(context, user)
    async with context.database.begin() as db_session:
        await release_account(db_session, context, user)
        announce_conversations_change(db_session, context, await list_memberships(db_session, user))
        for statement in (
            delete(LinkedIdentity).where(col(LinkedIdentity.user_id) == user.id),
            delete(SignInCode).where(col(SignInCode.email_hash) == hash_email(context, user.email)),
            delete(ContactInvitation).where(col(ContactInvitation.email) == user.email),
            insert(DeletedAccount)
            .values(user_id_hash=_hash_user_id(user.id))
            .on_conflict_do_nothing(),
        ):
            await db_session.exec(statement)
        if user.is_healthcare:
            await hold_account(db_session, context, user)
        else:
            await _erase_user(db_session, context, user)


async def is_account_deleted(db_session: AsyncSession, user_id: UUID) -> bool:
    """A missing user row is no proof: a database restored from a backup lacks newer accounts."""
    return await db_session.get(DeletedAccount, _hash_user_id(user_id)) is not None


def _hash_user_id(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()


async def _erase_user(db_session: AsyncSession, context: AppContext, user: User) -> None:
    for sign_in in (await db_session.exec(select(SignIn).where(SignIn.user_id == user.id))).all():
        revoke_sign_in(db_session, context, sign_in)
    is_member = col(ConversationMember.conversation_id) == Conversation.id
    await db_session.exec(
        delete(Conversation).where(
            exists().where(is_member, col(ConversationMember.user_id) == user.id),
            ~exists().where(is_member, col(ConversationMember.user_id) != user.id),
        )
    )
    await db_session.exec(delete(User).where(col(User.id) == user.id))
