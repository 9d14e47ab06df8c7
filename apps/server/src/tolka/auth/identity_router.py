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


class AppleWebClient(ApiModel):
    client_id: str
    redirect_uri: str


class SignInProviders(ApiModel):
    apple: bool
    # Set if a client without Apple's native dialog can sign in through Apple's web page.
    apple_web_client: AppleWebClient | None = None
    google: bool


class Nonce(ApiModel):
    nonce: str


@router.get("/providers")
async def get_sign_in_providers(context: Context) -> SignInProviders:
    apple_identity = context.providers.apple_identity
    web_client = apple_identity.web_client if apple_identity else None
    return SignInProviders(
        apple=apple_identity is not None,
        apple_web_client=AppleWebClient(**web_client.model_dump()) if web_client else None,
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
