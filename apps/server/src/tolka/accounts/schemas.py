from datetime import datetime
from uuid import UUID

from pydantic import Field

from tolka.billing.schemas import SubscriptionView
from tolka.core.schemas import ApiModel, DisplayName, LanguageTag
from tolka.models.user import AccountType, Role


class Account(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: str
    account_type: AccountType
    org_id: UUID | None
    role: Role
    created_at: datetime
    subscription: SubscriptionView | None
    # True if `subscription` is that of the organization's owner, who alone can add to it.
    uses_org_tokens: bool


class ProfileUpdate(ApiModel):
    display_name: DisplayName | None = None
    language: LanguageTag | None = None


class DeletionStatusRequest(ApiModel):
    # Any access token of the account, even an expired or revoked one.
    access_token: str = Field(max_length=2_000)


class DeletionStatus(ApiModel):
    is_deleted: bool


class DeviceView(ApiModel):
    id: UUID
    name: str | None
    signed_in_at: datetime
    # Accurate to the lifetime of an access token.
    last_active_at: datetime
    is_current: bool


class DeviceList(ApiModel):
    items: list[DeviceView]
