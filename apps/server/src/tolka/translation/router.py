from uuid import UUID

from fastapi import APIRouter

from tolka.auth.dependencies import CurrentUser
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.translation import glossary
from tolka.translation.capabilities import list_served_languages
from tolka.translation.errors import (
    DuplicateTermError,
    EmptyTextError,
    EngineNotApprovedError,
    GlossaryFullError,
    PairUnavailableError,
    SameLanguageError,
    TranslationFailedError,
    UncertainLanguageError,
)
from tolka.translation.schemas import (
    BackTranslationRequest,
    BackTranslationView,
    GlossaryEntryInput,
    GlossaryEntryView,
    GlossaryView,
    LanguageList,
    TranslationRequest,
    TranslationView,
    UncertainLanguageBody,
)
from tolka.translation.service import enforce_translation_limit
from tolka.translation.text import back_translate_segment, translate_text

router = APIRouter(tags=["translation"])

ENGINE_ERRORS = (PairUnavailableError, EngineNotApprovedError, TranslationFailedError)


@router.get("/languages")
async def list_languages(context: Context, user: CurrentUser) -> LanguageList:
    return LanguageList(items=list_served_languages(context.providers, user))


@router.post(
    "/translations",
    responses={
        **declare_errors(
            EmptyTextError,
            SameLanguageError,
            InsufficientTokensError,
            PlanRequiredError,
            *ENGINE_ERRORS,
        ),
        UncertainLanguageError.status_code: {
            "model": UncertainLanguageBody,
            "description": UncertainLanguageError.code,
        },
    },
)
async def create_translation(
    context: Context, user: CurrentUser, body: TranslationRequest
) -> TranslationView:
    await enforce_translation_limit(context, user)
    return await translate_text(context, user, body)


@router.post("/translations/back", responses=declare_errors(NotFoundError, *ENGINE_ERRORS))
async def create_back_translation(
    context: Context, user: CurrentUser, body: BackTranslationRequest
) -> BackTranslationView:
    await enforce_translation_limit(context, user)
    return await back_translate_segment(context, user, body)


@router.get("/glossary")
async def get_glossary(db_session: DbSession, context: Context, user: CurrentUser) -> GlossaryView:
    return GlossaryView(items=await glossary.list_entries(db_session, context, user))


@router.post(
    "/glossary", status_code=201, responses=declare_errors(DuplicateTermError, GlossaryFullError)
)
async def create_glossary_entry(
    db_session: DbSession, context: Context, user: CurrentUser, body: GlossaryEntryInput
) -> GlossaryEntryView:
    return await glossary.save_entry(db_session, context, user, body)


@router.put("/glossary/{entry_id}", responses=declare_errors(NotFoundError, DuplicateTermError))
async def update_glossary_entry(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    entry_id: UUID,
    body: GlossaryEntryInput,
) -> GlossaryEntryView:
    return await glossary.save_entry(db_session, context, user, body, entry_id)


@router.delete("/glossary/{entry_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_glossary_entry(
    db_session: DbSession, context: Context, user: CurrentUser, entry_id: UUID
) -> None:
    await glossary.delete_entry(db_session, context, user, entry_id)
