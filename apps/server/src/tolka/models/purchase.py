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
    # What the purchase has yet to add to the balance. A refund moves unspent tokens back here.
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
