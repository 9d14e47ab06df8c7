from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tolka.auth.service import Principal, authenticate_token
from tolka.context import Context
from tolka.core.errors import UnauthorizedError
from tolka.models.user import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_principal(context: Context, credentials: BearerCredentials) -> Principal:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(context, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def limit_sign_in_attempts(request: Request, context: Context) -> None:
    client_address = request.client.host if request.client else "unknown"
    limit = context.settings.auth.sign_in_rate_limit_per_address
    await context.rate_limiter.enforce_limit(limit, "sign-in requests", client_address)
