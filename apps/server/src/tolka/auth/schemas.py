from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tolka.core.email_address import EmailAddress
from tolka.core.schemas import ApiModel, DisplayName, LanguageTag


def remove_separators(code: str) -> str:
    return "".join(character for character in code if character.isalnum())


EnteredCode = Annotated[str, Field(max_length=32), AfterValidator(remove_separators)]


class CodeRequest(ApiModel):
    email: EmailAddress
    # The language of the mail.
    language: LanguageTag = "en"


class CodeVerification(ApiModel):
    email: EmailAddress
    code: EnteredCode
    device_name: DisplayName | None = None
    # The device's language, which becomes the language of a new account.
    language: LanguageTag = "en"


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=2_000)


class TokenPair(ApiModel):
    user_id: UUID
    access_token: str
    refresh_token: str
