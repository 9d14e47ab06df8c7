from base64 import b64decode
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints, WithJsonSchema, model_validator

from tolka.core.schemas import ApiModel, LanguageTag
from tolka.models.speech import StreamEndReason
from tolka.sessions.schemas import SegmentView
from tolka.translation.schemas import MAX_TEXT_LENGTH

MAX_CHUNK_BYTES = 32_000
# A translation can be longer than its source.
MAX_SYNTHESIS_LENGTH = 2 * MAX_TEXT_LENGTH


def decode_chunk(value: object) -> bytes:
    if not isinstance(value, str):
        raise ValueError("audio must be a base64 string")
    pcm = b64decode(value, validate=True)
    if len(pcm) % 2 or not 0 < len(pcm) <= MAX_CHUNK_BYTES:
        raise ValueError(f"audio must be an even number of bytes, at most {MAX_CHUNK_BYTES}")
    return pcm


PcmChunk = Annotated[
    bytes,
    BeforeValidator(decode_chunk),
    WithJsonSchema({"type": "string", "description": "Base64 of 16 kHz mono 16-bit PCM."}),
]
Counter = Annotated[int, Field(ge=0, lt=2**31)]


class StreamStart(ApiModel):
    mode: Literal["voice", "stream", "transcription"]
    source_lang: LanguageTag
    target_lang: LanguageTag | None = None
    # Continues a Voice conversation.
    session_id: UUID | None = None

    @model_validator(mode="after")
    def check_fields_of_mode(self) -> Self:
        if (self.target_lang is None) != (self.mode == "transcription"):
            raise ValueError("target_lang must be null if and only if mode is transcription")
        if self.session_id is not None and self.mode != "voice":
            raise ValueError("session_id requires mode voice")
        return self


class StreamStarted(ApiModel):
    stream_id: UUID
    session_id: UUID
    next_index: int


class StreamAudio(ApiModel):
    stream_id: UUID
    sequence: Counter
    audio: PcmChunk


class StreamAudioAck(ApiModel):
    # The client keeps the chunks from this one on, to send them again after a resume.
    checkpoint_sequence: int


class StreamStop(ApiModel):
    stream_id: UUID
    chunk_count: Counter


class StreamEnded(ApiModel):
    stream_id: UUID
    # None if the Session had no segment and was discarded.
    session_id: UUID | None
    reason: StreamEndReason
    segment_count: int
    # The total of the Session.
    tokens_used: int


class StreamResume(ApiModel):
    stream_id: UUID
    # The index of the first segment that the client lacks.
    next_index: Counter


class StreamResumed(ApiModel):
    next_sequence: int
    segments: list[SegmentView]
    ended: StreamEnded | None


class StreamPartial(ApiModel):
    """Each stable text is a prefix of its full text. Empty `text` withdraws the caption."""

    stream_id: UUID
    index: int
    text: str
    stable_text: str
    translated_text: str
    stable_translated_text: str


class StreamFinal(ApiModel):
    stream_id: UUID
    segment: SegmentView


class StreamUsage(ApiModel):
    stream_id: UUID
    # The total of the Session.
    tokens_used: int
    # Set when the balance cannot pay for another minute.
    remaining_seconds: int | None


class SpeechTurnRequest(ApiModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
    ]
    source_lang: LanguageTag
    target_lang: LanguageTag
    session_id: UUID | None = None


class SpeechTurn(ApiModel):
    session_id: UUID
    segment: SegmentView
    # The total of the Session.
    tokens_used: int


class SynthesisRequest(ApiModel):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SYNTHESIS_LENGTH)
    ]
    lang: LanguageTag
