"""The base class and field types of every request and response body."""

import unicodedata
from datetime import date
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 60
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2199, 12, 31)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def reject_control_characters(value: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in "".join(value.split())):
        raise ValueError("must not contain control characters")
    return value


def normalize_email(value: str) -> str:
    # A mail header would decode an RFC 2047 encoded word into other addresses or line breaks.
    if "=?" in value:
        raise ValueError("must not contain an encoded word")
    return value.lower()


def validate_date_bounds(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return value


CalendarDate = Annotated[date, AfterValidator(validate_date_bounds)]
EmailAddress = Annotated[
    EmailStr, AfterValidator(normalize_email), StringConstraints(max_length=MAX_EMAIL_LENGTH)
]
Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH),
    BeforeValidator(collapse_whitespace),
    AfterValidator(reject_control_characters),
]
