from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints

from tolka.core.email_address import EmailAddress, normalize_email_address
from tolka.core.schemas import ApiModel, DisplayName, LanguageTag

DISCOVERY_PATH = "/.well-known/openid-configuration"


def normalize_issuer(value: str) -> str:
    """Also accepts the URL of the discovery document, which providers often show instead."""
    url = HttpUrl(value.strip())
    if url.username or url.password or url.query or url.fragment:
        raise ValueError("issuer has credentials, a query or a fragment.")
    return str(url).removesuffix(DISCOVERY_PATH)


def normalize_domain(value: str) -> str:
    """Gives the form that the domain has in a normalized address."""
    domain = value.strip().removeprefix("@").removesuffix(".")
    return normalize_email_address(f"postmaster@{domain}").rpartition("@")[2]


Credential = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[ -~]+$", max_length=1_000)
]
RedirectUri = Annotated[str, Field(max_length=500)]


class SsoConfiguration(ApiModel):
    issuer: Annotated[str, Field(max_length=500), AfterValidator(normalize_issuer)]
    client_id: Credential
    # None keeps the stored secret.
    client_secret: Credential | None = None


class SsoDomainRequest(ApiModel):
    name: Annotated[str, Field(max_length=230), AfterValidator(normalize_domain)]


class SsoDomainView(ApiModel):
    id: UUID
    name: str
    record_name: str
    record_value: str
    is_verified: bool


class SsoConnectionView(ApiModel):
    issuer: str
    client_id: str
    tested_at: datetime | None
    is_required: bool
    domains: list[SsoDomainView]


class SsoSetup(ApiModel):
    # The redirect URI to register with the identity provider.
    callback_url: str
    connection: SsoConnectionView | None


class SsoTestRequest(ApiModel):
    redirect_uri: RedirectUri


class SsoRequest(ApiModel):
    email: EmailAddress
    # The S256 challenge of RFC 7636.
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    redirect_uri: RedirectUri


class SsoAuthorization(ApiModel):
    authorization_url: str
    organization_name: str
    is_required: bool
    # An invited address that signs in becomes a healthcare account, which cannot be undone.
    is_healthcare: bool


class SsoTicketRedemption(ApiModel):
    ticket: str = Field(pattern=r"^[A-Za-z0-9_-]{1,100}$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    device_name: DisplayName | None = None
    # The device's language, which becomes the language of a new account.
    language: LanguageTag = "en"
