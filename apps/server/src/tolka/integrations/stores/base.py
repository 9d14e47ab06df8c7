from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from tolka.core.errors import ApiError, UnavailableError


class InvalidProofError(ApiError):
    status_code = 400
    code = "invalid_purchase"
    default_message = "The store did not confirm proof as a paid purchase in this app."


class StoreUnavailableError(UnavailableError):
    code = "store_unavailable"
    default_message = "The store is not configured or did not respond."


@dataclass(frozen=True, kw_only=True)
class StoreTransaction:
    """What a store says about one payment. None means that it did not report the field."""

    transaction_id: str
    # The same for every renewal of a subscription.
    series_id: str
    product_id: str
    quantity: int = 1
    # The ID of the user for whom the app started the purchase.
    account_token: UUID | None
    purchased_at: datetime
    # When the store made this statement. An older statement never replaces a newer one.
    observed_at: datetime
    expires_at: datetime | None = None
    will_renew: bool | None = None
    is_revoked: bool | None = None
    # The series that this one ends after a plan change.
    replaced_series_id: str | None = None
    # Play only: when the series began.
    series_started_at: datetime | None = None
    # Play only: False for the first order of a series, which can be free.
    is_renewal: bool = False


def parse_epoch_milliseconds(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
