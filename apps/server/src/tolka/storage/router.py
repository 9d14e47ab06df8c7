from fastapi import APIRouter

from tolka.auth.dependencies import CurrentUser
from tolka.billing.subscriptions import get_subscription
from tolka.context import Context, DbSession
from tolka.core.schemas import ApiModel
from tolka.storage.service import MEGABYTE, get_used_bytes

router = APIRouter(prefix="/storage", tags=["storage"])


class StorageUsage(ApiModel):
    used_bytes: int
    quota_bytes: int


@router.get("")
async def get_storage_usage(
    db_session: DbSession, context: Context, user: CurrentUser
) -> StorageUsage:
    subscription = await get_subscription(db_session, context, user)
    return StorageUsage(
        used_bytes=await get_used_bytes(db_session, context, user),
        quota_bytes=subscription.storage_quota_mb * MEGABYTE if subscription else 0,
    )
