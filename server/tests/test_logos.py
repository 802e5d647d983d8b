import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from app.errors import ApiError, ErrorCode
from app.organizations.logos import MAX_LOGO_BYTES, convert_to_png
from tests.builders import build_image
from tests.helpers import assert_error

INVALID_IMAGES = {
    "empty": b"",
    "SVG": b"<svg></svg>",
    "GIF": build_image("GIF"),
    "truncated PNG": build_image()[:45],
    "too many pixels": build_image(size=(5000, 5000), mode="1"),
}


def download_logo(user):
    response = user.get("/org/logo")
    assert response.headers["Content-Type"] == "image/png"
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "P"), ("JPEG", "RGB"), ("JPEG", "CMYK")]
)
def test_member_downloads_the_uploaded_logo(member, reviewer, image_format, mode):
    version = reviewer.upload_logo(build_image(image_format, mode=mode)).json()["logoVersion"]

    assert member.get("/me").json()["logoVersion"] == version
    assert download_logo(member).size == (40, 20)


def test_large_image_is_scaled_down(reviewer):
    reviewer.upload_logo(build_image(size=(2048, 1024)))

    assert download_logo(reviewer).size == (512, 256)


def test_exif_orientation_is_applied_and_metadata_removed(reviewer):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    reviewer.upload_logo(build_image("JPEG", exif=exif))

    logo = download_logo(reviewer)

    assert (logo.size, dict(logo.getexif())) == ((20, 40), {})


@pytest.mark.parametrize("content", INVALID_IMAGES.values(), ids=INVALID_IMAGES.keys())
def test_invalid_image_keeps_the_current_logo(reviewer, content):
    reviewer.upload_logo(build_image(size=(8, 8)))

    assert_error(reviewer.upload_logo(content), 422, "invalid_image")
    assert download_logo(reviewer).size == (8, 8)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_corrupted_image_is_converted_or_refused(image_format):
    generator = random.Random(1)
    outcomes = set()
    for _ in range(200):
        content = bytearray(build_image(image_format))
        content[generator.randrange(len(content))] = generator.randrange(256)
        try:
            outcomes.add(convert_to_png(bytes(content))[1:4])
        except ApiError as error:
            outcomes.add(error.code)

    assert outcomes == {b"PNG", ErrorCode.INVALID_IMAGE}


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413), (200_000, 413)])
def test_file_size_is_limited_to_one_megabyte(reviewer, extra_bytes, expected_status):
    content = build_image().ljust(MAX_LOGO_BYTES + extra_bytes, b"\0")

    assert reviewer.upload_logo(content).status_code == expected_status


def test_upload_replaces_the_file_under_a_generated_name(reviewer, context):
    reviewer.upload_logo(build_image())

    version = reviewer.upload_logo(build_image(), filename="../logo.png").json()["logoVersion"]

    assert [path.name for path in context.upload_directory.iterdir()] == [f"logo-{version}.png"]


def test_deletion_removes_the_logo_and_its_file(reviewer, context):
    reviewer.upload_logo(build_image())

    reviewer.delete("/org/logo")

    assert_error(reviewer.get("/org/logo"), 404, "logo_not_found")
    assert list(context.upload_directory.iterdir()) == []


def test_download_requires_a_membership(builder):
    assert_error(builder.create_user().get("/org/logo"), 403, "membership_required")
