"""create deleted accounts"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "d42c9e7b0a15"
down_revision = "3e8a6c1f5d27"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_deleted_accounts")),
    )


def downgrade() -> None:
    op.drop_table("deleted_accounts")
