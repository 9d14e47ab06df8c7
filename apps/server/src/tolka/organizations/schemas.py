from datetime import datetime
from uuid import UUID

from tolka.contacts.schemas import Person
from tolka.core.email_address import EmailAddress
from tolka.core.schemas import ApiModel, DisplayName, Timestamp
from tolka.models.audit import AuditAction
from tolka.models.user import Role


class OrganizationProfile(ApiModel):
    name: DisplayName


class Member(Person):
    role: Role
    # Tokens spent from the pool in the last 30 days. None unless the caller is an admin.
    recent_token_count: int | None


class MemberInvitationRequest(ApiModel):
    email: EmailAddress
    role: Role = Role.MEMBER


class MemberInvitation(ApiModel):
    id: UUID
    email: str
    role: Role
    expires_at: datetime


class OrganizationView(ApiModel):
    id: UUID
    name: str
    owner_id: UUID
    is_healthcare: bool
    is_plan_active: bool
    members: list[Member]
    # Empty unless the caller is an admin.
    invitations: list[MemberInvitation]


class OrganizationInvitationView(ApiModel):
    id: UUID
    organization_name: str
    sender_email: str
    role: Role
    # Accepting makes the account a healthcare account, which cannot be undone.
    is_healthcare: bool


class OrganizationInvitationList(ApiModel):
    items: list[OrganizationInvitationView]


class OrganizationChanged(ApiModel):
    """Tells a client to fetch its account, organization and invitations again."""


class AuditFilter(ApiModel):
    user_id: UUID | None = None
    action: AuditAction | None = None
    # `since` is inclusive and `until` is exclusive.
    since: Timestamp | None = None
    until: Timestamp | None = None


class AuditUserList(ApiModel):
    items: list[Person]


class AuditEventView(ApiModel):
    id: UUID
    user_id: UUID
    # None once the account is deleted.
    user: Person | None
    action: AuditAction
    operation: str
    target_id: UUID | None
    # The member who was removed or whose role changed.
    target_user: Person | None
    error_code: str | None
    operator: str | None
    reference: str | None
    at: datetime
