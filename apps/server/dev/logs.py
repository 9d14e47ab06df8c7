import logging
import traceback

from tolka.core.logging import configure_logging


class TracebackHandler(logging.Handler):
    """Prints the exception messages that the production log format omits."""

    def emit(self, record: logging.LogRecord) -> None:
        exception = record.msg.get("exc_info") if isinstance(record.msg, dict) else None
        if isinstance(exception, BaseException):
            traceback.print_exception(exception)
        elif record.exc_info and record.exc_info[1]:
            traceback.print_exception(record.exc_info[1])


def configure_dev_logging() -> None:
    configure_logging()
    logging.getLogger().addHandler(TracebackHandler(logging.ERROR))
