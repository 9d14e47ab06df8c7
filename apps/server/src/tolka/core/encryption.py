"""Envelope encryption: a versioned master key wraps one AES-GCM data key per user."""

import hmac
import os
from base64 import b64decode
from collections.abc import Mapping
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import SecretStr

NONCE_SIZE = 12
VERSION_SIZE = 2


class ContentCipher:
    """Encrypts values bound to a `record_id`, so a ciphertext cannot be moved to another record."""

    def __init__(self, key: bytes) -> None:
        self._aead = AESGCM(key)
        self._index_key = hmac.digest(key, b"search-index", "sha256")

    def encrypt_bytes(self, plaintext: bytes, record_id: UUID | str) -> bytes:
        nonce = os.urandom(NONCE_SIZE)
        return nonce + self._aead.encrypt(nonce, plaintext, str(record_id).encode())

    def decrypt_bytes(self, ciphertext: bytes, record_id: UUID | str) -> bytes:
        nonce, payload = ciphertext[:NONCE_SIZE], ciphertext[NONCE_SIZE:]
        return self._aead.decrypt(nonce, payload, str(record_id).encode())

    def encrypt_text(self, text: str, record_id: UUID | str) -> bytes:
        return self.encrypt_bytes(text.encode(), record_id)

    def decrypt_text(self, ciphertext: bytes, record_id: UUID | str) -> str:
        return self.decrypt_bytes(ciphertext, record_id).decode()

    def compute_index_token(self, term: str) -> bytes:
        """Returns a keyed hash that supports equality search without revealing `term`."""
        return hmac.digest(self._index_key, term.encode(), "sha256")


class Keyring:
    def __init__(self, master_keys: Mapping[int, SecretStr]) -> None:
        self._master_ciphers = {
            version: ContentCipher(b64decode(key.get_secret_value(), validate=True))
            for version, key in master_keys.items()
        }
        self.current_version = max(master_keys)

    def generate_wrapped_key(self, owner_id: UUID) -> bytes:
        return self._wrap_key(AESGCM.generate_key(256), owner_id)

    def rewrap_key(self, wrapped_key: bytes, owner_id: UUID) -> bytes:
        return self._wrap_key(self._unwrap_key(wrapped_key, owner_id), owner_id)

    def get_cipher(self, wrapped_key: bytes, owner_id: UUID) -> ContentCipher:
        return ContentCipher(self._unwrap_key(wrapped_key, owner_id))

    def _wrap_key(self, data_key: bytes, owner_id: UUID) -> bytes:
        ciphertext = self._master_ciphers[self.current_version].encrypt_bytes(data_key, owner_id)
        return self.current_version.to_bytes(VERSION_SIZE) + ciphertext

    def _unwrap_key(self, wrapped_key: bytes, owner_id: UUID) -> bytes:
        version = int.from_bytes(wrapped_key[:VERSION_SIZE])
        return self._master_ciphers[version].decrypt_bytes(wrapped_key[VERSION_SIZE:], owner_id)


def compute_keyed_hash(secret_key: SecretStr, purpose: str, value: str) -> str:
    message = f"{purpose}:{value}".encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256").hex()
