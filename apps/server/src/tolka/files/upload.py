"""Parses the multipart body of an upload.

FastAPI's own form handling reads the whole body before it authenticates, has no size limit, and
spools files to disk unencrypted.
"""

from collections.abc import AsyncGenerator
from dataclasses import dataclass
from typing import Any

from fastapi import Request
from pydantic import ValidationError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from tolka.core.errors import InvalidRequestError
from tolka.files.errors import FileTooLargeError
from tolka.files.limits import MAX_FILE_BYTES
from tolka.files.schemas import UploadOptions

# Leaves room for the other fields and the part headers.
MAX_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024


class InMemoryParser(MultiPartParser):
    spool_max_size = MAX_BODY_BYTES


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: bytes
    options: UploadOptions


def describe_request_body() -> dict[str, Any]:
    schema = UploadOptions.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"].append("file")
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}


async def stream_limited_body(request: Request) -> AsyncGenerator[bytes, None]:
    if int(request.headers.get("content-length", 0)) > MAX_BODY_BYTES:
        raise FileTooLargeError
    byte_count = 0
    async for chunk in request.stream():
        byte_count += len(chunk)
        if byte_count > MAX_BODY_BYTES:
            raise FileTooLargeError
        yield chunk


async def read_upload(request: Request) -> Upload:
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        raise InvalidRequestError("The body must be multipart/form-data.")
    parser = InMemoryParser(request.headers, stream_limited_body(request), max_files=1)
    try:
        form = await parser.parse()
        options = UploadOptions.model_validate(dict(form))
    except ValidationError as error:
        raise InvalidRequestError.from_validation_errors(error.errors()) from error
    except (MultiPartException, ValueError) as error:
        raise InvalidRequestError("The multipart body is malformed.") from error
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidRequestError("Invalid fields: file: missing.")
    content = await file.read()
    await form.close()
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    return Upload(file.filename or "", content, options)
