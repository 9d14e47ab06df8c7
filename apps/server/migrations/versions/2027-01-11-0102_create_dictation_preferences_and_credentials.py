"""create dictation preferences and credentials"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "4cde7c481a87"
down_revision = "845aa4a92b96"


def upgrade() -> None:
    op.create_table(
        "overlay_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("disclosure_accepted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_overlay_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_overlay_preferences")),
    )
    op.create_table(
        "dictation_credentials",
        sa.Column("sign_in_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sign_in_id"],
            ["sign_ins.id"],
            name=op.f("fk_dictation_credentials_sign_in_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_dictation_credentials_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sign_in_id", name=op.f("pk_dictation_credentials")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_dictation_credentials_token_hash")),
    )
    op.create_index(
        op.f("ix_dictation_credentials_user_id"), "dictation_credentials", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_dictation_credentials_user_id"), table_name="dictation_credentials")
    op.drop_table("dictation_credentials")
    op.drop_table("overlay_preferences")
