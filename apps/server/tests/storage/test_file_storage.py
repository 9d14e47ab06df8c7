"""`FileStorage` on a directory, and on moto's S3 server."""

from uuid import uuid4

import fsspec
import pytest
from moto.server import ThreadedMotoServer

from tolka.integrations.file_storage import FileStorage


@pytest.fixture(scope="module")
def s3_options():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    _, port = server.get_host_and_port()
    yield {"endpoint_url": f"http://127.0.0.1:{port}", "key": "test", "secret": "test"}
    server.stop()


@pytest.fixture
def s3(s3_options, monkeypatch):
    # fsspec fills this table from its FSSPEC_S3_* variables at import.
    monkeypatch.setitem(fsspec.config.conf, "s3", s3_options)
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    return fsspec.filesystem("s3")


@pytest.fixture(params=["directory", "s3"])
def storage(request, tmp_path):
    if request.param == "directory":
        return FileStorage(str(tmp_path / "files"))
    bucket = uuid4().hex
    request.getfixturevalue("s3").mkdir(bucket)
    return FileStorage(f"s3://{bucket}/files")


async def test_written_blob_is_read_back(storage):
    await storage.write("ab/abc", b"content")

    assert await storage.read("ab/abc") == b"content"


async def test_deleted_blob_is_gone(storage):
    await storage.write("ab/abc", b"content")

    await storage.delete("ab/abc")

    with pytest.raises(FileNotFoundError):
        await storage.read("ab/abc")


async def test_deleting_one_blob_twice_keeps_the_others(storage):
    await storage.write("ab/abc", b"content")
    await storage.write("ab/abcd", b"other")

    await storage.delete("ab/abc")
    await storage.delete("ab/abc")

    assert await storage.read("ab/abcd") == b"other"


@pytest.mark.usefixtures("s3")
async def test_missing_bucket_is_not_created():
    with pytest.raises(FileNotFoundError):
        await FileStorage("s3://mistyped/files").write("ab/abc", b"content")
