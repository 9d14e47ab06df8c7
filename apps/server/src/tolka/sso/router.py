from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import PlainTextResponse, RedirectResponse

from tolka.auth.dependencies import limit_sign_in_attempts
from tolka.auth.schemas import TokenPair
from tolka.auth.sso_policy import find_connection
from tolka.context import Context, DbSession
from tolka.core.errors import declare_errors
from tolka.organizations.errors import InOrganizationError
from tolka.sso import errors, flow, sign_in
from tolka.sso.connections import CALLBACK_PATH
from tolka.sso.schemas import SsoAuthorization, SsoRequest, SsoTicketRedemption

router = APIRouter(tags=["auth"], dependencies=[Depends(limit_sign_in_attempts)])

EXPIRED_PAGE_TEXT = "This sign-in has expired. Go back to Tolka and try again."


@router.post("/auth/sso", responses=declare_errors(errors.SsoNotAvailableError))
async def start_sso(db_session: DbSession, context: Context, body: SsoRequest) -> SsoAuthorization:
    """The reply depends on the domain alone, so it reveals nothing about an account."""
    match = await find_connection(db_session, context, body.email)
    if match is None or match[0].tested_at is None:
        raise errors.SsoNotAvailableError
    return await flow.start_attempt(
        db_session,
        context,
        *match,
        body.redirect_uri,
        email=body.email,
        app_challenge=body.code_challenge,
    )


# Only the identity provider's redirect calls it.
@router.get(CALLBACK_PATH, include_in_schema=False)
async def finish_sso(
    context: Context, state: str = "", code: Annotated[str | None, Query(max_length=8_000)] = None
) -> Response:
    try:
        redirect_url = await flow.finish_attempt(context, state, code)
    except errors.SsoExpiredError as error:
        return PlainTextResponse(EXPIRED_PAGE_TEXT, error.status_code)
    return RedirectResponse(redirect_url, 303, {"Cache-Control": "no-store"})


@router.post(
    "/auth/sso/redeem",
    responses=declare_errors(
        errors.SsoExpiredError,
        errors.SsoWrongDomainError,
        errors.SsoNotInvitedError,
        errors.SsoIdentityMismatchError,
        errors.SsoStaleAuthenticationError,
        InOrganizationError,
    ),
)
async def redeem_sso_ticket(
    db_session: DbSession, context: Context, body: SsoTicketRedemption
) -> TokenPair:
    return await sign_in.redeem_ticket(db_session, context, body)
