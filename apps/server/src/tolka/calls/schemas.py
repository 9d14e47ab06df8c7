from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tolka.core.schemas import ApiModel, LanguageTag, Page
from tolka.models.call import CallStatus

Sdp = Annotated[str, Field(max_length=50_000)]


class CallParty(ApiModel):
    id: UUID
    display_name: str
    language: str


class CallView(ApiModel):
    id: UUID
    caller: CallParty
    callee: CallParty
    status: CallStatus
    revision: int
    has_video: bool
    has_captions: bool
    phi: bool
    created_at: datetime
    accepted_at: datetime | None
    ended_at: datetime | None


class CallList(Page[CallView]):
    unseen_count: int


class CallStart(ApiModel):
    callee_id: UUID
    has_video: bool
    language: LanguageTag


class CallReference(ApiModel):
    call_id: UUID


class CallAccept(CallReference):
    language: LanguageTag


class CallCaptionsUpdate(CallReference):
    has_captions: bool


class CallDescription(CallReference):
    sdp: Sdp


class DescriptionSignal(ApiModel):
    type: Literal["offer", "answer"]
    sdp: Sdp
    # An answer repeats the number of its offer.
    offer_number: int


class CandidateSignal(ApiModel):
    type: Literal["candidate"]
    candidate: str = Field(max_length=1000)
    sdp_mid: str | None = Field(max_length=100)
    sdp_m_line_index: int | None


class MediaSignal(ApiModel):
    type: Literal["media"]
    is_muted: bool
    is_camera_on: bool
    # The sender's speech cannot be captioned, for lack of tokens or of a recogniser.
    are_captions_stopped: bool
    # Set after a reconnection, during which the sender may have missed the recipient's state.
    is_reply_requested: bool


class CallSignal(CallReference):
    signal: DescriptionSignal | CandidateSignal | MediaSignal


class IceServer(ApiModel):
    urls: list[str]
    username: str | None = None
    credential: str | None = None


class IceConfiguration(ApiModel):
    ice_servers: list[IceServer]
    ice_transport_policy: Literal["all", "relay"]
