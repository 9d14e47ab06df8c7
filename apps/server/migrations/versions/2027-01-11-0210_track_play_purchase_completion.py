"""track play purchase completion"""

import sqlalchemy as sa
from alembic import op

revision = "5c1e7d92b3a4"
down_revision = "af980fe1dafb"


def upgrade() -> None:
    op.add_column(
        "purchases",
        sa.Column("needs_completion", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("purchases", "needs_completion", server_default=None)


def downgrade() -> None:
    op.drop_column("purchases", "needs_completion")
