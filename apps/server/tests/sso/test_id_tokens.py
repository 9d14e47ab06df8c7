import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from tolka.integrations import oidc

REGISTRATION = oidc.OidcRegistration("https://login.test", "tolka", "s" * 32, "https://api.test/cb")


@pytest.fixture(scope="module")
def private_key():
    return rsa.generate_private_key(65537, 2048)


@pytest.fixture
def validate_token(private_key):
    """The key set has no `alg`, like that of Microsoft Entra ID."""
    public_key = RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True) | {"kid": "current"}
    claims = {
        "iss": REGISTRATION.issuer,
        "aud": REGISTRATION.client_id,
        "sub": "1",
        "email": "Ana@Clinic.test",
        "nonce": "nonce",
        "iat": int(time.time()),
        "exp": int(time.time()) + 300,
    }

    def sign_and_validate(key, algorithm, key_id="current"):
        token = jwt.encode(claims, jwt.Key.load(key, algorithm), algorithm, headers={"kid": key_id})
        return oidc.validate_id_token(token, oidc.KeySet(keys=[public_key]), REGISTRATION, "nonce")

    return sign_and_validate


def test_rsa_token_is_accepted(validate_token, private_key):
    assert validate_token(private_key, "RS256").email == "ana@clinic.test"


def test_unknown_key_id_is_refused(validate_token, private_key):
    with pytest.raises(oidc.InvalidIdTokenError):
        validate_token(private_key, "RS256", "retired")


def test_token_signed_with_the_client_secret_is_refused(validate_token):
    with pytest.raises(oidc.InvalidIdTokenError):
        validate_token(REGISTRATION.client_secret, "HS256")
