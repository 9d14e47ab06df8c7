from fastapi import APIRouter, Depends

from tolka.auth import codes, service
from tolka.auth.dependencies import CurrentPrincipal, limit_sign_in_attempts
from tolka.auth.refusals import audit_refusal
from tolka.auth.schemas import CodeRequest, CodeVerification, RefreshRequest, TokenPair
from tolka.auth.sso_policy import SsoRequiredError
from tolka.context import Context, DbSession
from tolka.core.errors import declare_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code/request", status_code=204, dependencies=[Depends(limit_sign_in_attempts)])
async def request_code(context: Context, body: CodeRequest) -> None:
    await codes.send_code(context, body.email, body.language)


@router.post(
    "/code/verify",
    dependencies=[Depends(limit_sign_in_attempts)],
    responses=declare_errors(codes.WrongCodeError, codes.ExpiredCodeError, SsoRequiredError),
)
async def verify_code(db_session: DbSession, context: Context, body: CodeVerification) -> TokenPair:
    async with audit_refusal(context, body.email):
        await codes.consume_code(context, body.email, body.code)
        user = await service.get_or_create_user(db_session, context, body.email, body.language)
        return await service.start_sign_in(db_session, context, user, body.device_name)


@router.post("/refresh")
async def refresh_tokens(context: Context, body: RefreshRequest) -> TokenPair:
    return await service.rotate_tokens(context, body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(db_session: DbSession, context: Context, principal: CurrentPrincipal) -> None:
    service.revoke_sign_in(db_session, context, principal.sign_in)
