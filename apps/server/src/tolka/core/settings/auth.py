from datetime import timedelta

from pydantic import BaseModel


class AuthSettings(BaseModel):
    code_lifetime: timedelta = timedelta(minutes=10)
    max_code_attempts: int = 5
    access_token_lifetime: timedelta = timedelta(minutes=15)
    refresh_token_lifetime: timedelta = timedelta(days=60)
    # How often an open socket verifies that its sign-in is still valid.
    socket_check_interval: timedelta = timedelta(seconds=30)
    code_rate_limit_per_email: str = "5/15 minutes"
    sign_in_rate_limit_per_address: str = "120/15 minutes"
