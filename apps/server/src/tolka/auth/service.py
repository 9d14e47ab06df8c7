from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.access import set_audited_user
from tolka.audit.service import is_audited, record_event
from tolka.auth.limits import enforce_limits
from tolka.auth.schemas import TokenPair
from tolka.auth.sso_policy import SsoRequiredError, is_sso_required
from tolka.auth.tokens import decode_token, issue_tokens
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import UnauthorizedError
from tolka.models.audit import AuditAction
from tolka.models.auth import SignIn
from tolka.models.billing import Subscription
from tolka.models.user import User

# Built once, because every request runs it.
SELECT_PRINCIPAL = (
    select(User, SignIn, Subscription.plan)
    .join(SignIn, col(SignIn.user_id) == User.id)
    .outerjoin(Subscription, col(Subscription.user_id) == User.id)
    .where(SignIn.id == bindparam("sign_in_id"), col(SignIn.revoked_at).is_(None))
)


@dataclass(frozen=True)
class Principal:
    """The caller. Both rows are detached: load them again in a transaction to change them."""

    user: User
    sign_in: SignIn
    is_audited: bool


async def get_or_create_user(
    db_session: AsyncSession,
    context: AppContext,
    email: str,
    language: str = "en",
    display_name: str | None = None,
) -> User:
    """`language` and `display_name` apply only to a new user."""
    user_id = uuid4()
    new_user = User(
        id=user_id,
        email=email,
        display_name=display_name or email.partition("@")[0],
        language=language,
        wrapped_data_key=context.keyring.generate_wrapped_key(user_id),
        created_at=context.get_time(),
    )
    await db_session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await db_session.exec(select(User).where(User.email == email))).one()


async def start_sign_in(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    device_name: str | None = None,
    *,
    is_sso: bool = False,
) -> TokenPair:
    if not is_sso and await is_sso_required(db_session, context, user):
        raise SsoRequiredError
    now = context.get_time()
    sign_in = SignIn(
        user_id=user.id,
        device_name=device_name,
        is_sso=is_sso,
        created_at=now,
        refreshed_at=now,
        active_at=now,
    )
    db_session.add(sign_in)
    await record_event(db_session, context, user, AuditAction.SIGN_IN, "start_sign_in", sign_in.id)
    return issue_tokens(context, sign_in)


async def load_principal(
    context: AppContext, sign_in_id: UUID, *, allow_idle: bool = False
) -> Principal:
    """Reads the database on every call, so that a revocation takes effect at once."""
    async with context.database.read() as db_session:
        row = (await db_session.exec(SELECT_PRINCIPAL, params={"sign_in_id": sign_in_id})).first()
    if row is None:
        raise UnauthorizedError
    user, sign_in, plan = row
    enforce_limits(user, sign_in, context.get_time(), allow_idle=allow_idle)
    principal = Principal(user, sign_in, is_audited(user, plan))
    if principal.is_audited:
        set_audited_user(user)
    return principal


async def authenticate_token(context: AppContext, access_token: str) -> Principal:
    return await load_principal(context, decode_token(context, access_token, "access").sid)


async def record_activity(
    context: AppContext, principal: Principal, idle_duration: timedelta = timedelta()
) -> None:
    """Restarts the idle timeout of a healthcare sign-in, as of `idle_duration` ago."""
    if not principal.user.is_healthcare:
        return
    active_at = context.get_time() - idle_duration
    async with context.database.begin() as db_session:
        await db_session.exec(
            update(SignIn)
            .where(col(SignIn.id) == principal.sign_in.id)
            .values(active_at=func.greatest(SignIn.active_at, active_at))
        )


async def rotate_tokens(context: AppContext, refresh_token: str) -> TokenPair:
    claims = decode_token(context, refresh_token, "refresh")
    async with context.database.begin() as db_session:
        sign_in = await db_session.get(SignIn, claims.sid, with_for_update=True)
        if sign_in is None or sign_in.revoked_at is not None:
            raise UnauthorizedError
        user = await db_session.get_one(User, sign_in.user_id)
        if claims.generation == sign_in.refresh_generation:
            enforce_limits(user, sign_in, context.get_time())
            if not sign_in.is_sso and await is_sso_required(db_session, context, user):
                raise UnauthorizedError(SsoRequiredError.default_message)
            sign_in.refresh_generation += 1
            sign_in.refreshed_at = context.get_time()
            return issue_tokens(context, sign_in)
        # Two parties hold tokens of this sign-in, and the server cannot tell which is its owner.
        revoke_sign_in(db_session, context, sign_in)
        await record_event(
            db_session, context, user, AuditAction.SIGN_OUT, "revoke_reused_sign_in", sign_in.id
        )
    raise UnauthorizedError("refreshToken was already used, so its sign-in is revoked.")


def revoke_sign_in(db_session: AsyncSession, context: AppContext, sign_in: SignIn) -> None:
    sign_in.revoked_at = context.get_time()
    db_session.add(sign_in)
    run_after_commit(db_session, partial(context.sockets.disconnect_sign_in, sign_in.id))


async def list_active_sign_ins(db_session: AsyncSession, user: User) -> Sequence[SignIn]:
    statement = select(SignIn).where(SignIn.user_id == user.id, col(SignIn.revoked_at).is_(None))
    return (await db_session.exec(statement)).all()


async def disconnect_sockets(db_session: AsyncSession, context: AppContext, user: User) -> None:
    """A socket caches its user, so it must authenticate again when `user`'s rules change."""
    for sign_in in await list_active_sign_ins(db_session, user):
        run_after_commit(db_session, partial(context.sockets.disconnect_sign_in, sign_in.id))
