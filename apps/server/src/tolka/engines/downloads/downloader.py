import hashlib
from http import HTTPStatus
from pathlib import Path
from urllib.parse import urlsplit

import httpx
from rich.progress import DownloadColumn, Progress, TransferSpeedColumn


class ModelFetchError(Exception):
    """A model could not be downloaded or installed."""


class Downloader:
    """Downloads into `directory`, where an interrupted file stays so that it can be resumed."""

    def __init__(
        self, client: httpx.Client, directory: Path, mirror_url: str | None = None
    ) -> None:
        self._client = client
        self._directory = directory
        self._mirror_url = mirror_url

    def fetch_text(self, url: str) -> str:
        try:
            return self._client.get(self._resolve_url(url)).raise_for_status().text
        except httpx.HTTPError as error:
            raise ModelFetchError(f"Cannot fetch {url}: {_describe_error(error)}") from error

    def download_file(self, url: str, label: str) -> Path:
        """The caller deletes the file after use."""
        self._directory.mkdir(parents=True, exist_ok=True)
        path = self._directory / hashlib.sha256(url.encode()).hexdigest()
        try:
            self._download_remainder(self._resolve_url(url), path, label)
        except httpx.HTTPError as error:
            raise ModelFetchError(f"Cannot download {url}: {_describe_error(error)}") from error
        return path

    def _download_remainder(self, url: str, path: Path, label: str) -> None:
        offset = path.stat().st_size if path.exists() else 0
        # Byte offsets refer to the encoded body, so it must not be compressed in transit.
        headers = {"Accept-Encoding": "identity", "Range": f"bytes={offset}-"}
        with self._client.stream("GET", url, headers=headers) as response:
            if offset and response.status_code == HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
                return
            response.raise_for_status()
            if response.status_code != HTTPStatus.PARTIAL_CONTENT:
                offset = 0
            length = response.headers.get("Content-Length")
            columns = (*Progress.get_default_columns(), DownloadColumn(), TransferSpeedColumn())
            with Progress(*columns) as progress, path.open("ab" if offset else "wb") as file:
                total = offset + int(length) if length else None
                task_id = progress.add_task(label, completed=offset, total=total)
                for chunk in response.iter_bytes():
                    progress.advance(task_id, file.write(chunk))

    def _resolve_url(self, url: str) -> str:
        if self._mirror_url is None:
            return url
        parts = urlsplit(url)
        return f"{self._mirror_url.rstrip('/')}/{parts.netloc}{parts.path}"


def _describe_error(error: httpx.HTTPError) -> str:
    if isinstance(error, httpx.HTTPStatusError):
        return f"HTTP status {error.response.status_code}"
    return str(error) or type(error).__name__
