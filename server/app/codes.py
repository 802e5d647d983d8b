"""Random codes that people read and type: sign-in codes and join codes."""

import secrets
import unicodedata


def generate_code(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def normalize_code(code: str) -> str:
    """Upper-case `code` and drop separators, including the dashes that keyboards substitute."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", code))).upper()
