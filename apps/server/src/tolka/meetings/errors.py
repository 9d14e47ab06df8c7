from tolka.core.errors import ConflictError, ForbiddenError


class NotParticipantError(ForbiddenError):
    code = "not_participant"
    default_message = "The caller is not, or no longer, a participant of this call or room."


class AudioTimeoutError(ConflictError):
    code = "audio_timeout"
    default_message = "No audio arrived within the speech resume timeout."


class HealthcareParticipantError(ConflictError):
    code = "healthcare_participant_joined"
    default_message = "A healthcare account joined. Restart the stream to use approved engines."
