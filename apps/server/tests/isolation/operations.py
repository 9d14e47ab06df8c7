"""Every route and socket event, by what it can name. A new one must be added here."""

from dataclasses import dataclass, field

PAIR = {"sourceLang": "en", "targetLang": "es"}


@dataclass(frozen=True)
class Case:
    """`{name}` in a path or in `payload` takes the value that the resource's factory returns."""

    resource: str
    payload: dict = field(default_factory=dict)
    label: str = ""


# These name a record, by its ID in the path or the payload.
RESOURCE_CASES = {
    "revoke_device": [Case("device")],
    "get_session": [Case("session")],
    "delete_session": [Case("session")],
    "get_session_analytics": [Case("session")],
    "rename_speaker": [Case("session", {"speakerLabel": "1", "name": "Ana"})],
    "star_segment": [Case("session")],
    "settle_tokens": [Case("paid_session", {"sessionId": "{session_id}"})],
    "create_back_translation": [Case("session", {"sessionId": "{session_id}"})],
    "create_speech_turn": [Case("session", {"sessionId": "{session_id}", "text": "Hello", **PAIR})],
    "stream:start": [Case("session", {"sessionId": "{session_id}", "mode": "voice", **PAIR})],
    "stream:audio": [
        Case("stream", {"streamId": "{stream_id}", "sequence": 0, "audio": "AAAAAAAA"})
    ],
    "stream:resume": [Case("stream", {"streamId": "{stream_id}", "nextIndex": 0})],
    "stream:stop": [Case("stream", {"streamId": "{stream_id}", "chunkCount": 0})],
    "update_glossary_entry": [Case("glossary_entry", {"term": "a", "translation": "b", **PAIR})],
    "delete_glossary_entry": [Case("glossary_entry")],
    "get_file_job": [Case("file_job")],
    "start_file_job": [Case("file_job", PAIR)],
    "cancel_file_job": [Case("file_job")],
    "download_file_output": [Case("file_job")],
    "get_file_page_image": [Case("file_job")],
    "download_export_part": [Case("export")],
    "accept_contact_invitation": [Case("received_contact_invitation")],
    "decline_contact_invitation": [Case("received_contact_invitation")],
    "cancel_contact_invitation": [Case("sent_contact_invitation")],
    "remove_contact": [Case("contact")],
    "open_conversation": [Case("contact", {"peerId": "{user_id}"})],
    "enable_conversation_encryption": [Case("message")],
    "list_messages": [Case("message")],
    "translate_message": [Case("message", {"targetLang": "es"})],
    "msg:send": [
        Case("message", {"id": "{new_id}", "conversationId": "{conversation_id}", "body": "Hi"})
    ],
    "msg:acknowledge": [
        Case(
            "message",
            {
                "conversationId": "{conversation_id}",
                "deliveredSequence": 1,
                "readSequence": 1,
                "unreadableSequences": [],
                "openedSequences": [],
            },
        ),
    ],
    "call:start": [Case("contact", {"calleeId": "{user_id}", "hasVideo": False, "language": "en"})],
    "call:accept": [Case("ringing_call", {"callId": "{call_id}", "language": "en"})],
    "call:decline": [Case("ringing_call", {"callId": "{call_id}"})],
    "call:resume": [Case("call", {"callId": "{call_id}"})],
    "call:end": [Case("call", {"callId": "{call_id}"})],
    "call:signal": [
        Case(
            "call",
            {"callId": "{call_id}", "signal": {"type": "offer", "sdp": "v=0", "offerNumber": 1}},
        ),
    ],
    "call:set-captions": [Case("call", {"callId": "{call_id}", "hasCaptions": False})],
    "call:start-speech": [Case("call", {"callId": "{call_id}", "sdp": "v=0"})],
    "call:stop-speech": [Case("call", {"callId": "{call_id}"})],
    "list_meeting_captions": [Case("room")],
    "save_meeting_transcript": [Case("room")],
    "room:leave": [Case("room", {"roomId": "{meeting_id}"})],
    "room:lock": [Case("room", {"roomId": "{meeting_id}", "isLocked": True})],
    "room:remove": [Case("room", {"roomId": "{meeting_id}", "userId": "{guest_id}"})],
    "room:end": [Case("room", {"roomId": "{meeting_id}"})],
    "room:message": [
        Case("room", {"roomId": "{meeting_id}", "messageId": "{new_id}", "text": "Hi"})
    ],
    "room:start-speech": [Case("room", {"roomId": "{meeting_id}"})],
    "room:stop-speech": [Case("room", {"roomId": "{meeting_id}"})],
    "get_assistant_conversation": [Case("assistant_reply")],
    "stop_assistant_reply": [Case("assistant_reply")],
    "get_assistant_image": [Case("assistant_reply")],
    "create_report": [Case("assistant_reply", {"itemRef": "{reply_id}", "reason": "offensive"})],
    "create_assistant_reply": [
        Case(
            "assistant_reply",
            {
                "replyId": "{new_id}",
                "sessionId": "{session_id}",
                "prompt": "Hi",
                "modelName": "{model_name}",
            },
            "conversation",
        ),
        Case(
            "assistant_reply",
            {
                "replyId": "{new_id}",
                "sourceSessionId": "{source_id}",
                "prompt": "Hi",
                "modelName": "{model_name}",
            },
            "source",
        ),
        Case(
            "assistant_reply",
            {"replyId": "{reply_id}", "prompt": "Hi", "modelName": "{model_name}"},
            "repeated",
        ),
    ],
    "accept_organization_invitation": [Case("received_member_invitation")],
    "decline_organization_invitation": [Case("received_member_invitation")],
    "cancel_member_invitation": [Case("sent_member_invitation")],
    "remove_member": [Case("member")],
    "grant_admin_role": [Case("member")],
    "revoke_admin_role": [Case("member")],
    "verify_sso_domain": [Case("sso_domain")],
    "delete_sso_domain": [Case("sso_domain")],
}

