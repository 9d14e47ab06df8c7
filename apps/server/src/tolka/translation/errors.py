from tolka.core.errors import ConflictError, ForbiddenError, InvalidRequestError, UnavailableError
from tolka.translation.schemas import UncertainLanguageBody


class EmptyTextError(InvalidRequestError):
    code = "empty_text"
    default_message = "text contains only whitespace."


class SameLanguageError(InvalidRequestError):
    code = "same_language"
    default_message = "The source language equals the target language."


class PairUnavailableError(InvalidRequestError):
    code = "unsupported_pair"
    default_message = "No installed engine translates this language pair."


class UncertainLanguageError(ConflictError):
    code = "language_uncertain"
    default_message = "The language of text is ambiguous. Repeat the request with sourceLang."

    def __init__(self, candidates: list[str]) -> None:
        super().__init__()
        self.candidates = candidates

    def to_body(self) -> UncertainLanguageBody:
        return UncertainLanguageBody(
            code=self.code, message=self.message, candidates=self.candidates
        )


class EngineNotApprovedError(ForbiddenError):
    code = "engine_not_approved"
    default_message = "No engine for this language pair is approved for healthcare accounts."


class TranslationFailedError(UnavailableError):
    code = "translation_failed"
    default_message = "Every engine for this language pair failed. Retry later."


class DuplicateTermError(ConflictError):
    code = "duplicate_term"
    default_message = "The glossary already has this term for this language pair."


class GlossaryFullError(ConflictError):
    code = "glossary_full"
    default_message = "The glossary has reached its maximum number of entries."
