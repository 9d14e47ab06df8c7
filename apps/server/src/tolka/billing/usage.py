from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.schemas import ModeUsage, Usage
from tolka.context import AppContext
from tolka.models.billing import TokenReservation
from tolka.models.user import User

USAGE_PERIOD = timedelta(days=30)


async def summarize_usage(db_session: AsyncSession, context: AppContext, user: User) -> Usage:
    """Sums the user's own settled charges, whichever balance paid for them."""
    tokens = func.sum(
        col(TokenReservation.trial_tokens)
        + col(TokenReservation.period_tokens)
        + col(TokenReservation.pack_tokens)
    )
    rows = await db_session.exec(
        select(TokenReservation.mode, tokens)
        .where(
            TokenReservation.user_id == user.id,
            col(TokenReservation.settled_at) > context.get_time() - USAGE_PERIOD,
        )
        .group_by(col(TokenReservation.mode))
        .having(tokens > 0)
        .order_by(tokens.desc(), col(TokenReservation.mode))
    )
    return Usage(
        days=USAGE_PERIOD.days,
        modes=[ModeUsage(mode=mode, tokens=token_count) for mode, token_count in rows],
    )
