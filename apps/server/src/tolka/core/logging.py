"""JSON logs that cannot hold user content: fields are allowlisted, exception messages omitted."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

ALLOWED_FIELDS = frozenset(
    {
        "count",
        "duration_ms",
        "engine",
        "error_code",
        "event",
        "exception",
        "job",
        "job_id",
        "language",
        "level",
        "logger",
        "model",
        "program",
        "session_id",
        "source_lang",
        "status_code",
        "target_lang",
        "timestamp",
        "user_id",
    }
)
# Libraries whose messages hold only addresses and lifecycle state.
TRUSTED_LOGGERS = ("uvicorn.error", "alembic")


def omit_library_message(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    if not record.name.startswith(TRUSTED_LOGGERS):
        event["event"] = f"{record.filename}:{record.lineno}"
    return event


def format_exception_without_message(
    _logger: WrappedLogger, _level: str, event: EventDict
) -> EventDict:
    exc_info = event.get("exc_info")
    if exc_info is True:
        exc_info = sys.exc_info()
    exception = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(exception, BaseException):
        frames = traceback.extract_tb(exception.__traceback__)
        event["exception"] = {
            "type": type(exception).__name__,
            "frames": [f"{frame.filename}:{frame.lineno}" for frame in frames],
        }
    return event


def keep_allowed_fields(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    return {name: value for name, value in event.items() if name in ALLOWED_FIELDS}


def configure_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    # A handler that fails to write would otherwise print the unfiltered record to stderr.
    logging.raiseExceptions = False
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[omit_library_message],
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.processors.TimeStamper(fmt="iso"),
                format_exception_without_message,
                keep_allowed_fields,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    # uvicorn's own handlers would print exception messages, and its access log query strings.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("tolka").setLevel(logging.INFO)
