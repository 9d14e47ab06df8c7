from pydantic import BaseModel, Field, SecretStr

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"


class GoogleSignInSettings(BaseModel):
    # The accepted audiences. Android's tokens carry the web client ID.
    client_ids: list[str] = Field(min_length=1)
    certificates_url: str = GOOGLE_CERTIFICATES_URL


class AppleSignInSettings(BaseModel):
    # The app's bundle ID.
    client_id: str
    team_id: str
    key_id: str
    # The contents of the .p8 file.
    private_key: SecretStr
    base_url: str = "https://appleid.apple.com"
