"""Configuration from the environment. A nested field is set as `GROUP__FIELD`."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from tolka.core.settings.analytics import AnalyticsSettings
from tolka.core.settings.assistant import AssistantSettings
from tolka.core.settings.auth import AuthSettings
from tolka.core.settings.billing import BillingSettings
from tolka.core.settings.calls import CallSettings
from tolka.core.settings.identity import AppleSignInSettings, GoogleSignInSettings
from tolka.core.settings.mail import MailSettings
from tolka.core.settings.speech import SpeechSettings
from tolka.core.settings.sso import SsoSettings
from tolka.core.settings.storage import StorageSettings
from tolka.core.settings.stores import AppStoreSettings, PlayStoreSettings
from tolka.core.settings.translation import TranslationSettings

DEFAULT_MODELS_DIRECTORY = Path("models")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_nested_delimiter="__", extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    # Separates deployments that share one Redis database.
    redis_prefix: str = "tolka"
    # The address at which clients reach this API, such as https://api.example.org.
    public_url: str
    allowed_origins: list[str] = []
    # Signs tokens, and keys the hashes of sign-in codes and email addresses.
    secret_key: SecretStr = Field(min_length=32)
    # Base64-encoded 32-byte keys by version. The highest version wraps new data keys.
    master_keys: dict[int, SecretStr] = Field(min_length=1)
    # Filled by `tolka models fetch`, and read when a process starts.
    models_directory: Path = DEFAULT_MODELS_DIRECTORY
    # The bearer token of /metrics, which is closed while this is unset.
    metrics_token: SecretStr | None = None

    analytics: AnalyticsSettings = AnalyticsSettings()
    app_store: AppStoreSettings | None = None
    apple_sign_in: AppleSignInSettings | None = None
    assistant: AssistantSettings = AssistantSettings()
    auth: AuthSettings = AuthSettings()
    billing: BillingSettings = BillingSettings()
    calls: CallSettings = CallSettings()
    google_sign_in: GoogleSignInSettings | None = None
    mail: MailSettings
    play_store: PlayStoreSettings | None = None
    speech: SpeechSettings = SpeechSettings()
    sso: SsoSettings = SsoSettings()
    storage: StorageSettings
    translation: TranslationSettings = TranslationSettings()
