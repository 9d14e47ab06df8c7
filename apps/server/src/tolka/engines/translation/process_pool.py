"""Persistent child processes that answer NUL-terminated requests on standard input, in order."""

import asyncio
import contextlib
import os
import signal
from asyncio.subprocess import DEVNULL, PIPE, Process
from collections.abc import Sequence

from tolka.engines.translation.base import TranslationEngineError

TERMINATOR = "\0"
MAX_RESPONSE_BYTES = 2**22


class ProcessPool:
    """Starts processes on demand. A process serves one caller at a time."""

    def __init__(
        self, command: Sequence[str], max_process_count: int, timeout_seconds: float = 30
    ) -> None:
        self._command = command
        self._timeout_seconds = timeout_seconds
        self._semaphore = asyncio.Semaphore(max_process_count)
        self._idle_processes: list[Process] = []
        self._exchanges: set[asyncio.Task[list[str]]] = set()

    async def send_requests(self, requests: Sequence[str]) -> list[str]:
        # An embedded terminator would produce an extra response, which the next caller would read.
        payload = "".join(request.replace(TERMINATOR, " ") + TERMINATOR for request in requests)
        await self._semaphore.acquire()
        task = asyncio.create_task(self._run_exchange(payload, len(requests)))
        self._exchanges.add(task)
        task.add_done_callback(self._finish_exchange)
        # The task outlives a cancelled caller, so that no unread response stays in the pipe.
        return await asyncio.shield(task)

    async def close(self) -> None:
        await asyncio.gather(*self._exchanges, return_exceptions=True)
        while self._idle_processes:
            await _kill_process(self._idle_processes.pop())

    def _finish_exchange(self, task: asyncio.Task[list[str]]) -> None:
        self._exchanges.discard(task)
        self._semaphore.release()

    async def _run_exchange(self, payload: str, response_count: int) -> list[str]:
        process = await self._acquire_process()
        assert process.stdin is not None
        assert process.stdout is not None
        responses = []
        try:
            process.stdin.write(payload.encode(errors="replace"))
            async with asyncio.timeout(self._timeout_seconds):
                for _ in range(response_count):
                    response = await process.stdout.readuntil(TERMINATOR.encode())
                    responses.append(response[:-1].decode(errors="replace"))
        except (OSError, RuntimeError, EOFError, asyncio.LimitOverrunError) as error:
            await _kill_process(process)
            raise TranslationEngineError(f"Engine process failed: {type(error).__name__}") from None
        self._idle_processes.append(process)
        return responses

    async def _acquire_process(self) -> Process:
        while self._idle_processes:
            process = self._idle_processes.pop()
            if process.returncode is None:
                return process
        try:
            # Standard error is discarded because engines quote their input in warnings.
            return await asyncio.create_subprocess_exec(
                *self._command,
                stdin=PIPE,
                stdout=PIPE,
                stderr=DEVNULL,
                limit=MAX_RESPONSE_BYTES,
                start_new_session=True,
                env={**os.environ, "LC_ALL": "C.UTF-8"},
            )
        except OSError as error:
            raise TranslationEngineError(f"Cannot start {self._command[0]}: {error}") from error


async def _kill_process(process: Process) -> None:
    """Kill the whole process group, since a shell pipeline consists of many processes."""
    with contextlib.suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    await process.communicate()
