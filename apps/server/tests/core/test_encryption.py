import os
from base64 import b64encode
from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag
from pydantic import SecretStr

from tolka.core.encryption import ContentCipher, Keyring


def generate_master_key():
    return SecretStr(b64encode(os.urandom(32)).decode())


def test_ciphertext_does_not_decrypt_for_another_record():
    cipher = ContentCipher(os.urandom(32))

    with pytest.raises(InvalidTag):
        cipher.decrypt_text(cipher.encrypt_text("chest pain", "first"), "second")


def test_wrapped_key_does_not_unwrap_for_another_owner():
    keyring = Keyring({1: generate_master_key()})

    with pytest.raises(InvalidTag):
        keyring.get_cipher(keyring.generate_wrapped_key(uuid4()), uuid4())


def test_rewrapped_key_decrypts_old_content_without_the_old_master_key():
    old_key, new_key, owner_id = generate_master_key(), generate_master_key(), uuid4()
    wrapped_key = Keyring({1: old_key}).generate_wrapped_key(owner_id)
    ciphertext = Keyring({1: old_key}).get_cipher(wrapped_key, owner_id).encrypt_text("hola", "id")

    rewrapped_key = Keyring({1: old_key, 2: new_key}).rewrap_key(wrapped_key, owner_id)

    cipher = Keyring({2: new_key}).get_cipher(rewrapped_key, owner_id)
    assert cipher.decrypt_text(ciphertext, "id") == "hola"
