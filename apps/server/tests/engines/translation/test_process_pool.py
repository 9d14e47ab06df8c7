import sys

import pytest

from tolka.engines.translation.base import TranslationEngineError
from tolka.engines.translation.process_pool import ProcessPool

ECHO_SCRIPT = """
import os
while request := os.read(0, 1000):
    if request.startswith(b"crash"):
        os._exit(1)
    os.write(1, request)
"""


@pytest.fixture
async def pool():
    pool = ProcessPool([sys.executable, "-c", ECHO_SCRIPT], max_process_count=1)
    yield pool
    await pool.close()


async def test_crashed_process_is_replaced(pool):
    with pytest.raises(TranslationEngineError):
        await pool.send_requests(["crash"])
    assert await pool.send_requests(["next"]) == ["next"]


async def test_embedded_terminator_produces_no_extra_response(pool):
    await pool.send_requests(["first\0secret"])
    assert await pool.send_requests(["next"]) == ["next"]


async def test_unresponsive_process_times_out():
    pool = ProcessPool(["sleep", "600"], max_process_count=1, timeout_seconds=0.01)
    with pytest.raises(TranslationEngineError, match="TimeoutError"):
        await pool.send_requests(["request"])
