"""Logo files. Each upload gets a new file name, so a reader never sees a partial write."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool
from PIL import Image, ImageOps

from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.organizations.models import Organization

MAX_LOGO_BYTES = 1024 * 1024
MAX_SOURCE_PIXELS = 4096 * 4096
STORED_SIZE = (512, 512)


def convert_to_png(content: bytes) -> bytes:
    """Re-encode an upload, which validates it and drops metadata such as a photo's location."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(content), formats=["PNG", "JPEG"]) as source:
            if source.width * source.height > MAX_SOURCE_PIXELS:
                raise ApiError(ErrorCode.INVALID_IMAGE)
            image = ImageOps.exif_transpose(source).convert("RGBA")
        image.thumbnail(STORED_SIZE)
        image.info.clear()
        image.save(output, "PNG")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        raise ApiError(ErrorCode.INVALID_IMAGE) from None
    return output.getvalue()


def get_logo_path(context: AppContext, version: str) -> Path:
    return context.upload_directory / f"logo-{version}.png"


def get_logo_version(context: AppContext, organization_id: UUID) -> str | None:
    with context.session_factory() as session:
        return session.get_one(Organization, organization_id).logo_version


def set_logo_version(context: AppContext, organization_id: UUID, version: str | None) -> None:
    """Point the organization at `version`, then delete the file that it replaces."""
    with context.session_factory.begin() as session:
        organization = session.get_one(Organization, organization_id, with_for_update=True)
        previous_version, organization.logo_version = organization.logo_version, version
    if previous_version is not None:
        get_logo_path(context, previous_version).unlink(missing_ok=True)


async def store_logo(context: AppContext, organization_id: UUID, content: bytes) -> str:
    if len(content) > MAX_LOGO_BYTES:
        raise ApiError(ErrorCode.BODY_TOO_LARGE, detail=f"file: exceeds {MAX_LOGO_BYTES} bytes")
    png = await run_in_threadpool(convert_to_png, content)
    version = uuid4().hex
    await aiofiles.os.makedirs(context.upload_directory, exist_ok=True)
    async with aiofiles.open(get_logo_path(context, version), "wb") as file:
        await file.write(png)
    await run_in_threadpool(set_logo_version, context, organization_id, version)
    return version


async def read_logo(context: AppContext, organization_id: UUID) -> bytes:
    version = await run_in_threadpool(get_logo_version, context, organization_id)
    if version is not None:
        # A concurrent upload can delete the file after its version was read.
        with suppress(FileNotFoundError):
            async with aiofiles.open(get_logo_path(context, version), "rb") as file:
                return await file.read()
    raise ApiError(ErrorCode.LOGO_NOT_FOUND)
