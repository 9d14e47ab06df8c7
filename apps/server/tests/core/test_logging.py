import io
import json
import logging

import pytest
import structlog

from tolka.core.logging import configure_logging


@pytest.fixture
def read_log_line(capsys, monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])

    def log_and_read(write_log):
        configure_logging()
        write_log()
        return capsys.readouterr().err

    yield log_and_read
    structlog.reset_defaults()


def test_field_outside_the_allowlist_is_dropped(read_log_line):
    line = read_log_line(
        lambda: structlog.get_logger("tolka").info("translated", text="chest pain", count=2)
    )

    assert json.loads(line).keys() == {"event", "count", "level", "logger", "timestamp"}


def test_exception_is_logged_without_its_message(read_log_line):
    line = read_log_line(
        lambda: structlog.get_logger("tolka").error("failed", exc_info=ValueError("chest pain"))
    )

    assert json.loads(line)["exception"] == {"type": "ValueError", "frames": []}


def test_library_message_is_replaced_by_its_location(read_log_line):
    line = read_log_line(
        lambda: logging.getLogger("library").warning("Cannot parse %s", "chest pain")
    )

    assert json.loads(line)["event"].startswith("test_logging.py:")


def test_failed_write_does_not_print_the_record(read_log_line):
    def log_to_closed_stream():
        closed_stream = io.StringIO()
        logging.root.handlers[0].setStream(closed_stream)
        closed_stream.close()
        structlog.get_logger("tolka").error("request_failed", exc_info=ValueError("chest pain"))

    assert read_log_line(log_to_closed_stream) == ""
