"""Selects, from a user's purchases, the paid period that applies at a given time."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from tolka.core.settings.billing import BillingSettings, PlanProduct
from tolka.models.purchase import Purchase

# The App Store charges a renewal up to this long before the previous period ends.
EARLY_RENEWAL_WINDOW = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    purchase: Purchase
    # The purchase that holds the period's tokens. It differs only for a carried-over period.
    payment: Purchase
    product: PlanProduct
    ends_at: datetime

    def is_running(self, at: datetime) -> bool:
        return self.ends_at > at and not (
            self.purchase.is_replaced or self.purchase.is_revoked or self.payment.is_revoked
        )


def find_period(
    settings: BillingSettings, purchases: Sequence[Purchase], at: datetime
) -> Period | None:
    """`purchases` is sorted oldest first. Of simultaneous series, the last one paid applies."""
    period_by_series: dict[str, Period] = {}
    for period in _list_periods(settings, purchases):
        previous = period_by_series.get(period.purchase.series_id)
        if not (previous and previous.is_running(at) and _is_early_renewal(period, previous)):
            period_by_series[period.purchase.series_id] = period
    running_periods = [period for period in period_by_series.values() if period.is_running(at)]
    return max(running_periods, key=lambda period: period.purchase.purchased_at, default=None)


def _list_periods(settings: BillingSettings, purchases: Sequence[Purchase]) -> list[Period]:
    purchase_by_id = {purchase.transaction_id: purchase for purchase in purchases}
    return [
        Period(
            purchase=purchase,
            payment=purchase_by_id.get(purchase.payment_id, purchase),
            product=product,
            ends_at=purchase.expires_at,
        )
        for purchase in purchases
        if isinstance(product := settings.find_product(purchase.product_id), PlanProduct)
        and purchase.expires_at is not None
    ]


def _is_early_renewal(period: Period, previous: Period) -> bool:
    """An upgrade starts when it is paid, even on the last day of `previous`."""
    return (
        period.product.monthly_tokens <= previous.product.monthly_tokens
        and previous.ends_at - period.purchase.purchased_at <= EARLY_RENEWAL_WINDOW
    )
