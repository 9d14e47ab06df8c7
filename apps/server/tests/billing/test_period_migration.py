import asyncio
from uuid import uuid4

import asyncpg
import pytest
from alembic import command
from alembic.config import Config

from dev.database import drop_database, prepare_database, replace_database_name
from dev.settings import DATABASE_URL, SERVER_DIRECTORY

REVISION = "b7d41f08c6e2"
# A plan whose tokens were reset by a renewal, 8 hours before the end of its first period.
INSERT_RENEWED_PLAN = """
    INSERT INTO users (
        id, email, display_name, language, account_type, role, wrapped_data_key, created_at
    )
    VALUES (gen_random_uuid(), 'ana@tolka.test', 'Ana', 'en', 'standard', 'member', '', now());

    INSERT INTO subscriptions (
        user_id, plan, status, period_end, monthly_tokens, storage_quota_mb,
        trial_tokens, period_tokens, pack_tokens
    )
    SELECT id, 'personal', 'active', '2027-03-01', 10000, 1000, 0, 9600, 0 FROM users;

    INSERT INTO purchases (
        store, transaction_id, series_id, user_id, product_id, quantity, ungranted_tokens,
        purchased_at, observed_at, expires_at, will_renew, is_revoked, is_replaced, needs_completion
    )
    SELECT 'app_store', transaction_id, 'series', users.id, 'plan.personal', 1, 0,
        purchased_at::timestamptz, now(), expires_at::timestamptz, true, false, false, false
    FROM users, (
        VALUES ('first', '2027-01-01', '2027-02-01'), ('renewal', '2027-01-31 16:00', '2027-03-01')
    ) AS periods (transaction_id, purchased_at, expires_at);
"""
# A plan whose period ended with 700 unspent tokens. Its previous period ended with 50.
INSERT_EXPIRED_PLAN = """
    WITH new_user AS (
        INSERT INTO users (
            id, email, display_name, language, account_type, role, wrapped_data_key, created_at
        )
        VALUES (gen_random_uuid(), 'bo@tolka.test', 'Bo', 'en', 'standard', 'member', '', now())
        RETURNING id
    ), new_subscription AS (
        INSERT INTO subscriptions (
            user_id, plan, status, period_end, monthly_tokens, storage_quota_mb,
            trial_tokens, period_tokens, pack_tokens
        )
        SELECT id, 'personal', 'expired', '2027-01-01', 10000, 1000, 0, 0, 0 FROM new_user
    ), new_entries AS (
        INSERT INTO token_ledger (id, user_id, delta, balance_type, reason, at)
        SELECT gen_random_uuid(), id, delta, 'monthly', 'expiry', at::timestamptz
        FROM new_user, (VALUES (-50, '2026-12-01'), (-700, '2027-01-01 00:01')) AS rows (delta, at)
    )
    INSERT INTO purchases (
        store, transaction_id, series_id, user_id, product_id, quantity, ungranted_tokens,
        purchased_at, observed_at, expires_at, will_renew, is_revoked, is_replaced, needs_completion
    )
    SELECT 'app_store', 'expired', 'expired', id, 'plan.personal', 1, 0,
        '2026-12-01', now(), '2027-01-01', true, false, false, false
    FROM new_user;
"""


@pytest.fixture(scope="module")
async def migrated_database():
    database_url = replace_database_name(DATABASE_URL, f"tolka_test_{uuid4().hex[:12]}")
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    await prepare_database(database_url)
    await asyncio.to_thread(command.downgrade, config, f"{REVISION}-1")
    connection = await asyncpg.connect(database_url)
    await connection.execute(INSERT_RENEWED_PLAN + INSERT_EXPIRED_PLAN)
    await asyncio.to_thread(command.upgrade, config, "head")
    yield connection
    await connection.close()
    await drop_database(database_url)


async def test_monthly_tokens_belong_to_the_newest_payment(migrated_database):
    payment_id = await migrated_database.fetchval(
        "SELECT period_payment_id FROM subscriptions WHERE status = 'active'"
    )

    assert payment_id == "renewal"


async def test_period_before_a_granted_renewal_does_not_resume(migrated_database):
    rows = await migrated_database.fetch("SELECT transaction_id FROM purchases WHERE is_replaced")

    assert [row["transaction_id"] for row in rows] == ["first"]


async def test_expired_tokens_return_to_their_payment_for_a_late_grace_period(migrated_database):
    rows = await migrated_database.fetch("SELECT transaction_id, ungranted_tokens FROM purchases")

    assert dict(rows) == {"first": 0, "renewal": 0, "expired": 700}
