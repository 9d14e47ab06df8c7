"""Runs seeded random sequences of billing operations, and checks the invariants after each one."""

import random
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func
from sqlmodel import col, select

from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.billing.metering import reserve_tokens, settle_reservation
from tolka.billing.purchases import apply_transaction, get_product, revoke_play_purchase
from tolka.billing.subscriptions import get_subscription
from tolka.integrations.stores.base import StoreTransaction
from tolka.models.billing import (
    BalanceType,
    LedgerEntry,
    LedgerReason,
    SubscriptionStatus,
    UsageMode,
)
from tolka.models.purchase import Purchase, Store

OPERATION_COUNT = 60
PERIOD_DURATION = timedelta(days=30)
PRODUCT_IDS = ["plan.personal", "plan.pro", "pack.small", "pack.medium", "storage.small"]


class RandomOperations:
    def __init__(self, context, clock, user, seed):
        self.context = context
        self.clock = clock
        self.user = user
        self.random = random.Random(seed)
        self.transactions = []
        self.reservation_ids = []
        self.refunded_ids = set()
        self.paid_tokens = 0

    async def run_next(self, db_session):
        operations = [
            self.buy_product,
            self.buy_refunded_product,
            self.renew_early,
            self.carry_over_period,
            self.start_grace_period,
            self.refund_or_replay_purchase,
            self.reserve_usage,
            self.settle_or_refund_usage,
            self.advance_time,
        ]
        await self.random.choice(operations)(db_session)

    def build_transaction(self):
        """A plan joins one of two series, so it is either a plan change or a simultaneous plan."""
        product_id, now = self.random.choice(PRODUCT_IDS), self.clock()
        is_plan = product_id.startswith("plan.")
        return StoreTransaction(
            transaction_id=uuid4().hex,
            series_id=f"{self.user.id}:{self.random.randrange(2)}" if is_plan else uuid4().hex,
            product_id=product_id,
            account_token=self.user.id,
            purchased_at=now,
            observed_at=now,
            expires_at=now + PERIOD_DURATION if is_plan else None,
        )

    def find_running_period(self):
        periods = [row for row in self.transactions if row.expires_at]
        return periods[-1] if periods and periods[-1].expires_at > self.clock() else None

    async def report_transaction(self, db_session, transaction):
        transaction = replace(transaction, observed_at=self.clock())
        await apply_transaction(db_session, self.context, Store.PLAY_STORE, transaction)

    async def report_payment(self, db_session, transaction):
        self.transactions.append(transaction)
        self.paid_tokens += get_product(self.context, transaction.product_id).granted_tokens
        await self.report_transaction(db_session, transaction)

    async def buy_product(self, db_session):
        await self.report_payment(db_session, self.build_transaction())

    async def buy_refunded_product(self, db_session):
        transaction = self.build_transaction()
        self.refunded_ids.add(transaction.transaction_id)
        await revoke_play_purchase(
            db_session, self.context, transaction.series_id, transaction.transaction_id
        )
        await self.report_payment(db_session, transaction)

    async def renew_early(self, db_session):
        if period := self.find_running_period():
            remaining_time = period.expires_at - self.clock()
            self.clock.advance(seconds=remaining_time.total_seconds() * 0.99)
            renewal = replace(
                period,
                transaction_id=uuid4().hex,
                purchased_at=self.clock(),
                expires_at=period.expires_at + PERIOD_DURATION,
                is_renewal=True,
            )
            await self.report_payment(db_session, renewal)

    async def carry_over_period(self, db_session):
        if period := self.find_running_period():
            free_order = replace(
                period,
                transaction_id=uuid4().hex,
                series_id=uuid4().hex,
                replaced_series_id=period.series_id,
                purchased_at=self.clock(),
                is_renewal=False,
            )
            self.transactions.append(free_order)
            await self.report_transaction(db_session, free_order)

    async def start_grace_period(self, db_session):
        if periods := [row for row in self.transactions if row.expires_at]:
            grace_period_end = periods[-1].expires_at + timedelta(days=6)
            await self.report_transaction(
                db_session, replace(periods[-1], expires_at=grace_period_end, will_renew=True)
            )

    async def refund_or_replay_purchase(self, db_session):
        if self.transactions:
            transaction = self.random.choice(self.transactions[-4:])
            is_revoked = self.random.choice([True, False, None])
            if is_revoked:
                self.refunded_ids.add(transaction.transaction_id)
            elif is_revoked is False:
                self.refunded_ids.discard(transaction.transaction_id)
            await self.report_transaction(db_session, replace(transaction, is_revoked=is_revoked))

    async def reserve_usage(self, db_session):
        with suppress(InsufficientTokensError, PlanRequiredError):
            reservation = await reserve_tokens(
                db_session, self.context, self.user, self.random.randint(1, 9_000), UsageMode.TEXT
            )
            self.reservation_ids.append(reservation.id)

    async def settle_or_refund_usage(self, db_session):
        if self.reservation_ids:
            reservation_id = self.random.choice(self.reservation_ids[-3:])
            used_tokens = self.random.choice([0, self.random.randint(1, 50_000)])
            await settle_reservation(db_session, self.context, reservation_id, used_tokens)

    async def advance_time(self, _db_session):
        self.clock.advance(days=self.random.choice([1, 4, 31]))


async def assert_ledger_sums_to_balances(db_session, subscription):
    rows = await db_session.exec(
        select(LedgerEntry.balance_type, func.sum(LedgerEntry.delta))
        .where(LedgerEntry.user_id == subscription.user_id)
        .group_by(LedgerEntry.balance_type)
    )
    balances = {balance_type: subscription.get_tokens(balance_type) for balance_type in BalanceType}
    assert dict.fromkeys(BalanceType, 0) | dict(rows.all()) == balances
    assert min(balances.values()) >= 0


async def assert_paid_tokens_are_conserved(db_session, subscription, paid_tokens):
    """Each token that was paid for is in the balance, spent, or held by a purchase."""
    usage_deltas = await db_session.exec(
        select(LedgerEntry.delta).where(
            LedgerEntry.user_id == subscription.user_id,
            LedgerEntry.balance_type != BalanceType.TRIAL,
            col(LedgerEntry.reason).in_([LedgerReason.USAGE, LedgerReason.REFUND]),
        )
    )
    ungranted_tokens = await db_session.exec(
        select(Purchase.ungranted_tokens).where(Purchase.user_id == subscription.user_id)
    )
    balance = subscription.period_tokens + subscription.pack_tokens
    assert balance - sum(usage_deltas) + sum(ungranted_tokens) == paid_tokens


def assert_monthly_tokens_are_paid_for(subscription, refunded_ids):
    if subscription.status == SubscriptionStatus.EXPIRED:
        assert subscription.period_tokens == 0
    else:
        assert subscription.period_payment_id not in refunded_ids


@pytest.mark.parametrize("seed", range(10))
async def test_invariants_hold_after_any_sequence(context, clock, sign_in, seed):
    user = (await sign_in(plan="trial")).user
    operations = RandomOperations(context, clock, user, seed)

    for _ in range(OPERATION_COUNT):
        async with context.database.begin() as db_session:
            await operations.run_next(db_session)

        async with context.database.begin() as db_session:
            subscription = await get_subscription(db_session, context, user)
            await assert_ledger_sums_to_balances(db_session, subscription)
            await assert_paid_tokens_are_conserved(db_session, subscription, operations.paid_tokens)
            assert_monthly_tokens_are_paid_for(subscription, operations.refunded_ids)
