from tolka.context import AppContext
from tolka.translation.errors import PairUnavailableError


def require_served_language(context: AppContext, language: str) -> None:
    if language not in context.providers.translator.get_router().languages:
        raise PairUnavailableError("No installed engine translates the given language.")
