from collections import deque
from typing import NamedTuple

from tolka.speech.errors import StreamSequenceGapError


class ChunkPosition(NamedTuple):
    sequence: int
    byte_offset: int


class ChunkSequence:
    """Orders a client's numbered chunks, and maps stream offsets back to chunk numbers."""

    def __init__(self, first_chunk: ChunkPosition, committed_byte_offset: int) -> None:
        self._committed_byte_offset = committed_byte_offset
        # The chunks that may contain a checkpoint. The last entry is the one expected next.
        self._positions = deque([first_chunk])

    @property
    def next_sequence(self) -> int:
        return self._positions[-1].sequence

    @property
    def received_byte_count(self) -> int:
        return self._positions[-1].byte_offset

    def extract_new_audio(self, sequence: int, pcm: bytes) -> bytes:
        """Return the part of the chunk that no pipeline has committed or received."""
        expected = self._positions[-1]
        if sequence > expected.sequence:
            raise StreamSequenceGapError
        if sequence < expected.sequence:
            return b""
        return pcm[max(0, self._committed_byte_offset - expected.byte_offset) :]

    def record_chunk(self, sequence: int, byte_count: int) -> None:
        expected = self._positions[-1]
        if sequence == expected.sequence:
            self._positions.append(ChunkPosition(sequence + 1, expected.byte_offset + byte_count))

    def advance_checkpoint(self, byte_offset: int) -> ChunkPosition:
        """Return the chunk that contains `byte_offset`, and forget the earlier ones."""
        while len(self._positions) > 1 and self._positions[1].byte_offset <= byte_offset:
            self._positions.popleft()
        return self._positions[0]
