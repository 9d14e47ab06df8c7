from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tolka.billing.subscriptions import includes_analytics
from tolka.core.schemas import ApiModel
from tolka.models.billing import (
    BalanceType,
    LedgerReason,
    Plan,
    Subscription,
    SubscriptionStatus,
    UsageMode,
)

PaidPlan = Literal["personal", "pro", "enterprise"]


class Balances(ApiModel):
    trial: int
    monthly: int
    pack: int


class SubscriptionView(ApiModel):
    plan: Plan
    intended_plan: Plan | None
    status: SubscriptionStatus
    period_end: datetime
    monthly_tokens: int
    token_balance: int
    balances: Balances
    storage_quota_mb: int
    includes_analytics: bool

    @classmethod
    def from_subscription(cls, subscription: Subscription) -> "SubscriptionView":
        return cls(
            **subscription.model_dump(),
            token_balance=subscription.total_tokens,
            balances=Balances(
                trial=subscription.trial_tokens,
                monthly=subscription.period_tokens,
                pack=subscription.pack_tokens,
            ),
            includes_analytics=includes_analytics(subscription),
        )


class TrialRequest(ApiModel):
    intended_plan: PaidPlan


class Offer(ApiModel):
    product_id: str
    price_usd_cents: int


class PlanOffer(Offer):
    plan: PaidPlan
    monthly_tokens: int
    storage_quota_mb: int


class PackOffer(Offer):
    tokens: int


class StorageOffer(Offer):
    storage_mb: int


class Catalog(ApiModel):
    trial_days: int
    trial_tokens: int
    is_trial_available: bool
    plans: list[PlanOffer]
    packs: list[PackOffer]
    storage_add_ons: list[StorageOffer]


class EstimateRequest(ApiModel):
    character_count: int = Field(default=0, ge=0, le=1_000_000_000)
    audio_seconds: float = Field(default=0, ge=0, le=1_000_000_000)
    model_token_count: int = Field(default=0, ge=0, le=1_000_000_000)


class Estimate(ApiModel):
    tokens: int
    token_balance: int


class SettlementRequest(ApiModel):
    session_id: UUID


class Settlement(ApiModel):
    session_id: UUID
    tokens_used: int
    token_balance: int


class LedgerEntryView(ApiModel):
    id: UUID
    delta: int
    balance_type: BalanceType
    reason: LedgerReason
    mode: UsageMode | None
    session_id: UUID | None
    at: datetime


class ModeUsage(ApiModel):
    mode: UsageMode
    tokens: int


class Usage(ApiModel):
    days: int
    # Largest first.
    modes: list[ModeUsage]
