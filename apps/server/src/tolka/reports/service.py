from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.assistant.queries import build_reply_view, get_conversation_session, get_owned_reply
from tolka.audit.access import set_audit_target
from tolka.context import AppContext
from tolka.core.encryption import ContentCipher
from tolka.models.report import Report
from tolka.models.session import Segment
from tolka.models.user import User
from tolka.reports.schemas import ReportContent, ReportRequest, ReportView
from tolka.sessions.queries import decrypt_segment


def get_record_id(item_ref: UUID) -> str:
    return f"{item_ref}:report"


def build_report_view(cipher: ContentCipher, report: Report) -> ReportView:
    content = cipher.decrypt_bytes(report.encrypted_content, get_record_id(report.item_ref))
    return ReportView(**report.model_dump(), **dict(ReportContent.model_validate_json(content)))


async def save_report(
    db_session: AsyncSession, context: AppContext, user: User, request: ReportRequest
) -> ReportView:
    """Replaces the user's earlier report of the same reply."""
    cipher = context.get_cipher(user)
    reply = await get_owned_reply(db_session, user, request.item_ref)
    session = await get_conversation_session(db_session, user, reply.session_id, lock=True)
    set_audit_target(session.id)
    is_phi = session.phi or user.is_healthcare
    content = ReportContent(note=request.note or None)
    if not is_phi:
        segment = await db_session.get_one(Segment, (session.id, reply.turn_index))
        content.prompt = decrypt_segment(cipher, segment).source_text
        content.reply = build_reply_view(cipher, reply).text
        content.image_file_id = reply.image_file_id

    await db_session.exec(
        delete(Report).where(col(Report.user_id) == user.id, col(Report.item_ref) == reply.id)
    )
    report = Report(
        user_id=user.id,
        session_id=session.id,
        item_ref=reply.id,
        model_name=reply.model_name,
        reason=request.reason,
        phi=is_phi,
        encrypted_content=cipher.encrypt_text(content.model_dump_json(), get_record_id(reply.id)),
        at=context.get_time(),
    )
    db_session.add(report)
    return build_report_view(cipher, report)


async def list_reports_for_operator(
    db_session: AsyncSession, context: AppContext, since: datetime, limit: int
) -> list[ReportView]:
    """Newest first. A report that can hold health information has no content, not even its note."""
    rows = await db_session.exec(
        select(Report, User)
        .join(User)
        .where(Report.at >= since)
        .order_by(col(Report.at).desc())
        .limit(limit)
    )
    return [
        ReportView(**report.model_dump())
        if report.phi or user.is_healthcare
        else build_report_view(context.get_cipher(user), report)
        for report, user in rows
    ]
