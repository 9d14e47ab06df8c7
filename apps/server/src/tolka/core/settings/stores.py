from pydantic import BaseModel, Field, FilePath

from tolka.core.settings.identity import GOOGLE_CERTIFICATES_URL


class AppStoreSettings(BaseModel):
    bundle_id: str
    app_apple_id: int
    # DER files from apple.com/certificateauthority.
    root_certificate_paths: list[FilePath] = Field(min_length=1)
    checks_revocation_online: bool = True
    # Sandbox purchases, which TestFlight and App Review make, cost nothing.
    accepts_test_purchases: bool = False


class PlayStoreSettings(BaseModel):
    package_name: str
    # The JSON key of a service account with access to the Play Developer API.
    service_account_path: FilePath
    # The service account in whose name Pub/Sub pushes notifications.
    notification_sender_email: str
    # Purchases by licence testers cost nothing.
    accepts_test_purchases: bool = False
    api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"
    certificates_url: str = GOOGLE_CERTIFICATES_URL
