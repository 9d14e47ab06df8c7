from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tolka.auth.limits import MAX_SIGN_IN_DURATION
from tolka.auth.schemas import RefreshRequest
from tolka.core.schemas import ApiModel, Timestamp


class ActivityReport(ApiModel):
    # The time since the activity. A duration does not depend on the phone's clock.
    idle_seconds: float = Field(default=0, ge=0, le=MAX_SIGN_IN_DURATION.total_seconds())


class UnlockKeyView(ApiModel):
    unlock_key: str


class UnlockRequest(RefreshRequest):
    unlock_key: str = Field(max_length=100, pattern=r"^[\w-]+$")


class DeviceOperation(StrEnum):
    READ_CACHED_HISTORY = "read_cached_history"
    READ_CACHED_SESSION = "read_cached_session"
    READ_CACHED_PHRASEBOOK = "read_cached_phrasebook"
    READ_CACHED_CONVERSATIONS = "read_cached_conversations"
    READ_CACHED_MESSAGES = "read_cached_messages"
    SHARE_CONTENT = "share_content"
    COPY_CONTENT = "copy_content"


class DeviceAccess(ApiModel):
    # Chosen by the phone, which makes a repeated report idempotent.
    id: UUID
    operation: DeviceOperation
    target_id: UUID | None = None
    at: Timestamp


class DeviceAccessReport(ApiModel):
    items: list[DeviceAccess] = Field(min_length=1, max_length=200)
