import asyncio
import posixpath
from contextlib import suppress

import fsspec
from fsspec.implementations.local import LocalFileSystem


class FileStorage:
    """Byte blobs under an fsspec URL: a directory, `file://...` or `s3://bucket/prefix`."""

    def __init__(self, url: str) -> None:
        self._filesystem, self._root = fsspec.core.url_to_fs(url)

    async def write(self, key: str, content: bytes) -> None:
        path = posixpath.join(self._root, key)
        # On S3, `makedirs` would create a bucket whose name was mistyped.
        if isinstance(self._filesystem, LocalFileSystem):
            directory = posixpath.dirname(path)
            await asyncio.to_thread(self._filesystem.makedirs, directory, exist_ok=True)
        await asyncio.to_thread(self._filesystem.pipe_file, path, content)

    async def read(self, key: str) -> bytes:
        path = posixpath.join(self._root, key)
        return bytes(await asyncio.to_thread(self._filesystem.cat_file, path))

    async def delete(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(self._filesystem.rm_file, posixpath.join(self._root, key))
