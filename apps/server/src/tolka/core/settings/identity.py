from pydantic import BaseModel, Field, SecretStr

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"


class GoogleSignInSettings(BaseModel):
    # The accepted audiences.
    client_ids: list[str] = Field(min_length=1)
    certificates_url: str = GOOGLE_CERTIFICATES_URL


class AppleWebClientSettings(BaseModel):
    # A Services ID whose primary App ID is the app's.
    client_id: str
    # One of the Services ID's return URLs.
    redirect_uri: str = Field(pattern="^https://")


class AppleSignInSettings(BaseModel):
    # The app's bundle ID.
    client_id: str
    team_id: str
    key_id: str
    # The contents of the .p8 file.
    private_key: SecretStr
    # For the web flow, which Android uses.
    web_client: AppleWebClientSettings | None = None
    base_url: str = "https://appleid.apple.com"
