from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from tolka.models.base import Table


class HealthcareAgreement(Table, table=True):
    __tablename__ = "healthcare_agreements"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # A user or an organization. Not a foreign key: the record outlives either.
    subject_id: UUID = Field(index=True)
    reference: str
    operator: str
    recorded_at: datetime


class AccountHold(Table, table=True):
    """A deleted healthcare account, whose records are retained until `purge_at`."""

    __tablename__ = "account_holds"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # Emergency access finds the account by its former address.
    email_hash: str = Field(index=True)
    purge_at: datetime


class UnlockKey(Table, table=True):
    """A secret that one phone releases only after a biometric check."""

    __tablename__ = "unlock_keys"

    key_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
