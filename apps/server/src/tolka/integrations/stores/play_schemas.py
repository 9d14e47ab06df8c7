"""The fields that Tolka reads from the Play Developer API and from Play's notifications."""

from enum import IntEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from tolka.core.schemas import ApiModel


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELLED = 1
    PENDING = 2


class ProductPurchase(ApiModel):
    purchase_state: PurchaseState
    consumption_state: int
    purchase_time_millis: int
    quantity: int = 1
    # 0 for a licence tester's purchase.
    purchase_type: int | None = None
    obfuscated_external_account_id: UUID | None = None


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    # Both are absent until the item has been paid for.
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class OutOfAppPurchaseContext(ApiModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    # Absent while the first payment is pending.
    start_time: AwareDatetime | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    @property
    def account_token(self) -> UUID | None:
        """A resubscription in the Play Store names only the account of the expired subscription."""
        expired_identifiers = self.out_of_app_purchase_context.expired_external_account_identifiers
        return (
            self.external_account_identifiers.obfuscated_external_account_id
            or expired_identifiers.obfuscated_external_account_id
        )


class SubscriptionNotification(ApiModel):
    purchase_token: str


class ProductNotification(ApiModel):
    purchase_token: str
    sku: str


class VoidedPurchaseNotification(ApiModel):
    purchase_token: str
    order_id: str
    # 1 for a subscription, 2 for a one-time product.
    product_type: int

    @property
    def transaction_id(self) -> str:
        return self.order_id if self.product_type == 1 else self.purchase_token


class DeveloperNotification(ApiModel):
    subscription_notification: SubscriptionNotification | None = None
    one_time_product_notification: ProductNotification | None = None
    voided_purchase_notification: VoidedPurchaseNotification | None = None
