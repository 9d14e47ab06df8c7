"""create audit events and holds"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "20a7a4bfb000"
down_revision = "7f7f01d04d43"


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "sign_in",
                "sign_out",
                "read",
                "write",
                "export",
                "delete",
                "invite",
                "remove_member",
                "change_role",
                "change_sso",
                "enable_healthcare",
                "emergency_access",
                "rotate_key",
                "purge",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("operation", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("error_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("operator", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_org_id_at_id"), "audit_events", ["org_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_user_id_at_id"), "audit_events", ["user_id", "at", "id"], unique=False
    )
    op.create_table(
        "healthcare_agreements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("operator", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("recorded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_healthcare_agreements")),
    )
    op.create_index(
        op.f("ix_healthcare_agreements_subject_id"),
        "healthcare_agreements",
        ["subject_id"],
        unique=False,
    )
    op.create_table(
        "account_holds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("purge_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_holds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_account_holds")),
    )
    op.create_index(
        op.f("ix_account_holds_email_hash"), "account_holds", ["email_hash"], unique=False
    )
    op.create_table(
        "unlock_keys",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unlock_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_unlock_keys")),
    )
    op.create_index(op.f("ix_unlock_keys_user_id"), "unlock_keys", ["user_id"], unique=False)
    op.add_column(
        "sign_ins",
        sa.Column(
            "active_at",
            sqlmodel.sql.sqltypes.UTCDateTime(),
            nullable=False,
            server_default=sa.func.now(),
        ),
    )
    op.add_column(
        "translation_sessions",
        sa.Column("purge_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
    )
    op.create_index(
        op.f("ix_translation_sessions_purge_at"),
        "translation_sessions",
        ["purge_at"],
        unique=False,
        postgresql_where=sa.text("purge_at IS NOT NULL"),
    )
    op.alter_column("sign_ins", "active_at", server_default=None)
    op.execute("""
        CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
        FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_audit_change CASCADE")
    op.drop_index(
        op.f("ix_translation_sessions_purge_at"),
        table_name="translation_sessions",
        postgresql_where=sa.text("purge_at IS NOT NULL"),
    )
    op.drop_column("translation_sessions", "purge_at")
    op.drop_column("sign_ins", "active_at")
    op.drop_index(op.f("ix_unlock_keys_user_id"), table_name="unlock_keys")
    op.drop_table("unlock_keys")
    op.drop_index(op.f("ix_account_holds_email_hash"), table_name="account_holds")
    op.drop_table("account_holds")
    op.drop_index(op.f("ix_healthcare_agreements_subject_id"), table_name="healthcare_agreements")
    op.drop_table("healthcare_agreements")
    op.drop_index(op.f("ix_audit_events_user_id_at_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_org_id_at_id"), table_name="audit_events")
    op.drop_table("audit_events")
