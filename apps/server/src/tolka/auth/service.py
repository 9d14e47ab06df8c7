from dataclasses import dataclass
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.schemas import TokenPair
from tolka.auth.tokens import decode_token, issue_tokens
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.errors import UnauthorizedError
from tolka.models.auth import SignIn
from tolka.models.user import User

# Built once, because every request runs it.
SELECT_PRINCIPAL = (
    select(User, SignIn)
    .join(SignIn)
    .where(SignIn.id == bindparam("sign_in_id"), col(SignIn.revoked_at).is_(None))
)


@dataclass(frozen=True)
class Principal:
    """The caller. Both rows are detached: load them again in a transaction to change them."""

    user: User
    sign_in: SignIn


async def get_or_create_user(
    db_session: AsyncSession, context: AppContext, email: str, language: str = "en"
) -> User:
    user_id = uuid4()
    new_user = User(
        id=user_id,
        email=email,
        display_name=email.partition("@")[0],
        language=language,
        wrapped_data_key=context.keyring.generate_wrapped_key(user_id),
        created_at=context.get_time(),
    )
    await db_session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await db_session.exec(select(User).where(User.email == email))).one()


async def start_sign_in(
    db_session: AsyncSession, context: AppContext, user: User, device_name: str | None = None
) -> TokenPair:
    now = context.get_time()
    sign_in = SignIn(user_id=user.id, device_name=device_name, created_at=now, refreshed_at=now)
    db_session.add(sign_in)
    return issue_tokens(context, sign_in)


async def load_principal(context: AppContext, sign_in_id: UUID) -> Principal:
    """Reads the database on every call, so that a revocation takes effect at once."""
    async with context.database.read() as db_session:
        row = (await db_session.exec(SELECT_PRINCIPAL, params={"sign_in_id": sign_in_id})).first()
    if row is None:
        raise UnauthorizedError
    return Principal(*row)


async def authenticate_token(context: AppContext, access_token: str) -> Principal:
    return await load_principal(context, decode_token(context, access_token, "access").sid)


async def rotate_tokens(context: AppContext, refresh_token: str) -> TokenPair:
    claims = decode_token(context, refresh_token, "refresh")
    async with context.database.begin() as db_session:
        sign_in = await db_session.get(SignIn, claims.sid, with_for_update=True)
        if sign_in is None or sign_in.revoked_at is not None:
            raise UnauthorizedError
        if claims.generation == sign_in.refresh_generation:
            sign_in.refresh_generation += 1
            sign_in.refreshed_at = context.get_time()
            return issue_tokens(context, sign_in)
        # Two parties hold tokens of this sign-in, and the server cannot tell which is its owner.
        revoke_sign_in(db_session, context, sign_in)
    raise UnauthorizedError("refreshToken was already used, so its sign-in is revoked.")


def revoke_sign_in(db_session: AsyncSession, context: AppContext, sign_in: SignIn) -> None:
    sign_in.revoked_at = context.get_time()
    db_session.add(sign_in)
    run_after_commit(db_session, partial(context.sockets.disconnect_sign_in, sign_in.id))
