from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from tolka.core.schemas import ApiModel, LanguageTag
from tolka.models.room import RoomState
from tolka.speech.schemas import Counter

MAX_MESSAGE_LENGTH = 1000


def normalize_code(code: str) -> str:
    return "".join(character for character in code.upper() if character.isalnum())


class RoomView(ApiModel):
    id: UUID
    code: str
    host_id: UUID
    state: RoomState
    is_locked: bool
    phi: bool


class RoomList(ApiModel):
    items: list[RoomView]


class RoomParticipant(ApiModel):
    room_id: UUID
    user_id: UUID
    display_name: str
    language: str
    presence: Literal["connected", "disconnected", "left", "removed"]


class RoomJoin(ApiModel):
    code: Annotated[str, Field(max_length=40), AfterValidator(normalize_code)]
    # Defaults to the language of the account.
    language: LanguageTag | None = None


class RoomJoined(ApiModel):
    room: RoomView
    participants: list[RoomParticipant]
    caption_count: int


class RoomReference(ApiModel):
    room_id: UUID


class RoomLock(RoomReference):
    is_locked: bool


class RoomRemoval(RoomReference):
    user_id: UUID


class RoomSpeechStart(RoomReference):
    # After a reconnection, the first chunk that the server has not acknowledged.
    first_sequence: Counter = 0


class RoomMessage(RoomReference):
    # Chosen by the client, so that a repeated send is delivered and charged once.
    message_id: UUID
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
    ]
