from typing import Annotated

from pydantic import Field

from app.schemas import ApiModel


class JoinRequest(ApiModel):
    code: Annotated[
        str,
        Field(min_length=1, max_length=64, description="Case, spaces and dashes are ignored."),
    ]


class LogoResponse(ApiModel):
    logo_version: str
