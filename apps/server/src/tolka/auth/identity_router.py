from fastapi import APIRouter, Depends

from tolka.auth import apple, google
from tolka.auth.dependencies import limit_sign_in_attempts
from tolka.auth.identities import UnverifiedEmailError, issue_nonce
from tolka.auth.schemas import TokenPair
from tolka.auth.sso_policy import SsoRequiredError
from tolka.context import Context
from tolka.core.errors import declare_errors
from tolka.core.schemas import ApiModel

router = APIRouter(prefix="/auth", tags=["auth"])


class SignInProviders(ApiModel):
    apple: bool
    google: bool


class Nonce(ApiModel):
    nonce: str


@router.get("/providers")
async def get_sign_in_providers(context: Context) -> SignInProviders:
    return SignInProviders(
        apple=context.providers.apple_identity is not None,
        google=context.providers.google_identity is not None,
    )


@router.post("/nonce", dependencies=[Depends(limit_sign_in_attempts)])
async def create_nonce(context: Context) -> Nonce:
    return Nonce(nonce=await issue_nonce(context))


@router.post(
    "/google",
    dependencies=[Depends(limit_sign_in_attempts)],
    responses=declare_errors(UnverifiedEmailError, SsoRequiredError),
)
async def sign_in_with_google(context: Context, body: google.GoogleSignInRequest) -> TokenPair:
    return await google.sign_in_with_google(context, body)


@router.post(
    "/apple",
    dependencies=[Depends(limit_sign_in_attempts)],
    responses=declare_errors(UnverifiedEmailError, SsoRequiredError),
)
async def sign_in_with_apple(context: Context, body: apple.AppleSignInRequest) -> TokenPair:
    return await apple.sign_in_with_apple(context, body)
