from tolka.core.errors import ConflictError, ForbiddenError, InvalidRequestError, UnavailableError


class RecognitionUnavailableError(InvalidRequestError):
    code = "recognition_unavailable"
    default_message = "No installed recogniser serves the language."


class RecognitionNotApprovedError(ForbiddenError):
    code = "recognition_not_approved"
    default_message = "No recogniser for the language is approved for healthcare accounts."


class RecognitionFailedError(UnavailableError):
    code = "recognition_failed"
    default_message = "The speech recogniser failed. Retry later."


class SpeechCapacityError(UnavailableError):
    code = "speech_capacity_exceeded"
    default_message = "The limit of concurrent speech streams is reached. Retry later."


class StreamNotAttachedError(ConflictError):
    code = "stream_not_attached"
    default_message = "The stream is not running on this connection. Send stream:resume."


class StreamSequenceGapError(ConflictError):
    code = "stream_sequence_gap"
    default_message = "An audio chunk is missing. Send stream:resume."


class StreamOverflowError(ConflictError):
    code = "stream_overflow"
    default_message = "Audio arrives faster than it is processed. Send stream:resume."


class SynthesisUnavailableError(InvalidRequestError):
    code = "synthesis_unavailable"
    default_message = "No installed voice speaks the language."


class SynthesisFailedError(UnavailableError):
    code = "synthesis_failed"
    default_message = "The speech synthesiser failed. Retry later."
