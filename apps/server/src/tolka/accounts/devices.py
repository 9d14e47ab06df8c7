from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.accounts.schemas import DeviceView
from tolka.auth.limits import is_past_duration_limit
from tolka.auth.service import Principal, revoke_sign_in
from tolka.context import AppContext
from tolka.core.errors import NotFoundError
from tolka.models.auth import SignIn
from tolka.models.user import User


async def list_devices(
    db_session: AsyncSession, context: AppContext, principal: Principal
) -> list[DeviceView]:
    """Returns the sign-ins that can still be used: the caller's, then the most recently active."""
    now = context.get_time()
    sign_ins = await db_session.exec(
        select(SignIn)
        .where(
            SignIn.user_id == principal.user.id,
            col(SignIn.revoked_at).is_(None),
            SignIn.refreshed_at > now - context.settings.auth.refresh_token_lifetime,
        )
        .order_by(col(SignIn.id) != principal.sign_in.id, col(SignIn.refreshed_at).desc())
    )
    return [
        DeviceView(
            id=sign_in.id,
            name=sign_in.device_name,
            signed_in_at=sign_in.created_at,
            last_active_at=sign_in.refreshed_at,
            is_current=sign_in.id == principal.sign_in.id,
        )
        for sign_in in sign_ins
        if not is_past_duration_limit(principal.user, sign_in, now)
    ]


async def revoke_device(
    db_session: AsyncSession, context: AppContext, user: User, device_id: UUID
) -> None:
    sign_in = await db_session.get(SignIn, device_id)
    if sign_in is None or sign_in.user_id != user.id:
        raise NotFoundError(f"The account has no device {device_id}.")
    revoke_sign_in(db_session, context, sign_in)
