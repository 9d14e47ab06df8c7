from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, WithJsonSchema


def normalize_email_address(value: str) -> str:
    # test_environment accepts the reserved `.test` domain and skips the DNS lookup.
    return validate_email(value.strip(), test_environment=True).normalized.lower()


EmailAddress = Annotated[
    str,
    AfterValidator(normalize_email_address),
    WithJsonSchema({"type": "string", "maxLength": 320}),
]
