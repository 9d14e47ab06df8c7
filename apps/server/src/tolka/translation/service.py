"""Translation on behalf of a user, for every mode. Nothing here meters or stores."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.engines.translation import detection
from tolka.engines.translation.base import (
    NoApprovedEngineError,
    TranslationEngineError,
    UnsupportedPairError,
)
from tolka.engines.translation.detection import Detection
from tolka.engines.translation.translator import TranslationOptions, TranslationResult, Translator
from tolka.models.user import User
from tolka.translation import glossary
from tolka.translation.errors import (
    EngineNotApprovedError,
    PairUnavailableError,
    TranslationFailedError,
)
from tolka.translation.schemas import GlossaryEntryView


@dataclass(frozen=True)
class UserTranslator:
    """Applies a user's glossary and healthcare approval, and raises API errors."""

    translator: Translator
    approved_only: bool
    glossary_entries: Sequence[GlossaryEntryView] = ()

    def supports(self, source_lang: str, target_lang: str) -> bool:
        options = TranslationOptions(approved_only=self.approved_only)
        return self.translator.supports(source_lang, target_lang, options)

    def ensure_supported(self, source_lang: str, target_lang: str) -> None:
        options = TranslationOptions(approved_only=self.approved_only)
        with _convert_engine_errors():
            self.translator.ensure_supported(source_lang, target_lang, options)

    async def translate(self, text: str, source_lang: str, target_lang: str) -> TranslationResult:
        [result] = await self.translate_batch([text], source_lang, target_lang)
        return result

    async def translate_batch(
        self, texts: Sequence[str], source_lang: str, target_lang: str
    ) -> list[TranslationResult]:
        terms = {
            entry.term: entry.translation
            for entry in self.glossary_entries
            if (entry.source_lang, entry.target_lang) == (source_lang, target_lang)
        }
        options = TranslationOptions(terms, self.approved_only)
        with _convert_engine_errors():
            return await self.translator.translate_batch(texts, source_lang, target_lang, options)

    async def detect_language(self, text: str, preferred: Sequence[str] = ()) -> Detection:
        """Chooses among the installed languages, unless the text is clearly in another."""
        source_languages = self.translator.get_router().source_languages
        if not source_languages:
            raise PairUnavailableError("No translation engine is installed.")
        return await detection.detect_language(text, preferred, source_languages)


async def get_user_translator(
    db_session: AsyncSession, context: AppContext, user: User
) -> UserTranslator:
    """The result does not use `db_session`, so it can outlive the transaction."""
    entries = await glossary.list_entries(db_session, context, user)
    return UserTranslator(context.providers.translator, user.is_healthcare, entries)


async def enforce_translation_limit(context: AppContext, user: User) -> None:
    limit = context.settings.translation.rate_limit_per_user
    await context.rate_limiter.enforce_limit(limit, "translations", user.id)


@contextmanager
def _convert_engine_errors() -> Iterator[None]:
    try:
        yield
    except NoApprovedEngineError as error:
        raise EngineNotApprovedError(f"{error}.") from error
    except UnsupportedPairError as error:
        raise PairUnavailableError(f"{error}.") from error
    except TranslationEngineError as error:
        raise TranslationFailedError(f"{error}.") from error
