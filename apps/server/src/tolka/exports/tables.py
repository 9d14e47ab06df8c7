"""What the export holds of each table. A test fails for a table that is in neither list."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col, select

from tolka.analytics.service import get_record_id as get_analytics_record_id
from tolka.exports.rows import EncryptedColumn, RowT, TableExport, is_own_conversation
from tolka.messages.delivery import get_translation_record_id, is_translation_visible
from tolka.models.analytics import SessionAnalytics
from tolka.models.assistant import AssistantReply, AttachedTranscript
from tolka.models.audit import AuditEvent
from tolka.models.auth import SignIn
from tolka.models.billing import LedgerEntry, Subscription, TokenReservation
from tolka.models.call import Call
from tolka.models.contact import ContactBlock, ContactInvitation, ContactLink
from tolka.models.dictation import OverlayPreference
from tolka.models.export import DataExport
from tolka.models.files import FileJob, StoredFile
from tolka.models.glossary import Glossary
from tolka.models.healthcare import HealthcareAgreement
from tolka.models.identity import LinkedIdentity
from tolka.models.meeting import Meeting, MeetingCaption, MeetingParticipant
from tolka.models.message import Conversation, ConversationMember, DeviceKey, Message
from tolka.models.organization import Organization, OrganizationInvitation, SsoIdentity
from tolka.models.purchase import Purchase
from tolka.models.report import Report
from tolka.models.room import Room
from tolka.models.session import Segment, StarredSegment, TranslationSession
from tolka.models.speech import SpeechStream
from tolka.models.user import User
from tolka.reports.service import get_record_id as get_report_record_id
from tolka.sessions.queries import build_history_filter
from tolka.sessions.service import get_preview_record_id, get_segment_record_id
from tolka.translation.glossary import get_record_id as get_glossary_record_id

# By table name, with the reason.
UNEXPORTED_TABLES = {
    "account_holds": "Exists only for a deleted account.",
    "deleted_accounts": "Exists only for a deleted account.",
    "dictation_credentials": "A credential.",
    "early_refunds": "A store's order ID, which names no user.",
    "search_tokens": "Keyed hashes of the exported segments.",
    "sign_in_codes": "A credential.",
    "sso_connections": "The configuration of an organization.",
    "sso_domains": "The configuration of an organization.",
    "trial_claims": "A keyed hash of the exported address.",
    "unlock_keys": "A credential.",
}


def is_own_session(session_id: UUID | None, user: User) -> ColumnElement[bool]:
    """`session_id` is a column. A deleted Session that is held for retention does not match."""
    return col(session_id).in_(
        select(TranslationSession.id).where(build_history_filter(user)).correlate(None)
    )


def is_exported_file(user: User) -> ColumnElement[bool]:
    return and_(col(StoredFile.owner_id) == user.id, is_own_session(StoredFile.session_id, user))


def export_owned_rows(
    model: type[RowT],
    owner_column: str = "user_id",
    **options: Any,  # noqa: ANN401
) -> TableExport[RowT]:
    return TableExport(model, lambda user: getattr(model, owner_column) == user.id, **options)


TABLE_EXPORTS: list[TableExport[Any]] = [
    # Account
    export_owned_rows(User, "id", omitted_columns={"wrapped_data_key"}),
    export_owned_rows(SignIn),
    export_owned_rows(LinkedIdentity, omitted_columns={"encrypted_refresh_token"}),
    export_owned_rows(OverlayPreference),
    export_owned_rows(DataExport),
    export_owned_rows(AuditEvent, omitted_columns={"operator"}),
    export_owned_rows(HealthcareAgreement, "subject_id", omitted_columns={"operator"}),
    # Billing
    export_owned_rows(Subscription),
    export_owned_rows(LedgerEntry),
    export_owned_rows(TokenReservation),
    export_owned_rows(Purchase),
    # History
    TableExport(
        TranslationSession,
        build_history_filter,
        {
            "encrypted_title": EncryptedColumn(lambda row: row.id),
            "encrypted_preview": EncryptedColumn(lambda row: get_preview_record_id(row.id)),
            "encrypted_speaker_names": EncryptedColumn(
                lambda row: f"{row.id}:speakers", is_json=True
            ),
        },
    ),
    TableExport(
        Segment,
        lambda user: is_own_session(Segment.session_id, user),
        {
            "encrypted_content": EncryptedColumn(
                lambda row: get_segment_record_id(row.session_id, row.index), is_json=True
            )
        },
    ),
    TableExport(
        SessionAnalytics,
        lambda user: is_own_session(SessionAnalytics.session_id, user),
        {
            "encrypted_content": EncryptedColumn(
                lambda row: get_analytics_record_id(row.session_id), is_json=True
            )
        },
    ),
    export_owned_rows(StarredSegment),
    export_owned_rows(SpeechStream, omitted_columns={"encrypted_speakers"}),
    TableExport(
        Glossary,
        lambda user: col(Glossary.user_id) == user.id,
        {
            "encrypted_entries": EncryptedColumn(
                lambda row: get_glossary_record_id(row.user_id), is_json=True
            )
        },
    ),
    # Assistant
    TableExport(
        AssistantReply,
        lambda user: is_own_session(AssistantReply.session_id, user),
        {"encrypted_text": EncryptedColumn(lambda row: row.id)},
    ),
    TableExport(
        AttachedTranscript, lambda user: is_own_session(AttachedTranscript.session_id, user)
    ),
    TableExport(
        Report,
        lambda user: col(Report.user_id) == user.id,
        {
            "encrypted_content": EncryptedColumn(
                lambda row: get_report_record_id(row.item_ref), is_json=True
            )
        },
    ),
    # Organization
    TableExport(Organization, lambda user: col(Organization.id) == user.org_id),
    TableExport(
        OrganizationInvitation,
        lambda user: or_(
            col(OrganizationInvitation.sender_id) == user.id,
            col(OrganizationInvitation.email) == user.email,
        ),
    ),
    export_owned_rows(SsoIdentity),
    # Files
    TableExport(
        StoredFile,
        is_exported_file,
        {"encrypted_name": EncryptedColumn(lambda row: f"{row.id}:name")},
    ),
    TableExport(
        FileJob,
        lambda user: is_own_session(FileJob.session_id, user),
        {"encrypted_file_name": EncryptedColumn(lambda row: f"{row.id}:name")},
    ),
    # Contacts and messages. Who blocked the user, or declined them, stays private.
    export_owned_rows(ContactLink),
    export_owned_rows(ContactBlock),
    TableExport(
        ContactInvitation,
        lambda user: or_(
            col(ContactInvitation.sender_id) == user.id, col(ContactInvitation.email) == user.email
        ),
        omitted_columns={"is_declined"},
    ),
    TableExport(Conversation, lambda user: is_own_conversation(Conversation.id, user)),
    export_owned_rows(ConversationMember),
    export_owned_rows(DeviceKey),
    TableExport(
        Message,
        lambda user: is_own_conversation(Message.conversation_id, user),
        {
            "content": EncryptedColumn(lambda row: row.id),
            "translated_cache": EncryptedColumn(
                get_translation_record_id, is_json=True, is_visible=is_translation_visible
            ),
        },
        omitted_columns={"translation_digest"},
        key_owner_column="sender_id",
    ),
    # Calls and rooms
    TableExport(
        Call,
        lambda user: or_(col(Call.caller_id) == user.id, col(Call.callee_id) == user.id),
        omitted_columns={"is_unseen"},
    ),
    export_owned_rows(Room, "host_id"),
    TableExport(
        Meeting,
        lambda user: col(Meeting.id).in_(
            select(MeetingParticipant.meeting_id).where(MeetingParticipant.user_id == user.id)
        ),
        omitted_columns={"phi"},
    ),
    TableExport(
        MeetingParticipant,
        lambda user: col(MeetingParticipant.user_id) == user.id,
        {"encrypted_title": EncryptedColumn(lambda row: row.meeting_id)},
        omitted_columns={"socket_id"},
    ),
    TableExport(
        MeetingCaption,
        lambda user: col(MeetingCaption.speaker_id) == user.id,
        {"encrypted_content": EncryptedColumn(lambda row: row.id, is_json=True)},
    ),
]
