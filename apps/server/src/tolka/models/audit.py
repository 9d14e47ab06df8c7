from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class AuditAction(StrEnum):
    SIGN_IN = "sign_in"
    SIGN_OUT = "sign_out"
    READ = "read"
    WRITE = "write"
    EXPORT = "export"
    DELETE = "delete"
    INVITE = "invite"
    REMOVE_MEMBER = "remove_member"
    CHANGE_ROLE = "change_role"
    CHANGE_SSO = "change_sso"
    ENABLE_HEALTHCARE = "enable_healthcare"
    EMERGENCY_ACCESS = "emergency_access"
    ROTATE_KEY = "rotate_key"
    PURGE = "purge"


class AuditEvent(Table, table=True):
    """Holds no content. A trigger rejects UPDATE, DELETE and TRUNCATE.

    There are no foreign keys, so an event outlives its user, organization and target.
    """

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "org_id", "at", "id"), Index(None, "user_id", "at", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID | None = None
    # The account that acted, or the account that an operator or a job acted on.
    user_id: UUID
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    # The name of the route, socket event, command or job.
    operation: str
    target_id: UUID | None = None
    # None if the operation succeeded.
    error_code: str | None = None
    # Who ran an operator command, and the agreement or incident that they cited.
    operator: str | None = None
    reference: str | None = None
    at: datetime
