from tolka.core.errors import ApiError, ConflictError


class DisclosureRequiredError(ConflictError):
    code = "disclosure_required"
    default_message = "enabled cannot be true until a request has set acceptsDisclosure."


class DictationDisabledError(ConflictError):
    code = "dictation_disabled"
    default_message = "Dictation is not enabled for the account."


class RecordingTooLongError(ApiError):
    status_code = 413
    code = "recording_too_long"
