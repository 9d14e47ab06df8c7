import asyncio
import time
from contextlib import AsyncExitStack
from uuid import uuid4

from tolka.auth.service import record_activity
from tolka.core.error_handlers import convert_exception
from tolka.meetings.captions import append_caption, broadcast_caption, convert_translations
from tolka.meetings.channels import get_language_channel
from tolka.meetings.errors import AudioTimeoutError, HealthcareParticipantError
from tolka.meetings.participants import Audience, load_audience
from tolka.meetings.schemas import CaptionContent, MeetingPartial, Speaker, SpeechEnded
from tolka.meetings.transcripts import record_usage
from tolka.models.billing import UsageMode
from tolka.models.meeting import MeetingParticipant
from tolka.models.session import SessionMode
from tolka.realtime.connection import Connection
from tolka.speech.errors import StreamOverflowError
from tolka.speech.metered_speech import MeteredSpeech, open_metered_speech
from tolka.speech.pipeline import AudioOverflowError, FinalCaption, PartialCaption
from tolka.speech.stabilizer import CaptionText

AUDIENCE_CHECK_INTERVAL_SECONDS = 1


class SpeakerStream:
    """Captions one participant's audio for the whole meeting, and charges that participant."""

    _audience: Audience
    _speech: MeteredSpeech
    task: asyncio.Task[None]

    def __init__(
        self, connection: Connection, mode: SessionMode, participant: MeetingParticipant
    ) -> None:
        # Closed when the stream ends. It holds the token reservation.
        self.resources = AsyncExitStack()
        self._connection = connection
        self._context = connection.context
        self._mode = mode
        self._participant = participant
        self._error: Exception | None = None
        self._has_open_partial = False
        self._last_audio_time = time.monotonic()

    async def start(self) -> None:
        """Raises an API error if the participant has no tokens, or no recogniser."""
        context, participant = self._context, self._participant
        async with context.database.read() as db_session:
            self._audience = await load_audience(db_session, participant)
            stored = await db_session.get_one(MeetingParticipant, participant.id)
        self._speech = await self.resources.enter_async_context(
            open_metered_speech(
                context,
                self._connection.user,
                UsageMode(self._mode),
                participant.language,
                get_target_langs=lambda: self._audience.languages - {participant.language},
                session_id=participant.session_id,
                prior_ms=stored.billable_ms,
                approved_only=self._audience.phi,
            )
        )
        self.task = asyncio.create_task(self._run())

    def feed_audio(self, pcm: bytes) -> None:
        self._last_audio_time = time.monotonic()
        try:
            self._speech.pipeline.feed_audio(pcm)
        except AudioOverflowError:
            self._abort(StreamOverflowError())

    async def finish(self) -> None:
        """Captions the audio received so far, and settles."""
        self._speech.pipeline.close_input()
        await asyncio.wait([self.task])

    def _abort(self, error: Exception) -> None:
        self._error = self._error or error
        self._speech.pipeline.discard_input()

    async def _run(self) -> None:
        monitor = asyncio.create_task(self._monitor_audience())
        try:
            async with self.resources:
                async for caption in self._speech.generate_captions():
                    if isinstance(caption, FinalCaption):
                        await self._publish_final(caption)
                    else:
                        await self._publish_partial(caption)
        except Exception as error:
            self._error = self._error or error
        finally:
            monitor.cancel()
        if self._error is not None:
            ended = SpeechEnded(
                meeting_id=self._participant.meeting_id,
                error_code=convert_exception(self._error).code,
            )
            await self._connection.emit(f"{self._mode}:speech-ended", ended)
        if self._has_open_partial:
            await self._publish_partial(PartialCaption(CaptionText(), {}))
        async with self._context.database.begin() as db_session:
            await record_usage(
                db_session, self._participant, self._speech.tokens_used, self._speech.billable_ms
            )

    async def _monitor_audience(self) -> None:
        """Follows the joins, reconnections, removals and endings that other processes handle."""
        audio_timeout_seconds = self._context.settings.speech.resume_timeout.total_seconds()
        started_with_phi = self._audience.phi
        try:
            while True:
                await asyncio.sleep(AUDIENCE_CHECK_INTERVAL_SECONDS)
                async with self._context.database.read() as db_session:
                    self._audience = await load_audience(
                        db_session, self._participant, allow_ended=True
                    )
                    stored = await db_session.get_one(MeetingParticipant, self._participant.id)
                if self._audience.phi != started_with_phi:
                    raise HealthcareParticipantError
                # A participant can reconnect long before this socket's disconnect is detected.
                if self._audience.has_ended or stored.socket_id != self._connection.socket_id:
                    self._speech.pipeline.close_input()
                    return
                if time.monotonic() - self._last_audio_time > audio_timeout_seconds:
                    raise AudioTimeoutError
        except Exception as error:
            self._abort(error)

    async def _publish_final(self, final: FinalCaption) -> None:
        context, user = self._context, self._connection.user
        content = CaptionContent(
            speaker_name=user.display_name,
            source_lang=self._participant.language,
            source_text=final.text,
            translations=convert_translations(final.translations),
            duration_ms=final.end_ms - final.start_ms,
            created_at=context.get_time(),
        )
        async with context.database.begin() as db_session:
            caption, audience = await append_caption(
                db_session, context, user, self._participant, uuid4(), content
            )
        self._has_open_partial = False
        await broadcast_caption(context, self._mode, caption, audience)
        await record_activity(context, self._connection.principal)

    async def _publish_partial(self, partial: PartialCaption) -> None:
        participant, user = self._participant, self._connection.user
        self._has_open_partial = bool(partial.source.text)
        for language in self._audience.languages:
            translation = partial.translations.get(language)
            text = translation or partial.source
            view = MeetingPartial(
                meeting_id=participant.meeting_id,
                speaker=Speaker(id=user.id, name=user.display_name),
                lang=language if translation else participant.language,
                text=text.text,
                stable_text=text.stable,
                source_lang=participant.language,
                source_text=partial.source.text,
            )
            channel = get_language_channel(participant.meeting_id, language)
            await self._context.sockets.emit_to_room(channel, f"{self._mode}:partial", view)
