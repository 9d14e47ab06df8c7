from tolka.core.errors import ApiError, ConflictError
from tolka.core.schemas import ErrorBody
from tolka.files.failures import FileProcessingError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"
    default_message = "The file is larger than 20 MB."


class UnsupportedFileError(ApiError):
    status_code = 415
    code = "unsupported_file"
    default_message = "The content of the file is not PDF, DOCX, TXT, PNG or JPEG."


class FileRefusedError(ApiError):
    """Reports a `FailureCode` that was found before a job started."""

    status_code = 422
    code = "a FailureCode"

    def __init__(self, cause: FileProcessingError) -> None:
        super().__init__(str(cause))
        self.failure_code = cause.code

    def to_body(self) -> ErrorBody:
        return ErrorBody(code=self.failure_code, message=self.message)


class JobNotDoneError(ConflictError):
    code = "job_not_done"
    default_message = "The job has no output."
