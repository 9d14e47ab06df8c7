import asyncio
from collections import OrderedDict
from collections.abc import AsyncIterator, Callable, Hashable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol, TypeVar, cast

MEGABYTE = 2**20
DEFAULT_MEMORY_LIMIT_BYTES = 4096 * MEGABYTE


def get_directory_size(directory: Path) -> int:
    return sum(path.stat().st_size for path in directory.iterdir())


class Model(Protocol):
    async def close(self) -> None: ...


ModelT = TypeVar("ModelT", bound=Model)


@dataclass
class _Entry:
    model: Model
    size_bytes: int
    reference_count: int = 0


class ModelCache:
    """Keeps models loaded under a memory limit, unloading the least recently used first.

    A model in use is never unloaded: a request for another one waits for memory instead. A model
    that is larger than the limit runs alone.
    """

    def __init__(self, memory_limit_bytes: int = DEFAULT_MEMORY_LIMIT_BYTES) -> None:
        self.memory_limit_bytes = memory_limit_bytes
        self._entries: OrderedDict[Hashable, _Entry] = OrderedDict()
        self._released = asyncio.Event()

    @property
    def used_bytes(self) -> int:
        return sum(entry.size_bytes for entry in self._entries.values())

    @asynccontextmanager
    async def use_model(
        self, key: Hashable, size_bytes: int, create_model: Callable[[], ModelT]
    ) -> AsyncIterator[ModelT]:
        """`create_model` runs on the event loop, so the model must load its weights lazily."""
        while key not in self._entries:
            if not self._entries or self.used_bytes + size_bytes <= self.memory_limit_bytes:
                self._entries[key] = _Entry(create_model(), size_bytes)
            else:
                await self._free_memory()
        entry = self._entries[key]
        self._entries.move_to_end(key)
        entry.reference_count += 1
        try:
            yield cast(ModelT, entry.model)
        finally:
            entry.reference_count -= 1
            self._released.set()

    async def close(self) -> None:
        while self._entries:
            _, entry = self._entries.popitem()
            await entry.model.close()

    async def _free_memory(self) -> None:
        idle_keys = [key for key, entry in self._entries.items() if entry.reference_count == 0]
        if idle_keys:
            await asyncio.shield(self._entries.pop(idle_keys[0]).model.close())
        else:
            self._released.clear()
            await self._released.wait()
