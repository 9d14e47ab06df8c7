from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type
from tolka.models.user import Role


class Organization(Table, table=True):
    """Its members are the users whose `org_id` names it."""

    __tablename__ = "organizations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    # Always an admin. The balance of this user's subscription is the shared pool.
    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", unique=True)
    created_at: datetime


class OrganizationInvitation(Table, table=True):
    """Names an address, not a user, so that it reveals nothing about who has an account."""

    __tablename__ = "organization_invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organizations.id", ondelete="CASCADE")
    email: str = Field(index=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    sender_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class SsoConnection(Table, table=True):
    """An organization's OpenID Connect provider. A new issuer gets a new row."""

    __tablename__ = "sso_connections"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organizations.id", ondelete="CASCADE", unique=True)
    issuer: str
    authorization_endpoint: str
    client_id: str
    # Encrypted under the data key of the organization's owner.
    encrypted_client_secret: bytes
    # Members can sign in only after a test has passed with the current client credentials.
    tested_at: datetime | None = None
    is_required: bool = False


class SsoDomain(Table, table=True):
    """Belongs to a connection, so that only someone who controls its DNS can change the issuer."""

    __tablename__ = "sso_domains"
    __table_args__ = (
        UniqueConstraint("connection_id", "name"),
        Index(None, "name", unique=True, postgresql_where=text("verified_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    connection_id: UUID = Field(foreign_key="sso_connections.id", ondelete="CASCADE")
    name: str
    verification_token: str
    # When the TXT record was last found.
    verified_at: datetime | None = None


class SsoIdentity(Table, table=True):
    __tablename__ = "sso_identities"

    connection_id: UUID = Field(
        foreign_key="sso_connections.id", ondelete="CASCADE", primary_key=True
    )
    # The `sub` claim.
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", unique=True)
