from fastapi import APIRouter

from dev.accounts import TEST_LOGINS, AccountOptions, CreatedAccount, create_signed_in_account
from dev.mail_sink import MailSink
from dev.purchases import FakePurchase, grant_product
from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.email_address import EmailAddress
from tolka.core.errors import NotFoundError


def create_dev_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mailbox/{email}")
    async def get_newest_code(email: EmailAddress) -> dict[str, str]:
        code = mail_sink.find_newest_code(email)
        if code is None:
            raise NotFoundError("The mail sink holds no code for email.")
        return {"code": code}

    @router.get("/logins")
    async def list_test_logins() -> list[AccountOptions]:
        return TEST_LOGINS

    @router.post("/accounts")
    async def create_account(context: Context, options: AccountOptions) -> CreatedAccount:
        """With the email of an existing account, signs it in on another device."""
        return await create_signed_in_account(context, options)

    @router.post("/purchases", status_code=204)
    async def grant_purchase(
        db_session: DbSession, context: Context, user: CurrentUser, purchase: FakePurchase
    ) -> None:
        await grant_product(db_session, context, user, purchase)

    return router
