import asyncio

import structlog

from tolka.auth.service import record_activity
from tolka.engines.recognition.base import RecognitionEngineError
from tolka.engines.recognition.capacity import StreamSlot
from tolka.models.speech import StreamEndReason
from tolka.realtime.connection import Connection
from tolka.speech.errors import StreamNotAttachedError, StreamOverflowError, StreamSequenceGapError
from tolka.speech.pipeline import (
    AudioOverflowError,
    AudioProgress,
    FinalCaption,
    PartialCaption,
    SpeechPipeline,
)
from tolka.speech.schemas import StreamAudioAck, StreamEnded, StreamFinal, StreamPartial
from tolka.speech.stabilizer import CaptionText
from tolka.speech.stream_writer import StreamWriter

logger = structlog.get_logger()


class LiveStream:
    """Runs a stream's pipeline in this process, and sends the results to one connection."""

    def __init__(
        self,
        connection: Connection,
        pipeline: SpeechPipeline,
        writer: StreamWriter,
        slot: StreamSlot,
    ) -> None:
        self.id = writer.stream.id
        self.connection = connection
        self._pipeline = pipeline
        self._writer = writer
        self._slot = slot
        self._end_reason: StreamEndReason | None = None
        self._progress = AudioProgress(writer.stream.committed_ms, writer.stream.committed_ms)
        self._idle_timer = self._start_idle_timer()
        self.task = asyncio.create_task(self._run())
        self.task.add_done_callback(lambda _: self._release_resources())

    def accept_chunk(self, sequence: int, pcm: bytes) -> StreamAudioAck:
        try:
            self._pipeline.feed_audio(self._writer.chunks.extract_new_audio(sequence, pcm))
        except AudioOverflowError:
            raise StreamOverflowError from None
        self._writer.chunks.record_chunk(sequence, len(pcm))
        self._idle_timer.cancel()
        self._idle_timer = self._start_idle_timer()
        return StreamAudioAck(checkpoint_sequence=self._writer.stream.checkpoint_sequence)

    async def stop(self, chunk_count: int) -> StreamEnded:
        if chunk_count > self._writer.chunks.next_sequence:
            raise StreamSequenceGapError
        ended = await self.finish()
        if ended is None:
            raise StreamNotAttachedError
        return ended

    async def finish(self) -> StreamEnded | None:
        """Process the audio received so far and end the stream. None if it was detached."""
        self._close_input(StreamEndReason.STOPPED)
        await asyncio.wait([self.task])
        return None if self.task.cancelled() else self.task.result()

    def detach(self) -> None:
        """Stop without ending the stream, which stays resumable from its checkpoint."""
        self.task.cancel()
        self._release_resources()

    def _release_resources(self) -> None:
        self._idle_timer.cancel()
        self._slot.release()

    def _start_idle_timer(self) -> asyncio.TimerHandle:
        timeout = self.connection.context.settings.speech.resume_timeout
        return asyncio.get_running_loop().call_later(
            timeout.total_seconds(), self._close_input, StreamEndReason.DISCONNECTED
        )

    def _close_input(self, reason: StreamEndReason) -> None:
        self._end_reason = self._end_reason or reason
        self._pipeline.close_input()

    async def _run(self) -> StreamEnded | None:
        try:
            reason = await self._relay_events()
            ended = await self._writer.save_end(reason, self._progress)
            if reason != StreamEndReason.STOPPED:
                await self.connection.emit("stream:ended", ended)
        except StreamNotAttachedError:
            return None
        except Exception:
            # After a database outage, for example. The client resumes, or the worker ends it.
            logger.exception("stream_detached", session_id=str(self._writer.stream.session_id))
            return None
        return ended

    async def _relay_events(self) -> StreamEndReason:
        try:
            async for event in self._pipeline.generate_events():
                match event:
                    case PartialCaption():
                        await self._send_partial(event)
                    case FinalCaption():
                        await self._send_final(event)
                    case AudioProgress():
                        await self._record_progress(event)
        except RecognitionEngineError:
            return StreamEndReason.ENGINE_FAILED
        return self._end_reason or StreamEndReason.STOPPED

    async def _send_partial(self, caption: PartialCaption) -> None:
        translation = caption.translations.get(self._writer.stream.target_lang, CaptionText())
        partial = StreamPartial(
            stream_id=self.id,
            index=self._writer.next_index,
            text=caption.source.text,
            stable_text=caption.source.stable,
            translated_text=translation.text,
            stable_translated_text=translation.stable,
        )
        await self.connection.emit("stream:partial", partial)

    async def _send_final(self, caption: FinalCaption) -> None:
        segment = await self._writer.save_segment(caption)
        if segment is None:
            self._abort(StreamEndReason.DISCONNECTED)
            return
        await self.connection.emit("stream:final", StreamFinal(stream_id=self.id, segment=segment))
        await record_activity(self.connection.context, self.connection.principal)

    async def _record_progress(self, progress: AudioProgress) -> None:
        self._progress = progress
        if self._writer.meter.is_record_due(progress.processed_ms):
            await self.connection.emit("stream:usage", await self._writer.save_progress(progress))
        if progress.processed_ms > self._writer.meter.limit_ms:
            self._abort(StreamEndReason.INSUFFICIENT_TOKENS)

    def _abort(self, reason: StreamEndReason) -> None:
        self._end_reason = reason
        self._pipeline.discard_input()
