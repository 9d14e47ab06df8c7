"""The directory of the public keys that senders encrypt to."""

from base64 import urlsafe_b64decode
from collections.abc import Collection, Sequence
from uuid import UUID

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey
from sqlalchemy import and_, bindparam, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.service import Principal
from tolka.context import AppContext
from tolka.core.errors import InvalidRequestError
from tolka.messages.schemas import MAX_DEVICES_PER_USER, DeviceKeyBundle
from tolka.models.auth import SignIn
from tolka.models.message import DeviceKey
from tolka.models.user import User

IS_ACTIVE_KEY = and_(
    col(DeviceKey.expires_at) > bindparam("now"),
    exists().where(col(SignIn.id) == DeviceKey.sign_in_id, col(SignIn.revoked_at).is_(None)),
)


async def list_active_keys(
    db_session: AsyncSession, context: AppContext, user_ids: Collection[UUID]
) -> Sequence[DeviceKey]:
    statement = (
        select(DeviceKey)
        .where(col(DeviceKey.user_id).in_(user_ids), IS_ACTIVE_KEY)
        .order_by(col(DeviceKey.published_at).desc())
    )
    return (await db_session.exec(statement, params={"now": context.get_time()})).all()


def encode_bundle(user_id: UUID, bundle: DeviceKeyBundle) -> bytes:
    """Returns the signed bytes: each field as UTF-8, after its 32-bit big-endian length."""
    fields = [
        "tolka/device-key/1",
        str(user_id),
        bundle.identity_key,
        bundle.receiving_key,
        str(int(bundle.expires_at.timestamp())),
    ]
    return b"".join(len(field).to_bytes(4) + field.encode() for field in fields)


def verify_bundle(user_id: UUID, bundle: DeviceKeyBundle) -> None:
    identity_key = Ed25519PublicKey.from_public_bytes(urlsafe_b64decode(f"{bundle.identity_key}="))
    try:
        identity_key.verify(
            urlsafe_b64decode(f"{bundle.signature}=="), encode_bundle(user_id, bundle)
        )
    except InvalidSignature:
        raise InvalidRequestError("signature does not verify with identityKey.") from None


async def publish_key(
    db_session: AsyncSession, context: AppContext, principal: Principal, bundle: DeviceKeyBundle
) -> bool:
    """Stores the key of the caller's device, and returns whether the directory changed."""
    user_id, sign_in_id = principal.user.id, principal.sign_in.id
    verify_bundle(user_id, bundle)
    # Serializes the user's publications, so that the device limit holds.
    await db_session.get_one(User, user_id, with_for_update={"key_share": True})
    active_keys = await list_active_keys(db_session, context, [user_id])
    is_changed = all(DeviceKeyBundle.model_validate(key) != bundle for key in active_keys)

    other_keys = [key for key in active_keys if key.identity_key != bundle.identity_key]
    for index, key in enumerate(other_keys):
        if key.sign_in_id == sign_in_id or index >= MAX_DEVICES_PER_USER - 1:
            await db_session.delete(key)
    await db_session.merge(
        DeviceKey(
            user_id=user_id, sign_in_id=sign_in_id, published_at=context.get_time(), **dict(bundle)
        )
    )
    return is_changed