# These take an ID that only labels a row of the caller's own.
OWN_ROW_OPERATIONS = {"block_user", "unblock_user", "unstar_segment", "report_device_accesses"}

# These act on the caller's organization, and refuse a member who is not an admin.
ADMIN_OPERATIONS = {
    "rename_organization",
    "delete_organization",
    "invite_member",
    "list_audit_events",
    "list_audit_users",
    "export_audit_events",
    "get_sso_setup",
    "configure_sso",
    "delete_sso",
    "add_sso_domain",
    "start_sso_test",
    "enable_sso_requirement",
    "disable_sso_requirement",
}

# These take no ID, and act on the caller's own account. A room admits whoever has its code.
CALLER_OPERATIONS = {
    "create_dictation_credential",
    "create_glossary_entry",
    "create_organization",
    "create_room",
    "create_translation",
    "create_unlock_key",
    "delete_account",
    "estimate_tokens",
    "get_account",
    "get_catalog",
    "get_glossary",
    "get_ice_configuration",
    "get_latest_export",
    "get_organization",
    "get_overlay_preference",
    "get_phrasebook",
    "get_storage_usage",
    "get_usage",
    "invite_contact",
    "leave_organization",
    "list_assistant_models",
    "list_calls",
    "list_contacts",
    "list_conversations",
    "list_devices",
    "list_languages",
    "list_ledger_entries",
    "list_organization_invitations",
    "list_rooms",
    "list_sessions",
    "mark_calls_seen",
    "publish_device_key",
    "replace_sign_in",
    "report_activity",
    "request_export",
    "room:join",
    "search_sessions",
    "sign_out",
    "start_trial",
    "submit_purchase",
    "synthesize_speech",
    "transcribe_assistant_dictation",
    "transcribe_dictation",
    "update_overlay_preference",
    "update_profile",
    "upload_file",
}

# These need no access token.
PUBLIC_OPERATIONS = {
    "create_nonce",
    "get_deletion_status",
    "get_sign_in_providers",
    "redeem_sso_ticket",
    "refresh_tokens",
    "request_code",
    "sign_in_with_apple",
    "sign_in_with_google",
    "start_sso",
    "unlock_sign_in",
    "verify_code",
}
