"""track period payments and early refunds"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "b7d41f08c6e2"
down_revision = "9b3f4c7a1e62"

# Until this revision, a payment replaced the earlier ones of its series at once.
MARK_REPLACED_PURCHASES = """
    UPDATE purchases SET is_replaced = true
    WHERE EXISTS (
        SELECT FROM purchases AS newer
        WHERE newer.series_id = purchases.series_id AND newer.purchased_at > purchases.purchased_at
    )
"""
SET_PERIOD_PAYMENTS = """
    UPDATE subscriptions SET period_payment_id = (
        SELECT transaction_id FROM purchases
        WHERE user_id = subscriptions.user_id AND expires_at = subscriptions.period_end
        ORDER BY purchased_at DESC
        LIMIT 1
    )
"""


def upgrade() -> None:
    op.create_table(
        "early_refunds",
        sa.Column("transaction_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_early_refunds")),
    )
    op.add_column("purchases", sa.Column("carried_payment_id", sqlmodel.sql.sqltypes.AutoString()))
    op.add_column("subscriptions", sa.Column("renewed_until", sqlmodel.sql.sqltypes.UTCDateTime()))
    op.add_column(
        "subscriptions", sa.Column("period_payment_id", sqlmodel.sql.sqltypes.AutoString())
    )
    op.execute(MARK_REPLACED_PURCHASES)
    op.execute(SET_PERIOD_PAYMENTS)


def downgrade() -> None:
    op.drop_column("subscriptions", "period_payment_id")
    op.drop_column("subscriptions", "renewed_until")
    op.drop_column("purchases", "carried_payment_id")
    op.drop_table("early_refunds")
