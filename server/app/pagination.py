"""Keyset pagination. A cursor encodes the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from app.errors import ApiError, ErrorCode
from app.schemas import ApiModel

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


class PageQuery(ApiModel):
    cursor: Annotated[
        str | None, Field(max_length=200, description="`nextCursor` of the previous page.")
    ] = None
    limit: Annotated[int, Field(ge=1, le=100)] = 25


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise ApiError(ErrorCode.INVALID_REQUEST, detail="cursor: malformed value") from None


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], object]
) -> tuple[Sequence[RowT], str | None]:
    """Split the result of a query for `limit + 1` rows into a page and its next cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
