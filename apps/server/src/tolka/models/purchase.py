from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Purchase(Table, table=True):
    """One payment in a store. It outlives its account, so that no proof is granted twice."""

    __tablename__ = "purchases"

    store: Store = Field(sa_type=create_enum_type(Store), primary_key=True)
    transaction_id: str = Field(primary_key=True)
    series_id: str = Field(index=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    product_id: str
    quantity: int
    # The purchase's unspent tokens that are not in the balance: before its period starts, after
    # it ends, or after a refund.
    ungranted_tokens: int
    purchased_at: datetime
    observed_at: datetime
    # None for a pack or a storage add-on.
    expires_at: datetime | None = None
    will_renew: bool = True
    is_revoked: bool = False
    is_replaced: bool = False
    # Play only: granted, and not yet acknowledged or consumed.
    needs_completion: bool = False
    # Play only: the `transaction_id` of the payment whose period this free order continues.
    carried_payment_id: str | None = None

    @property
    def payment_id(self) -> str:
        return self.carried_payment_id or self.transaction_id


class EarlyRefund(Table, table=True):
    """A refund that Play reported before its purchase, which can still read as paid."""

    __tablename__ = "early_refunds"

    transaction_id: str = Field(primary_key=True)
