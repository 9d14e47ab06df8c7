from datetime import MAXYEAR, MINYEAR, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

LanguageTag = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z]{2,8}(-[A-Za-z0-9]{1,8})*$", max_length=35)
]
# A single line without control characters, which is safe in a column and in a mail header.
DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=80, pattern=r"^[^\x00-\x1f\x7f]*$"
    ),
]


def check_year(value: datetime) -> datetime:
    """The first and the last year can overflow when they are converted to UTC."""
    if not MINYEAR < value.year < MAXYEAR:
        raise ValueError(f"the year must be between {MINYEAR} and {MAXYEAR}, exclusive")
    return value


Timestamp = Annotated[AwareDatetime, AfterValidator(check_year)]


class ApiModel(BaseModel):
    """Base of every HTTP body and socket payload: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorBody(ApiModel):
    code: str
    message: str
