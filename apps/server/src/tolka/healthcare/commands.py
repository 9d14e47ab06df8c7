"""`tolka healthcare`. Each command is audited with its operator and reference."""

import os
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from email_validator import EmailNotValidError
from sqlmodel import select

from tolka.audit.service import Authorization
from tolka.command_context import run_command
from tolka.context import AppContext
from tolka.core.email_address import normalize_email_address
from tolka.core.errors import NotFoundError
from tolka.healthcare.agreements import enable_healthcare, record_agreement
from tolka.healthcare.emergency_access import find_healthcare_accounts, write_emergency_archive
from tolka.healthcare.key_rotation import rotate_master_key
from tolka.models.organization import Organization
from tolka.models.user import User

app = typer.Typer(no_args_is_help=True, help="Turn on healthcare mode and manage its records.")


def parse_text(value: str) -> str:
    if not value.strip() or not value.isprintable():
        raise typer.BadParameter("must be one line and not blank")
    return value.strip()


def parse_email(value: str) -> str:
    try:
        return normalize_email_address(value)
    except EmailNotValidError as error:
        raise typer.BadParameter(str(error)) from None


Email = Annotated[str, typer.Argument(callback=parse_email, help="The account's address.")]
Operator = Annotated[str, typer.Option(callback=parse_text, help="Who runs the command.")]
Reference = Annotated[
    str,
    typer.Option(
        callback=parse_text,
        help="The ID of the signed agreement, incident or change request. No health information.",
    ),
]


async def get_user(context: AppContext, email: str) -> User:
    async with context.database.read() as db_session:
        user = (await db_session.exec(select(User).where(User.email == email))).first()
    if user is None:
        raise NotFoundError(f"{email} has no account. Its owner must sign in once first.")
    return user


@app.command("enable")
def enable_account(email: Email, operator: Operator, reference: Reference) -> None:
    """Make an account a healthcare account and record its signed agreement."""

    async def enable_for_account(context: AppContext) -> str:
        user = await get_user(context, email)
        async with context.database.begin() as db_session:
            authorization = Authorization(operator, reference)
            agreement = record_agreement(db_session, context, user.id, authorization)
            await enable_healthcare(db_session, context, user, agreement)
        return f"{email} is a healthcare account under agreement {reference}."

    run_command(enable_for_account)


@app.command("enable-organization")
def enable_organization(email: Email, operator: Operator, reference: Reference) -> None:
    """Make every present and future member of EMAIL's organization a healthcare account."""

    async def enable_for_members(context: AppContext) -> str:
        org_id = (await get_user(context, email)).org_id
        if org_id is None:
            raise NotFoundError(f"{email} is not a member of an organization.")
        async with context.database.begin() as db_session:
            # The lock orders this against a member who joins at the same time.
            organization = await db_session.get_one(Organization, org_id, with_for_update=True)
            authorization = Authorization(operator, reference)
            agreement = record_agreement(db_session, context, org_id, authorization)
            members = (await db_session.exec(select(User).where(User.org_id == org_id))).all()
            for member in members:
                await enable_healthcare(db_session, context, member, agreement)
        return f"{organization.name} is under agreement {reference}. Members: {len(members)}."

    run_command(enable_for_members)


@app.command("emergency-access")
def export_records(
    email: Email,
    operator: Operator,
    reference: Reference,
    output: Annotated[Path, typer.Option(help="The ZIP file to create. It is not encrypted.")],
) -> None:
    """Decrypt a healthcare account's sessions and files, including deleted ones."""

    async def write_archive(context: AppContext) -> str:
        users = await find_healthcare_accounts(context, email)
        with open(output, "xb", opener=partial(os.open, mode=0o600)) as file:  # noqa: ASYNC230
            await write_emergency_archive(context, users, Authorization(operator, reference), file)
        return f"Wrote {output}. The access is in the audit log."

    run_command(write_archive)


@app.command("rotate-key")
def rotate_key(operator: Operator, reference: Reference) -> None:
    """Wrap every account's data key under the highest version in MASTER_KEYS."""

    async def rewrap_keys(context: AppContext) -> str:
        key_count = await rotate_master_key(context, Authorization(operator, reference))
        version = context.keyring.current_version
        return f"Rewrapped {key_count} data keys. Every account now uses master key {version}."

    run_command(rewrap_keys)
