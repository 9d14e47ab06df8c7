from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Index,
    SQLColumnExpression,
    exists,
    func,
    text,
)
from sqlmodel import Field, col

from tolka.models.base import Table, create_enum_type


class Plan(StrEnum):
    TRIAL = "trial"
    PERSONAL = "personal"
    PRO = "pro"
    ENTERPRISE = "enterprise"


class SubscriptionStatus(StrEnum):
    TRIALING = "trialing"
    ACTIVE = "active"
    # Will not renew, and stays usable until `period_end`.
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class BalanceType(StrEnum):
    """Declared in spending order: the soonest to expire comes first."""

    TRIAL = "trial"
    MONTHLY = "monthly"
    PACK = "pack"


class LedgerReason(StrEnum):
    GRANT = "grant"
    PACK = "pack"
    USAGE = "usage"
    REFUND = "refund"
    EXPIRY = "expiry"
    # The store refunded the purchase that granted the tokens.
    REVERSAL = "reversal"


class UsageMode(StrEnum):
    VOICE = "voice"
    STREAM = "stream"
    TEXT = "text"
    DOCUMENT = "document"
    IMAGE = "image"
    CALL = "call"
    ROOM = "room"
    TRANSCRIPTION = "transcription"
    ASSISTANT = "assistant"
    MESSAGE = "message"
    DICTATION = "dictation"


class TokenAmounts(Table):
    """A number of tokens for each balance type."""

    trial_tokens: int = 0
    period_tokens: int = 0
    pack_tokens: int = 0

    def get_tokens(self, balance_type: BalanceType) -> int:
        return {
            BalanceType.TRIAL: self.trial_tokens,
            BalanceType.MONTHLY: self.period_tokens,
            BalanceType.PACK: self.pack_tokens,
        }[balance_type]

    def add_tokens(self, balance_type: BalanceType, delta: int) -> None:
        match balance_type:
            case BalanceType.TRIAL:
                self.trial_tokens += delta
            case BalanceType.MONTHLY:
                self.period_tokens += delta
            case BalanceType.PACK:
                self.pack_tokens += delta

    @property
    def total_tokens(self) -> int:
        return self.trial_tokens + self.period_tokens + self.pack_tokens


class Subscription(TokenAmounts, table=True):
    """A plan and its balance. Change the balance only through `billing.ledger`."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        CheckConstraint("LEAST(trial_tokens, period_tokens, pack_tokens) >= 0", "no_overdraft"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    plan: Plan = Field(sa_type=create_enum_type(Plan))
    intended_plan: Plan | None = Field(default=None, sa_type=create_enum_type(Plan))
    status: SubscriptionStatus = Field(sa_type=create_enum_type(SubscriptionStatus))
    period_end: datetime
    # The end of the next period of the same plan, if the store has already charged for it.
    renewed_until: datetime | None = None
    # The `transaction_id` of the purchase that `period_tokens` came from.
    period_payment_id: str | None = None
    # The grant of each period; `period_tokens` is what remains of it.
    monthly_tokens: int = 0
    storage_quota_mb: int


def build_enterprise_condition(
    user_id: UUID | SQLColumnExpression[UUID], now: datetime
) -> ColumnElement[bool]:
    """Holds if the user's own subscription is an Enterprise plan that has not ended."""
    return exists().where(
        col(Subscription.user_id) == user_id,
        col(Subscription.plan) == Plan.ENTERPRISE,
        col(Subscription.status) != SubscriptionStatus.EXPIRED,
        func.greatest(Subscription.period_end, Subscription.renewed_until) > now,
    )


class TrialClaim(Table, table=True):
    """Outlives the account, so that an address gets one trial only."""

    __tablename__ = "trial_claims"

    email_hash: str = Field(primary_key=True)


class LedgerEntry(Table, table=True):
    __tablename__ = "token_ledger"
    __table_args__ = (Index(None, "user_id", "at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The owner of the balance.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    delta: int
    balance_type: BalanceType = Field(sa_type=create_enum_type(BalanceType))
    reason: LedgerReason = Field(sa_type=create_enum_type(LedgerReason))
    mode: UsageMode | None = Field(default=None, sa_type=create_enum_type(UsageMode))
    # Not a foreign key: the entry stays after its session is deleted.
    session_id: UUID | None = None
    at: datetime


class TokenReservation(TokenAmounts, table=True):
    """Tokens withdrawn for an operation. After settlement the amounts are its final charge."""

    __tablename__ = "token_reservations"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("settled_at IS NULL")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    payer_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    mode: UsageMode = Field(sa_type=create_enum_type(UsageMode))
    session_id: UUID | None = Field(default=None, index=True)
    # The usage so far, which is charged if the operation never settles.
    measured_tokens: int = 0
    expires_at: datetime
    settled_at: datetime | None = None
