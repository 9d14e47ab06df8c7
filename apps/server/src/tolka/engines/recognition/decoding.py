"""Parts that the recognisers share."""

import asyncio
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from tolka.engines.audio import Samples
from tolka.engines.recognition.base import RecognitionEngineError

ResultT = TypeVar("ResultT")


class DecoderThreadPool:
    """Runs the blocking calls of engines that release the GIL.

    Local engines share one pool, because they share the same cores.
    """

    def __init__(self, thread_count: int) -> None:
        self._thread_count = thread_count
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="recognition")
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

    def __init__(self, transcribe: Callable[[Samples], Awaitable[str]]) -> None:
        self._transcribe = transcribe
        self._decoded_sample_count = 0
        self._text = ""

    async def decode(self, audio: Samples, *, is_final: bool) -> str:
        # The last partial usually covers all of the speech, which makes the final free.
        if len(audio) != self._decoded_sample_count:
            self._text = await self._transcribe(audio)
            self._decoded_sample_count = len(audio)
        return self._text
