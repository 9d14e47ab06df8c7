from uuid import UUID

from fastapi import APIRouter, Depends

from tolka.accounts import deletion, devices
from tolka.accounts.schemas import (
    Account,
    DeletionStatus,
    DeletionStatusRequest,
    DeviceList,
    ProfileUpdate,
)
from tolka.auth.dependencies import CurrentPrincipal, CurrentUser, limit_sign_in_attempts
from tolka.auth.tokens import verify_signature
from tolka.billing.schemas import SubscriptionView
from tolka.billing.subscriptions import get_subscription
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.organizations.errors import OwnerRequiredError

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(db_session: DbSession, context: Context, user: CurrentUser) -> Account:
    subscription = await get_subscription(db_session, context, user)
    return Account(
        **user.model_dump(),
        subscription=SubscriptionView.from_subscription(subscription) if subscription else None,
        uses_org_tokens=subscription is not None and subscription.user_id != user.id,
    )


@router.patch("/me")
async def update_profile(
    db_session: DbSession, context: Context, user: CurrentUser, body: ProfileUpdate
) -> Account:
    user.sqlmodel_update(body.model_dump(exclude_none=True, by_alias=False))
    db_session.add(user)
    return await get_account(db_session, context, user)


@router.delete("/me", status_code=204, responses=declare_errors(OwnerRequiredError))
async def delete_account(context: Context, user: CurrentUser) -> None:
    await deletion.delete_account(context, user)


@router.post("/auth/deletion-status", dependencies=[Depends(limit_sign_in_attempts)])
async def get_deletion_status(
    db_session: DbSession, context: Context, body: DeletionStatusRequest
) -> DeletionStatus:
    """Tells a device whose sign-in has ended whether to erase the account's data."""
    user_id = verify_signature(context, body.access_token, "access").sub
    return DeletionStatus(is_deleted=await deletion.is_account_deleted(db_session, user_id))


@router.get("/me/devices")
async def list_devices(
    db_session: DbSession, context: Context, principal: CurrentPrincipal
) -> DeviceList:
    return DeviceList(items=await devices.list_devices(db_session, context, principal))


@router.delete("/me/devices/{device_id}", status_code=204, responses=declare_errors(NotFoundError))
async def revoke_device(
    db_session: DbSession, context: Context, user: CurrentUser, device_id: UUID
) -> None:
    await devices.revoke_device(db_session, context, user, device_id)
