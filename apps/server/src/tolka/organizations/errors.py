from tolka.core.errors import ApiError, ConflictError, ForbiddenError


class EnterpriseRequiredError(ForbiddenError):
    code = "enterprise_required"
    default_message = "The organization's owner has no active Enterprise plan."


class AlreadyMemberError(ConflictError):
    code = "already_member"
    default_message = "email belongs to a member of the organization."


class InOrganizationError(ConflictError):
    code = "in_organization"
    default_message = "The account already belongs to an organization."


class OwnerRequiredError(ConflictError):
    code = "owner_required"
    default_message = "The owner remains an admin until the organization is deleted."


class AuditExportTooLargeError(ApiError):
    status_code = 413
    code = "audit_export_too_large"
    default_message = "The filter matches more events than one export can hold."
