"""What the installed engines can do in each language, for one caller."""

from tolka.engines.languages import LANGUAGES
from tolka.engines.translation.translator import TranslationOptions
from tolka.models.user import User
from tolka.providers import Providers
from tolka.translation.schemas import LanguageView


def list_served_languages(providers: Providers, user: User) -> list[LanguageView]:
    installed = providers.translator.get_router()
    allowed = providers.translator.get_router(TranslationOptions(approved_only=user.is_healthcare))
    speech_in_languages = providers.recognition.get_languages(approved_only=user.is_healthcare)
    return [
        LanguageView(
            code=code,
            name=language.name,
            native_name=language.native_name,
            direction=language.direction,
            experimental=language.is_experimental,
            text_source=code in allowed.source_languages,
            text_target=code in allowed.target_languages,
            speech_in=code in speech_in_languages,
            speech_out=code in providers.synthesizer.languages,
            camera=code in providers.ocr.languages and code in allowed.source_languages,
            awaiting_approval=code in installed.languages and code not in allowed.languages,
        )
        for code, language in LANGUAGES.items()
        if code in installed.languages or code in speech_in_languages
    ]
