"""The time limits of a healthcare sign-in.

Neither limit revokes the sign-in, because revocation withdraws the device's message key.
"""

from datetime import datetime, timedelta

from tolka.core.errors import ApiError, UnauthorizedError
from tolka.models.auth import SignIn
from tolka.models.user import User

# The app's `healthcare/signInTimer.ts` applies the same values offline.
MAX_SIGN_IN_DURATION = timedelta(hours=8)
IDLE_TIMEOUT = timedelta(minutes=15)


class IdleLockedError(ApiError):
    status_code = 423
    code = "idle_locked"
    default_message = "The healthcare sign-in had no activity for 15 minutes. Re-authenticate."


def get_next_deadline(sign_in: SignIn) -> datetime:
    return min(sign_in.created_at + MAX_SIGN_IN_DURATION, sign_in.active_at + IDLE_TIMEOUT)


def is_past_duration_limit(user: User, sign_in: SignIn, now: datetime) -> bool:
    return user.is_healthcare and sign_in.created_at + MAX_SIGN_IN_DURATION <= now


def enforce_limits(user: User, sign_in: SignIn, now: datetime, *, allow_idle: bool = False) -> None:
    if is_past_duration_limit(user, sign_in, now):
        raise UnauthorizedError("The healthcare sign-in reached its limit of 8 hours.")
    if user.is_healthcare and not allow_idle and sign_in.active_at + IDLE_TIMEOUT <= now:
        raise IdleLockedError
