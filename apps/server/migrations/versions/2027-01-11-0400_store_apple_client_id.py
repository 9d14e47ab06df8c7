"""store apple client id"""

import sqlalchemy as sa
from alembic import op

revision = "9b3f4c7a1e62"
down_revision = "5c1e7d92b3a4"


def upgrade() -> None:
    op.add_column("linked_identities", sa.Column("client_id", sa.String(), nullable=True))


def downgrade() -> None:
    op.drop_column("linked_identities", "client_id")
