from fastapi import APIRouter
from sqlmodel import col, select

from tolka.auth.dependencies import CurrentUser
from tolka.billing import costs, settlement, subscriptions
from tolka.billing.errors import (
    InsufficientTokensError,
    PlanRequiredError,
    SessionRunningError,
    TrialUsedError,
)
from tolka.billing.schemas import (
    Catalog,
    Estimate,
    EstimateRequest,
    LedgerEntryView,
    Settlement,
    SettlementRequest,
    SubscriptionView,
    TrialRequest,
    Usage,
)
from tolka.billing.usage import summarize_usage
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.core.pagination import DEFAULT_PAGE_LIMIT, PageCursor, PageLimit, fetch_page
from tolka.core.schemas import Page
from tolka.models.billing import LedgerEntry, Plan

router = APIRouter(tags=["billing"])


@router.get("/billing/catalog")
async def get_catalog(db_session: DbSession, context: Context, user: CurrentUser) -> Catalog:
    settings = context.settings.billing
    return Catalog(
        **settings.model_dump(),
        trial_days=settings.trial_duration.days,
        is_trial_available=await subscriptions.is_trial_available(db_session, context, user),
    )


@router.post("/subscriptions/trial", responses=declare_errors(TrialUsedError))
async def start_trial(
    db_session: DbSession, context: Context, user: CurrentUser, body: TrialRequest
) -> SubscriptionView:
    subscription = await subscriptions.start_trial(
        db_session, context, user, Plan(body.intended_plan)
    )
    return SubscriptionView.from_subscription(subscription)


@router.post(
    "/tokens/estimate", responses=declare_errors(InsufficientTokensError, PlanRequiredError)
)
async def estimate_tokens(
    db_session: DbSession, context: Context, user: CurrentUser, body: EstimateRequest
) -> Estimate:
    tokens = (
        costs.compute_text_cost(body.character_count)
        + costs.compute_audio_cost(body.audio_seconds)
        + costs.compute_chat_cost(body.model_token_count)
    )
    subscription = await subscriptions.get_subscription(db_session, context, user)
    return Estimate(
        tokens=tokens,
        token_balance=subscriptions.require_balance(subscription, tokens).total_tokens,
    )


@router.post("/tokens/settle", responses=declare_errors(NotFoundError, SessionRunningError))
async def settle_tokens(
    db_session: DbSession, context: Context, user: CurrentUser, body: SettlementRequest
) -> Settlement:
    tokens_used = await settlement.settle_session(db_session, context, user, body.session_id)
    subscription = await subscriptions.get_subscription(db_session, context, user)
    return Settlement(
        session_id=body.session_id,
        tokens_used=tokens_used,
        token_balance=subscription.total_tokens if subscription else 0,
    )


@router.get("/tokens/ledger")
async def list_ledger_entries(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    cursor: PageCursor = None,
    limit: PageLimit = DEFAULT_PAGE_LIMIT,
) -> Page[LedgerEntryView]:
    # Writes the expiry rows of an ended period.
    await subscriptions.get_subscription(db_session, context, user)
    statement = select(LedgerEntry).where(LedgerEntry.user_id == user.id)
    entries, next_cursor = await fetch_page(
        db_session, statement, col(LedgerEntry.at), col(LedgerEntry.id), cursor, limit
    )
    return Page(
        items=[LedgerEntryView.model_validate(entry) for entry in entries], next_cursor=next_cursor
    )


@router.get("/tokens/usage")
async def get_usage(db_session: DbSession, context: Context, user: CurrentUser) -> Usage:
    return await summarize_usage(db_session, context, user)
