"""The action under which each route and socket event is audited. The default is to audit."""

from tolka.models.audit import AuditAction

# By route function name or socket event name.
UNAUDITED_OPERATIONS = frozenset(
    {
        # These touch no content, and the app calls them in the background.
        "get_account",
        "get_catalog",
        "get_latest_export",
        "get_overlay_preference",
        "get_storage_usage",
        "list_assistant_models",
        "list_languages",
        "list_organization_invitations",
        "report_activity",
        # Sent many times a second within a stream or call, whose start and end are audited.
        "stream:audio",
        "call:signal",
        # Writes one event for each reported access.
        "report_device_accesses",
    }
)
ACTIONS_BY_OPERATION = {
    "download_export_part": AuditAction.EXPORT,
    "download_file_output": AuditAction.EXPORT,
    "estimate_tokens": AuditAction.READ,
    "request_export": AuditAction.EXPORT,
    "search_sessions": AuditAction.READ,
    "sign_out": AuditAction.SIGN_OUT,
    "unlock_sign_in": AuditAction.SIGN_IN,
    # Refusals only. `start_sign_in` writes the event of a successful sign-in.
    "verify_code": AuditAction.SIGN_IN,
    "redeem_sso_ticket": AuditAction.SIGN_IN,
    "export_audit_events": AuditAction.EXPORT,
    "invite_member": AuditAction.INVITE,
    "cancel_member_invitation": AuditAction.INVITE,
    "accept_organization_invitation": AuditAction.INVITE,
    "remove_member": AuditAction.REMOVE_MEMBER,
    "leave_organization": AuditAction.REMOVE_MEMBER,
    "grant_admin_role": AuditAction.CHANGE_ROLE,
    "revoke_admin_role": AuditAction.CHANGE_ROLE,
    "configure_sso": AuditAction.CHANGE_SSO,
    "delete_sso": AuditAction.CHANGE_SSO,
    "add_sso_domain": AuditAction.CHANGE_SSO,
    "verify_sso_domain": AuditAction.CHANGE_SSO,
    "delete_sso_domain": AuditAction.CHANGE_SSO,
    "start_sso_test": AuditAction.CHANGE_SSO,
    "enable_sso_requirement": AuditAction.CHANGE_SSO,
    "disable_sso_requirement": AuditAction.CHANGE_SSO,
}
ACTIONS_BY_METHOD = {"GET": AuditAction.READ, "DELETE": AuditAction.DELETE}


def get_action(operation: str, method: str | None = None) -> AuditAction | None:
    """Returns None for an unaudited operation. A socket event has no `method`."""
    if operation in UNAUDITED_OPERATIONS:
        return None
    default_action = ACTIONS_BY_METHOD.get(method or "", AuditAction.WRITE)
    return ACTIONS_BY_OPERATION.get(operation, default_action)
