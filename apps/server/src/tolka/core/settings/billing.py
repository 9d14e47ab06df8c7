"""The price table. The stores charge their own localised price for each product ID."""

from datetime import timedelta
from typing import Literal

from pydantic import BaseModel


class Product(BaseModel):
    product_id: str
    price_usd_cents: int

    @property
    def granted_tokens(self) -> int:
        return 0


class PlanProduct(Product):
    plan: Literal["personal", "pro", "enterprise"]
    monthly_tokens: int
    storage_quota_mb: int

    @property
    def granted_tokens(self) -> int:
        return self.monthly_tokens


class PackProduct(Product):
    tokens: int

    @property
    def granted_tokens(self) -> int:
        return self.tokens


class StorageProduct(Product):
    storage_mb: int


class BillingSettings(BaseModel):
    trial_duration: timedelta = timedelta(days=3)
    trial_tokens: int = 5_000
    trial_storage_quota_mb: int = 500
    generated_image_tokens: int = 40
    plans: list[PlanProduct] = [
        PlanProduct(
            product_id="plan.personal",
            price_usd_cents=999,
            plan="personal",
            monthly_tokens=10_000,
            storage_quota_mb=1_000,
        ),
        PlanProduct(
            product_id="plan.pro",
            price_usd_cents=2_499,
            plan="pro",
            monthly_tokens=35_000,
            storage_quota_mb=10_000,
        ),
        PlanProduct(
            product_id="plan.enterprise",
            price_usd_cents=7_999,
            plan="enterprise",
            monthly_tokens=120_000,
            storage_quota_mb=100_000,
        ),
    ]
    packs: list[PackProduct] = [
        PackProduct(product_id="pack.small", price_usd_cents=299, tokens=2_000),
        PackProduct(product_id="pack.medium", price_usd_cents=1_199, tokens=10_000),
        PackProduct(product_id="pack.large", price_usd_cents=2_999, tokens=30_000),
    ]
    storage_add_ons: list[StorageProduct] = [
        StorageProduct(product_id="storage.small", price_usd_cents=499, storage_mb=5_000),
        StorageProduct(product_id="storage.large", price_usd_cents=1_499, storage_mb=25_000),
    ]

    def find_product(self, product_id: str) -> Product | None:
        products = (*self.plans, *self.packs, *self.storage_add_ons)
        return next((product for product in products if product.product_id == product_id), None)
