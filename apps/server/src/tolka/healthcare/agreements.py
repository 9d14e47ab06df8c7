from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.audit.service import Authorization, build_event
from tolka.auth.service import disconnect_sockets
from tolka.context import AppContext
from tolka.models.audit import AuditAction
from tolka.models.healthcare import HealthcareAgreement
from tolka.models.session import TranslationSession
from tolka.models.user import AccountType, User


def record_agreement(
    db_session: AsyncSession, context: AppContext, subject_id: UUID, authorization: Authorization
) -> HealthcareAgreement:
    """`subject_id` is a user or an organization."""
    agreement = HealthcareAgreement(
        subject_id=subject_id,
        reference=authorization.reference,
        operator=authorization.operator,
        recorded_at=context.get_time(),
    )
    db_session.add(agreement)
    return agreement


async def find_agreement(db_session: AsyncSession, subject_id: UUID) -> HealthcareAgreement | None:
    statement = (
        select(HealthcareAgreement)
        .where(HealthcareAgreement.subject_id == subject_id)
        .order_by(col(HealthcareAgreement.recorded_at).desc())
    )
    return (await db_session.exec(statement)).first()


async def enable_healthcare(
    db_session: AsyncSession, context: AppContext, user: User, agreement: HealthcareAgreement
) -> None:
    """Also flags the account's existing sessions. Nothing turns healthcare mode off."""
    user.account_type = AccountType.HEALTHCARE
    db_session.add(user)
    await disconnect_sockets(db_session, context, user)
    await db_session.exec(
        update(TranslationSession)
        .where(col(TranslationSession.user_id) == user.id)
        .values(phi=True)
    )
    db_session.add(
        build_event(
            context,
            user,
            AuditAction.ENABLE_HEALTHCARE,
            "enable_healthcare",
            agreement.id,
            Authorization(agreement.operator, agreement.reference),
        )
    )
