from tolka.core.errors import ConflictError, InvalidRequestError


class AlreadyInCallError(ConflictError):
    code = "already_in_call"
    default_message = "The caller already has a call that is ringing or accepted."


class CallUnavailableError(ConflictError):
    code = "call_unavailable"
    default_message = "The call has ended, or was accepted on another device."


class InvalidOfferError(InvalidRequestError):
    code = "invalid_offer"
    default_message = "sdp must be an offer that sends exactly one audio track."
