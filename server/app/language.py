from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


def parse_accept_language(header: str) -> Language:
    """Return the language of the header's first tag, or English if it is unsupported."""
    primary_tag = header.split(",")[0].split(";")[0].split("-")[0].strip().lower()
    return Language.SPANISH if primary_tag == Language.SPANISH else Language.ENGLISH
