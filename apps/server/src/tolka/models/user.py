from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class AccountType(StrEnum):
    STANDARD = "standard"
    HEALTHCARE = "healthcare"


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
    wrapped_data_key: bytes
    created_at: datetime

    @property
    def is_healthcare(self) -> bool:
        return self.account_type == AccountType.HEALTHCARE
