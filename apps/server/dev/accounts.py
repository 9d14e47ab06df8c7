"""Test logins, and disposable accounts for tests and benchmarks."""

from datetime import timedelta
from itertools import combinations
from uuid import UUID, uuid4

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.service import get_or_create_user, start_sign_in
from tolka.billing.ledger import change_balance
from tolka.billing.subscriptions import start_trial
from tolka.contacts.service import link_users
from tolka.context import AppContext
from tolka.core.email_address import EmailAddress
from tolka.core.schemas import ApiModel
from tolka.models.billing import BalanceType, LedgerReason, Plan, Subscription, SubscriptionStatus
from tolka.models.user import AccountType, User


class AccountOptions(ApiModel):
    email: EmailAddress = Field(default_factory=lambda: f"user-{uuid4().hex[:12]}@tolka.test")
    plan: Plan | None = Plan.PRO
    account_type: AccountType = AccountType.STANDARD
    # Defaults to the plan's grant.
    token_balance: int | None = None
    # Ends the plan now, also that of an existing account.
    is_plan_expired: bool = False
    display_name: str | None = None
    language: str = "en"


class CreatedAccount(ApiModel):
    id: UUID
    email: str
    access_token: str
    refresh_token: str


TEST_LOGINS = [
    AccountOptions(email="trial@tolka.test", display_name="Trial user", plan=Plan.TRIAL),
    AccountOptions(email="personal@tolka.test", display_name="Personal user", plan=Plan.PERSONAL),
    AccountOptions(email="pro@tolka.test", display_name="Pro user", plan=Plan.PRO),
    AccountOptions(
        email="enterprise@tolka.test", display_name="Enterprise admin", plan=Plan.ENTERPRISE
    ),
    AccountOptions(
        email="clinician@tolka.test", display_name="Clinician", account_type=AccountType.HEALTHCARE
    ),
]


async def create_user(
    db_session: AsyncSession, context: AppContext, options: AccountOptions
) -> User:
    """An address that already has a subscription keeps its data."""
    user = await get_or_create_user(db_session, context, options.email, options.language)
    if await db_session.get(Subscription, user.id) is not None:
        return user
    user.account_type = options.account_type
    user.display_name = options.display_name or user.display_name
    if options.plan is not None:
        await grant_plan(db_session, context, user, options.plan, options.token_balance)
    return user


async def grant_plan(
    db_session: AsyncSession, context: AppContext, user: User, plan: Plan, token_balance: int | None
) -> None:
    now = context.get_time()
    if plan == Plan.TRIAL:
        subscription = await start_trial(db_session, context, user, Plan.PRO)
        balance_type, default_balance = BalanceType.TRIAL, subscription.total_tokens
    else:
        product = next(
            product for product in context.settings.billing.plans if Plan(product.plan) == plan
        )
        subscription = Subscription(
            user_id=user.id,
            plan=plan,
            status=SubscriptionStatus.ACTIVE,
            period_end=now + timedelta(days=30),
            monthly_tokens=product.monthly_tokens,
            storage_quota_mb=product.storage_quota_mb,
        )
        db_session.add(subscription)
        balance_type, default_balance = BalanceType.MONTHLY, product.monthly_tokens
    delta = (
        default_balance if token_balance is None else token_balance
    ) - subscription.total_tokens
    change_balance(db_session, subscription, balance_type, delta, LedgerReason.GRANT, now)


async def create_signed_in_account(context: AppContext, options: AccountOptions) -> CreatedAccount:
    async with context.database.begin() as db_session:
        user = await create_user(db_session, context, options)
        if options.is_plan_expired:
            subscription = await db_session.get_one(Subscription, user.id)
            subscription.period_end = context.get_time()
        tokens = await start_sign_in(db_session, context, user)
    return CreatedAccount(
        id=user.id, email=user.email, **tokens.model_dump(by_alias=False, exclude={"user_id"})
    )


async def seed_test_logins(context: AppContext) -> None:
    async with context.database.begin() as db_session:
        users = [await create_user(db_session, context, options) for options in TEST_LOGINS]
        for first, second in combinations(users, 2):
            await link_users(db_session, context, first, second)
