from collections.abc import Hashable


class CapacityExceededError(Exception):
    """The process, or one owner, has as many streams as it may."""


class StreamSlot:
    """One admitted stream. Releasing it again has no effect."""

    def __init__(self, owner: Hashable, active_slots: set["StreamSlot"]) -> None:
        self.owner = owner
        self._active_slots = active_slots
        active_slots.add(self)

    def release(self) -> None:
        self._active_slots.discard(self)


class StreamCapacity:
    """Admits the real-time streams of one process, and paces their partial captions."""

    def __init__(
        self,
        *,
        thread_count: int,
        streams_per_thread: int,
        max_streams_per_owner: int,
        update_interval_seconds: float,
    ) -> None:
        self._thread_count = thread_count
        self._max_stream_count = thread_count * streams_per_thread
        self._max_streams_per_owner = max_streams_per_owner
        self._update_interval_seconds = update_interval_seconds
        self._slots: set[StreamSlot] = set()

    @property
    def stream_count(self) -> int:
        return len(self._slots)

    def acquire_slot(self, owner: Hashable) -> StreamSlot:
        if self.stream_count >= self._max_stream_count:
            raise CapacityExceededError(f"The process runs {self.stream_count} streams")
        if sum(slot.owner == owner for slot in self._slots) >= self._max_streams_per_owner:
            raise CapacityExceededError(f"The owner runs {self._max_streams_per_owner} streams")
        return StreamSlot(owner, self._slots)

    def get_update_interval(self) -> float:
        """Return the seconds between partials, which keep the total decoding load constant."""
        return self._update_interval_seconds * max(1, self.stream_count / self._thread_count)
