"""Single-use sign-in codes sent by email."""

import hmac
import secrets

from sqlalchemy.dialects.postgresql import insert

from tolka.auth.mail_templates import SIGN_IN_CODE
from tolka.context import AppContext
from tolka.core.encryption import compute_keyed_hash
from tolka.core.errors import ApiError
from tolka.mail.templates import render_mail
from tolka.models.auth import SignInCode


class WrongCodeError(ApiError):
    status_code = 400
    code = "wrong_code"
    default_message = "code does not match the code sent to email."


class ExpiredCodeError(ApiError):
    status_code = 400
    code = "expired_code"
    default_message = "email has no valid code: it expired, was used, or had too many attempts."


def hash_email(context: AppContext, email: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, "email", email)


def hash_code(context: AppContext, email: str, code: str) -> str:
    return compute_keyed_hash(context.settings.secret_key, "code", f"{email}:{code}")


async def send_code(context: AppContext, email: str, language: str) -> None:
    """Replaces the previous code of `email`."""
    settings = context.settings.auth
    email_hash = hash_email(context, email)
    await context.rate_limiter.enforce_limit(
        settings.code_rate_limit_per_email, "sign-in codes", email_hash
    )
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(context, email, code),
        "attempt_count": 0,
        "expires_at": context.get_time() + settings.code_lifetime,
    }
    async with context.database.begin() as db_session:
        await db_session.exec(
            insert(SignInCode)
            .values(email_hash=email_hash, **values)
            .on_conflict_do_update(index_elements=["email_hash"], set_=values)
        )
    lifetime_minutes = int(settings.code_lifetime.total_seconds() // 60)
    mail = render_mail(SIGN_IN_CODE, language, code=code, minutes=lifetime_minutes)
    await context.providers.mailer.send_mail(email, mail.subject, mail.body)


async def consume_code(context: AppContext, email: str, code: str) -> None:
    """Uses its own transaction, so that a wrong attempt is counted although the request fails."""
    async with context.database.begin() as db_session:
        stored_code = await db_session.get(
            SignInCode, hash_email(context, email), with_for_update=True
        )
        if (
            stored_code is None
            or stored_code.expires_at <= context.get_time()
            or stored_code.attempt_count >= context.settings.auth.max_code_attempts
        ):
            raise ExpiredCodeError
        if hmac.compare_digest(stored_code.code_hash, hash_code(context, email, code)):
            await db_session.delete(stored_code)
            return
        stored_code.attempt_count += 1
    raise WrongCodeError
