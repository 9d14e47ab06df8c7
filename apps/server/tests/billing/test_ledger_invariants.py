"""Runs seeded random sequences of billing operations, and checks the ledger after each one."""

import random
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func
from sqlmodel import select

from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.billing.metering import reserve_tokens, settle_reservation
from tolka.billing.purchases import apply_transaction
from tolka.billing.subscriptions import get_subscription
from tolka.integrations.stores.base import StoreTransaction
from tolka.models.billing import BalanceType, LedgerEntry, UsageMode
from tolka.models.purchase import Store

OPERATION_COUNT = 60
PRODUCT_IDS = ["plan.personal", "plan.pro", "pack.small", "pack.medium", "storage.small"]


class RandomOperations:
    def __init__(self, context, clock, user, seed):
        self.context = context
        self.clock = clock
        self.user = user
        self.random = random.Random(seed)
        self.transactions = []
        self.reservation_ids = []

    async def run_next(self, db_session):
        operations = [
            self.buy_or_renew,
            self.refund_or_replay_purchase,
            self.reserve_usage,
            self.settle_or_refund_usage,
            self.advance_time,
        ]
        await self.random.choice(operations)(db_session)

    async def buy_or_renew(self, db_session):
        product_id, now = self.random.choice(PRODUCT_IDS), self.clock()
        is_plan = product_id.startswith("plan.")
        transaction = StoreTransaction(
            transaction_id=uuid4().hex,
            series_id=f"{self.user.id}:{self.random.randrange(2)}" if is_plan else uuid4().hex,
            product_id=product_id,
            account_token=self.user.id,
            purchased_at=now,
            observed_at=now,
            expires_at=now + timedelta(days=30) if is_plan else None,
        )
        self.transactions.append(transaction)
        await apply_transaction(db_session, self.context, Store.APP_STORE, transaction)

    async def refund_or_replay_purchase(self, db_session):
        if self.transactions:
            transaction = replace(
                self.random.choice(self.transactions),
                observed_at=self.clock(),
                is_revoked=self.random.choice([True, False, None]),
            )
            await apply_transaction(db_session, self.context, Store.APP_STORE, transaction)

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


async def sum_ledger(db_session, user):
    rows = await db_session.exec(
        select(LedgerEntry.balance_type, func.sum(LedgerEntry.delta))
        .where(LedgerEntry.user_id == user.id)
        .group_by(LedgerEntry.balance_type)
    )
    return dict.fromkeys(BalanceType, 0) | dict(rows.all())


@pytest.mark.parametrize("seed", range(10))
async def test_ledger_sums_to_non_negative_balances(context, clock, sign_in, seed):
    user = (await sign_in(plan="trial")).user
    operations = RandomOperations(context, clock, user, seed)

    for _ in range(OPERATION_COUNT):
        async with context.database.begin() as db_session:
            await operations.run_next(db_session)
        async with context.database.begin() as db_session:
            subscription = await get_subscription(db_session, context, user)
            ledger_sums = await sum_ledger(db_session, user)

        balances = {
            balance_type: subscription.get_tokens(balance_type) for balance_type in BalanceType
        }
        assert ledger_sums == balances
        assert min(balances.values()) >= 0
