"""Tokens of invitation and reset links: a row id and its signature, so no token is stored."""

import hmac
import re
from uuid import UUID

from crewline.settings import get_settings

TOKEN_PATTERN = re.compile("[0-9a-f]{64}")
SIGNATURE_SIZE_BYTES = 16


def encode_link_token(row_id: UUID) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    signature = hmac.digest(key, b"link:" + row_id.bytes, "sha256")
    return row_id.hex + signature[:SIGNATURE_SIZE_BYTES].hex()


def decode_link_token(token: str) -> UUID | None:
    """Return None for a malformed `token` or a wrong signature."""
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    row_id = UUID(token[:32])
    return row_id if hmac.compare_digest(token, encode_link_token(row_id)) else None
