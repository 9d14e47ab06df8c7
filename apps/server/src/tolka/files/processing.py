"""One worker's attempt at a FileJob."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.costs import compute_text_cost
from tolka.billing.metering import renew_reservation, settle_reservation
from tolka.context import AppContext
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.file_types import PHOTO_TYPES, build_output_name
from tolka.files.formats.base import PageText
from tolka.files.formats.detection import open_document
from tolka.files.pipeline import DocumentPipeline, TranslatedDocument
from tolka.files.service import RESERVATION_LEASE, get_file_name
from tolka.models.files import FileJob, FileJobStage, FileJobStatus
from tolka.models.session import TranslationSession
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView
from tolka.sessions.service import append_segments, finish_session
from tolka.storage import service as storage
from tolka.translation.schemas import AUTO_DETECT
from tolka.translation.service import UserTranslator, get_user_translator
from tolka.translation.text import list_recent_languages

PROGRESS_INTERVAL_SECONDS = 0.25


class AttemptSupersededError(Exception):
    """The job was cancelled, deleted or handed to another worker."""


class JobAttempt:
    def __init__(self, context: AppContext, user: User, job: FileJob, reservation_id: UUID) -> None:
        self._context = context
        self._user = user
        self._job = job
        self._reservation_id = reservation_id
        self._last_report_time = time.monotonic()

    @asynccontextmanager
    async def lock_job(self) -> AsyncIterator[tuple[AsyncSession, FileJob]]:
        """Opens a transaction in which this attempt still owns the job."""
        async with self._context.database.begin() as db_session:
            job = await db_session.get(FileJob, self._job.id, with_for_update=True)
            if (
                job is None
                or job.status != FileJobStatus.QUEUED
                or job.attempt_count != self._job.attempt_count
            ):
                raise AttemptSupersededError
            job.updated_at = self._context.get_time()
            yield db_session, job

    async def run(self) -> None:
        context, user, job = self._context, self._user, self._job
        async with context.database.read() as db_session:
            source = await storage.get_owned_file(db_session, context, user, job.source_file_id)
            translator = await get_user_translator(db_session, context, user)
        content = await storage.read_file(context, user, source)
        source_lang = job.source_lang
        ocr_language: str | None = source_lang
        if source_lang == AUTO_DETECT:
            source_lang = await self._detect_language(content, translator)
            ocr_language = source_lang if source_lang in context.providers.ocr.languages else None

        async with self._open_pipeline(content, source_lang, translator) as pipeline:
            pages = await pipeline.read_pages(ocr_language)
            cost = compute_text_cost(sum(len(text) for page in pages for text in page.paragraphs))
            await self._reserve_up_to(cost)
            translated = await pipeline.translate_pages(pages, source_lang, job.target_lang)
        await self._complete_job(translated, pages, source_lang, cost)

    @asynccontextmanager
    async def _open_pipeline(
        self, content: bytes, source_lang: str | None, translator: UserTranslator
    ) -> AsyncIterator[DocumentPipeline]:
        mime, target_lang = self._job.mime, self._job.target_lang
        document = await asyncio.to_thread(open_document, content, mime, source_lang, target_lang)
        try:
            ocr = self._context.providers.ocr
            yield DocumentPipeline(document, ocr, translator, self._report_progress)
        finally:
            await asyncio.to_thread(document.close)

    async def _detect_language(self, content: bytes, translator: UserTranslator) -> str:
        target_lang = self._job.target_lang
        recent_languages = await list_recent_languages(self._context, self._user)
        preferred = [code for code in recent_languages if code not in (AUTO_DETECT, target_lang)]
        async with self._open_pipeline(content, None, translator) as pipeline:
            language = await pipeline.detect_language(preferred)
        if language == target_lang:
            message = f"The file is already in {language}."
            raise FileProcessingError(FailureCode.ALREADY_IN_TARGET_LANGUAGE, message)
        translator.ensure_supported(language, target_lang)
        return language

    async def _report_progress(self, stage: FileJobStage, completed_page_count: int) -> None:
        if time.monotonic() - self._last_report_time < PROGRESS_INTERVAL_SECONDS:
            return
        self._last_report_time = time.monotonic()
        async with self.lock_job() as (_, job):
            job.stage = stage
            job.completed_page_count = completed_page_count

    async def _reserve_up_to(self, cost: int) -> None:
        """Covers the measured cost, which exceeds the estimate when OCR finds more text."""
        async with self.lock_job() as (db_session, job):
            reservation = await renew_reservation(
                db_session,
                self._context,
                self._reservation_id,
                additional_tokens=cost - job.estimated_tokens,
                lease=RESERVATION_LEASE,
            )
            job.estimated_tokens = max(cost, job.estimated_tokens)
        if reservation.total_tokens < cost:
            message = f"The file costs {cost} tokens and {reservation.total_tokens} are available."
            raise FileProcessingError(FailureCode.OUT_OF_TOKENS, message)

    async def _complete_job(
        self, translated: TranslatedDocument, pages: list[PageText], source_lang: str, cost: int
    ) -> None:
        context, user = self._context, self._user
        name = build_output_name(get_file_name(context, user, self._job), self._job.target_lang)
        output = await storage.save_file(
            context, user, translated.content, name=name, mime=self._job.mime
        )
        async with self.lock_job() as (db_session, job):
            job.status = FileJobStatus.DONE
            job.stage = None
            job.source_lang = source_lang
            job.completed_page_count = job.page_count
            job.output_file_id = output.id
            job.tokens_used = await settle_reservation(
                db_session, context, self._reservation_id, cost
            )
            await storage.attach_file(db_session, output.id, job.id)
            session = await db_session.get_one(TranslationSession, job.id)
            session.source_lang = source_lang
            session.engine = translated.engine
            segments = build_segments(job, pages, translated)
            await append_segments(db_session, context, user, session, segments)
            await finish_session(db_session, context, session, tokens_used=job.tokens_used)


def build_segments(
    job: FileJob, pages: list[PageText], translated: TranslatedDocument
) -> list[SegmentView]:
    """Returns a segment for each page of a document that has text, or each block of a photo."""
    groups = [page.paragraphs for page in pages if page.paragraphs]
    if job.mime in PHOTO_TYPES:
        groups = [[text] for text in groups[0]]
    return [
        SegmentView(
            index=index,
            source_lang=job.source_lang,
            target_lang=job.target_lang,
            source_text="\n\n".join(texts),
            translated_text="\n\n".join(translated.results[text].text for text in texts),
            values_preserved=all(translated.results[text].values_preserved for text in texts),
        )
        for index, texts in enumerate(groups)
    ]
