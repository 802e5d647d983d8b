from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from app.accounts.schemas import AccountResponse
from app.codes import normalize_code
from app.language import Language
from app.schemas import ApiModel, EmailAddress

CODE_LENGTH = 6


def parse_sign_in_code(value: str) -> str:
    code = normalize_code(value)
    if len(code) != CODE_LENGTH or not code.isdecimal():
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return code


class CodeRequest(ApiModel):
    """`language` is that of the sign-in email."""

    email: EmailAddress
    language: Language = Language.ENGLISH


class VerifyRequest(ApiModel):
    """`language`, when given, becomes the language of the account's decision emails."""

    email: EmailAddress
    code: Annotated[
        str,
        Field(max_length=32, description="Six digits. Spaces and dashes are ignored."),
        AfterValidator(parse_sign_in_code),
    ]
    language: Language | None = None


class SessionResponse(ApiModel):
    token: str
    expires_at: datetime
    account: AccountResponse
