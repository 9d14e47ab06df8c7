"""Audits a refused sign-in under the account that it named."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlmodel import select

from tolka.audit.access import set_audited_user
from tolka.audit.service import is_audited
from tolka.auth.codes import WrongCodeError
from tolka.context import AppContext
from tolka.core.errors import ForbiddenError
from tolka.models.billing import Subscription
from tolka.models.user import User


@asynccontextmanager
async def audit_refusal(context: AppContext, email: str) -> AsyncIterator[None]:
    """Skips `ExpiredCodeError`, which anyone can cause for `email` without a rate-limited code."""
    try:
        yield
    except (WrongCodeError, ForbiddenError):
        statement = (
            select(User, Subscription.plan).outerjoin(Subscription).where(User.email == email)
        )
        async with context.database.read() as db_session:
            row = (await db_session.exec(statement)).first()
        if row and is_audited(*row):
            set_audited_user(row[0])
        raise
