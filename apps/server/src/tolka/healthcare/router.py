from datetime import timedelta

from fastapi import APIRouter, Depends

from tolka.auth.dependencies import CurrentPrincipal, CurrentUser, limit_sign_in_attempts
from tolka.auth.schemas import RefreshRequest
from tolka.auth.service import record_activity
from tolka.context import Context, DbSession
from tolka.core.errors import ForbiddenError, declare_errors
from tolka.healthcare import unlock
from tolka.healthcare.device_accesses import record_device_accesses
from tolka.healthcare.schemas import (
    ActivityReport,
    DeviceAccessReport,
    UnlockKeyView,
    UnlockRequest,
)

router = APIRouter(prefix="/healthcare", tags=["healthcare"])

UNLOCK_KEY_RATE_LIMIT = "20/day"


@router.post("/activity", status_code=204)
async def report_activity(
    context: Context, principal: CurrentPrincipal, body: ActivityReport
) -> None:
    """The only request that restarts the idle timeout, so that polling cannot."""
    await record_activity(context, principal, timedelta(seconds=body.idle_seconds))


@router.post("/unlock-key")
async def create_unlock_key(
    db_session: DbSession, context: Context, user: CurrentUser
) -> UnlockKeyView:
    await context.rate_limiter.enforce_limit(UNLOCK_KEY_RATE_LIMIT, "unlock keys", user.id)
    return UnlockKeyView(unlock_key=unlock.issue_unlock_key(db_session, context, user))


@router.post(
    "/unlock",
    status_code=204,
    dependencies=[Depends(limit_sign_in_attempts)],
    responses=declare_errors(unlock.WrongUnlockKeyError),
)
async def unlock_sign_in(context: Context, body: UnlockRequest) -> None:
    """Takes the refresh token, because the access token has expired by the time of a lock."""
    await unlock.unlock_with_key(context, body.refresh_token, body.unlock_key)


@router.post("/replace-sign-in", status_code=204, responses=declare_errors(ForbiddenError))
async def replace_sign_in(
    db_session: DbSession, context: Context, principal: CurrentPrincipal, body: RefreshRequest
) -> None:
    """Ends the phone's locked sign-in after it has signed in again."""
    await unlock.replace_sign_in(db_session, context, principal, body.refresh_token)


@router.post("/device-accesses", status_code=204)
async def report_device_accesses(
    db_session: DbSession, context: Context, principal: CurrentPrincipal, body: DeviceAccessReport
) -> None:
    if principal.is_audited:
        await record_device_accesses(db_session, context, principal.user, body.items)
