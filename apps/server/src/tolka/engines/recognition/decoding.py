"""Parts that the recognisers share."""

import asyncio
import os
from collections.abc import Callable, Coroutine
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from tolka.engines.audio import Samples
from tolka.engines.recognition.base import RecognitionEngineError

ResultT = TypeVar("ResultT")

# Below the event loop and above the worker, so that a decode does not delay short requests.
DECODER_NICENESS = 5


def lower_thread_priority() -> None:
    """Linux applies this to the calling thread alone."""
    current_niceness = os.getpriority(os.PRIO_PROCESS, 0)
    os.setpriority(os.PRIO_PROCESS, 0, max(current_niceness, DECODER_NICENESS))


class DecoderThreadPool:
    """Runs the blocking calls of engines that release the GIL.

    Local engines share one pool, because they share the same cores.
    """

    def __init__(self, thread_count: int) -> None:
        self._thread_count = thread_count
        self._executor = ThreadPoolExecutor(
            thread_count, thread_name_prefix="recognition", initializer=lower_thread_priority
        )
        self._pending_count = 0

    @property
    def is_saturated(self) -> bool:
        return self._pending_count >= self._thread_count

    async def run(self, function: Callable[[], ResultT]) -> ResultT:
        self._pending_count += 1
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, function)
        except Exception as error:  # Vosk raises the bare Exception class.
            raise RecognitionEngineError(f"Decoder raised {type(error).__name__}") from error
        finally:
            self._pending_count -= 1

    async def close(self) -> None:
        await asyncio.to_thread(self._executor.shutdown, cancel_futures=True)


class WholeUtteranceDecoder:
    """Adapts an engine without incremental decoding: each update decodes from the start."""

    def __init__(self, transcribe: Callable[[Samples], Coroutine[None, None, str]]) -> None:
        self._transcribe = transcribe
        self._sample_count = 0
        self._task: asyncio.Task[str] | None = None

    async def decode(self, audio: Samples, *, is_final: bool) -> str:
        # The last partial usually covers all of the speech, and then its result is the final.
        if self._task is None or len(audio) != self._sample_count:
            self._sample_count = len(audio)
            self._task = asyncio.create_task(self._transcribe(audio))
        return await asyncio.shield(self._task)
