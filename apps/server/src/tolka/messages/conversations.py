from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tolka.contacts.reachability import build_reachability_condition, require_reachable
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import NotFoundError
from tolka.core.sockets import get_user_room
from tolka.messages.device_keys import list_active_keys
from tolka.messages.schemas import (
    ConversationsChanged,
    ConversationView,
    DeviceKeyBundle,
    MemberView,
)
from tolka.models.message import Conversation, ConversationMember
from tolka.models.user import User

OwnMember = aliased(ConversationMember, name="own_member")
PeerMember = aliased(ConversationMember, name="peer_member")
IS_REACHABLE = build_reachability_condition(col(OwnMember.user_id), col(PeerMember.user_id))

# A conversation whose other member has deleted their account has no row here.
SELECT_MEMBERSHIPS = (
    Select[Conversation, ConversationMember, ConversationMember, User, bool](
        Conversation, OwnMember, PeerMember, User, IS_REACHABLE
    )
    .join(OwnMember, col(OwnMember.conversation_id) == Conversation.id)
    .join(PeerMember, col(PeerMember.conversation_id) == Conversation.id)
    .join(User, col(User.id) == PeerMember.user_id)
    .where(OwnMember.user_id == bindparam("user_id"), PeerMember.user_id != OwnMember.user_id)
)
SELECT_MEMBERSHIP = SELECT_MEMBERSHIPS.where(col(Conversation.id) == bindparam("conversation_id"))


class ConversationNotFoundError(NotFoundError):
    default_message = "The caller is a member of no conversation with this ID."


@dataclass(frozen=True)
class Membership:
    """A conversation from the perspective of `user`."""

    user: User
    conversation: Conversation
    own_member: ConversationMember
    peer_member: ConversationMember
    peer: User
    is_reachable: bool

    @property
    def requires_encryption(self) -> bool:
        return self.user.is_healthcare or self.peer.is_healthcare

    @property
    def rooms(self) -> list[str]:
        return [get_user_room(self.user.id), get_user_room(self.peer.id)]


async def list_memberships(db_session: AsyncSession, user: User) -> list[Membership]:
    rows = await db_session.exec(SELECT_MEMBERSHIPS, params={"user_id": user.id})
    return [Membership(user, *row) for row in rows]


async def get_membership(db_session: AsyncSession, user: User, conversation_id: UUID) -> Membership:
    parameters = {"user_id": user.id, "conversation_id": conversation_id}
    row = (await db_session.exec(SELECT_MEMBERSHIP, params=parameters)).first()
    if row is None:
        raise ConversationNotFoundError
    return Membership(user, *row)


async def build_conversation_views(
    db_session: AsyncSession, context: AppContext, memberships: Sequence[Membership]
) -> list[ConversationView]:
    user_ids = {user.id for item in memberships for user in (item.user, item.peer)}
    bundles: defaultdict[UUID, list[DeviceKeyBundle]] = defaultdict(list)
    for key in await list_active_keys(db_session, context, user_ids):
        bundles[key.user_id].append(DeviceKeyBundle.model_validate(key))

    def build_member_view(member: ConversationMember, user: User) -> MemberView:
        return MemberView(
            **member.model_dump(),
            display_name=user.display_name,
            email=user.email,
            language=user.language,
            devices=bundles[user.id],
        )

    return [
        ConversationView(
            **item.conversation.model_dump(exclude={"e2ee"}),
            e2ee=item.conversation.e2ee or item.requires_encryption,
            requires_encryption=item.requires_encryption,
            is_reachable=item.is_reachable,
            me=build_member_view(item.own_member, item.user),
            peer=build_member_view(item.peer_member, item.peer),
        )
        for item in memberships
    ]


async def get_conversation_view(
    db_session: AsyncSession, context: AppContext, user: User, conversation_id: UUID
) -> ConversationView:
    membership = await get_membership(db_session, user, conversation_id)
    [view] = await build_conversation_views(db_session, context, [membership])
    return view


async def get_or_create_conversation(
    db_session: AsyncSession, context: AppContext, user: User, peer_id: UUID
) -> UUID:
    await require_reachable(db_session, user.id, peer_id)
    member_ids = sorted([user.id, peer_id])
    pair_hash = sha256(b"".join(member_id.bytes for member_id in member_ids)).hexdigest()
    conversation = Conversation(pair_hash=pair_hash, created_at=context.get_time())
    result = await db_session.exec(
        insert(Conversation).values(conversation.model_dump()).on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        existing_id = select(Conversation.id).where(Conversation.pair_hash == pair_hash)
        return (await db_session.exec(existing_id)).one()
    db_session.add_all(
        ConversationMember(conversation_id=conversation.id, user_id=member_id)
        for member_id in member_ids
    )
    return conversation.id


async def enable_encryption(
    db_session: AsyncSession, context: AppContext, user: User, conversation_id: UUID
) -> None:
    membership = await get_membership(db_session, user, conversation_id)
    await db_session.exec(
        update(Conversation).where(col(Conversation.id) == conversation_id).values(e2ee=True)
    )
    # Reads `last_sequence` under the row lock: clients refuse plaintext past it.
    await db_session.refresh(membership.conversation)
    announce_conversations_change(db_session, context, [membership])


def announce_conversations_change(
    db_session: AsyncSession, context: AppContext, memberships: Sequence[Membership]
) -> None:
    # An empty list of rooms would reach every socket.
    if rooms := list({room for membership in memberships for room in membership.rooms}):
        event = ConversationsChanged()
        run_after_commit(
            db_session, partial(context.sockets.emit_to_room, rooms, "conversations:changed", event)
        )
