from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class AccountType(StrEnum):
    STANDARD = "standard"
    HEALTHCARE = "healthcare"


class Role(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class User(Table, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    # The language in which the user reads other people's messages and captions.
    language: str = "en"
    account_type: AccountType = Field(
        default=AccountType.STANDARD, sa_type=create_enum_type(AccountType)
    )
    # use_alter breaks the cycle with `organizations.owner_id`.
    org_id: UUID | None = Field(
        default=None,
        index=True,
        sa_column_args=[ForeignKey("organizations.id", ondelete="SET NULL", use_alter=True)],
    )
    role: Role = Field(
        default=Role.MEMBER,
        sa_type=create_enum_type(Role),
        sa_column_kwargs={"server_default": Role.MEMBER.value},
    )
    wrapped_data_key: bytes
    created_at: datetime

    @property
    def is_healthcare(self) -> bool:
        return self.account_type == AccountType.HEALTHCARE


class DeletedAccount(Table, table=True):
    """Outlives the account, so that its other devices can confirm the deletion."""

    __tablename__ = "deleted_accounts"

    user_id_hash: str = Field(primary_key=True)
