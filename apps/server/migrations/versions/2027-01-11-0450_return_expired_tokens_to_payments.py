"""return expired monthly tokens to their payments"""

from alembic import op

revision = "3e8a6c1f5d27"
down_revision = "b7d41f08c6e2"

# A late grace period restores `ungranted_tokens`. Before b7d41f08c6e2 it read the ledger instead.
RETURN_EXPIRED_TOKENS = """
    UPDATE purchases SET ungranted_tokens = (
        SELECT coalesce(-sum(delta), 0) FROM token_ledger
        WHERE user_id = subscriptions.user_id AND balance_type = 'monthly' AND reason = 'expiry'
            AND at >= subscriptions.period_end
    )
    FROM subscriptions
    WHERE subscriptions.user_id = purchases.user_id
        AND subscriptions.period_payment_id = purchases.transaction_id
        AND subscriptions.status = 'expired'
        AND purchases.ungranted_tokens = 0
"""


def upgrade() -> None:
    op.execute(RETURN_EXPIRED_TOKENS)


def downgrade() -> None:
    """`ungranted_tokens` has the same meaning in the previous revision, so it stays."""
