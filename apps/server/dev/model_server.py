"""An OpenAI-compatible stand-in with scripted replies, so that the real client runs locally.

A prompt that contains one of `FAULTS` fails in that way, and succeeds when it is repeated.
`[slow]` streams a long reply, and `[200ms]` delays the first token by that time.
"""

import asyncio
import colorsys
import json
import re
from base64 import b64encode
from collections import deque
from collections.abc import AsyncIterator
from io import BytesIO
from typing import Any
from zlib import crc32

from fastapi import FastAPI, Response
from fastapi.responses import JSONResponse, StreamingResponse
from PIL import Image, ImageDraw, ImageOps

Payload = dict[str, Any]

FAULTS = ("[429]", "[500]", "[cut]", "[reset]", "[hang]", "[no-usage]", "[overflow]", "[empty]")
CHUNK_INTERVAL_SECONDS = 0.01
SLOW_CHUNK_INTERVAL_SECONDS = 0.1
WORDS_BEFORE_FAULT = 6
IMAGE_SIZE = 768
SAMPLE_REPLY = """This is a **scripted reply** from the local stand-in, not from a real model.

### Two ways to say “to be”

- **Ser** says what something is: *Soy médica.*
- **Estar** says how or where it is now: *Estoy cansada.*

| Verb | I am | You are |
| --- | --- | --- |
| ser | soy | eres |
| estar | estoy | estás |

Set `ASSISTANT__MODELS` to use a real one, or find more sentences at \
[Tatoeba](https://tatoeba.org)."""


def describe_stand_in_models(url: str) -> list[Payload]:
    """Returns the value of `ASSISTANT__MODELS` for a stand-in that is served at `url`."""
    shared = {"base_url": f"{url}/v1", "model": "stand-in"}
    return [
        shared
        | {
            "name": "Stand-in",
            "description": "Scripted replies and pictures for development. Not a real model.",
            "capabilities": ["chat", "image"],
            "approved_for_healthcare": True,
        },
        shared
        | {
            "name": "Stand-in mini",
            "description": "Scripted replies with a short context. Not a real model.",
            "context_tokens": 1024,
            "max_output_tokens": 256,
        },
    ]


class ModelServer:
    def __init__(self) -> None:
        self.requests: deque[Payload] = deque(maxlen=100)
        self.open_stream_count = 0
        self._failed_prompts: set[str] = set()
        self.app = FastAPI(openapi_url=None)
        self.app.post("/v1/chat/completions")(self.create_completion)
        self.app.post("/v1/images/generations")(self.create_image)

    async def create_completion(self, body: Payload) -> Response:
        self.requests.append(body)
        prompt = body["messages"][-1]["content"]
        fault = self._take_fault(prompt)
        return create_error_response(fault) or StreamingResponse(
            self._stream_chunks(body, prompt, fault), media_type="text/event-stream"
        )

    async def create_image(self, body: Payload) -> Response:
        self.requests.append(body)
        fault = self._take_fault(body["prompt"])
        content = b"not an image" if fault else draw_landscape(body["prompt"])
        return create_error_response(fault) or JSONResponse(
            {"created": 0, "data": [{"b64_json": b64encode(content).decode()}]}
        )

    def _take_fault(self, prompt: str) -> str | None:
        fault = next((fault for fault in FAULTS if fault in prompt), None)
        if fault is None or prompt in self._failed_prompts:
            self._failed_prompts.discard(prompt)
            return None
        self._failed_prompts.add(prompt)
        return fault

    async def _stream_chunks(
        self, body: Payload, prompt: str, fault: str | None
    ) -> AsyncIterator[str]:
        is_slow = "[slow]" in prompt
        words = re.findall(r"\S+\s*", "\n\n".join([SAMPLE_REPLY] * (20 if is_slow else 1)))
        self.open_stream_count += 1
        try:
            await asyncio.sleep(0.2 if "[200ms]" in prompt else 0)
            for index, word in enumerate([] if fault == "[empty]" else words):
                if index == WORDS_BEFORE_FAULT:
                    if fault == "[cut]":
                        return
                    if fault == "[reset]":
                        raise ConnectionAbortedError("The prompt requested a reset.")
                    if fault == "[hang]":
                        await asyncio.Event().wait()
                yield format_event({"choices": [{"index": 0, "delta": {"content": word}}]})
                await asyncio.sleep(
                    SLOW_CHUNK_INTERVAL_SECONDS if is_slow else CHUNK_INTERVAL_SECONDS
                )
            yield format_event({"choices": [{"index": 0, "delta": {}, "finish_reason": "stop"}]})
            if fault != "[no-usage]":
                yield format_event({"choices": [], "usage": count_usage(body, len(words))})
            yield "data: [DONE]\n\n"
        finally:
            self.open_stream_count -= 1


def count_usage(body: Payload, completion_tokens: int) -> Payload:
    """The stand-in's token is a word."""
    prompt_tokens = sum(len(message["content"].split()) for message in body["messages"])
    return {
        "prompt_tokens": prompt_tokens,
        "completion_tokens": completion_tokens,
        "total_tokens": prompt_tokens + completion_tokens,
    }


def format_event(chunk: Payload) -> str:
    return f"data: {json.dumps({'object': 'chat.completion.chunk', **chunk})}\n\n"


def create_error_response(fault: str | None) -> Response | None:
    errors = {
        "[429]": (429, "rate_limit_exceeded"),
        "[500]": (500, "server_error"),
        "[overflow]": (400, "context_length_exceeded"),
    }
    if fault not in errors:
        return None
    status_code, code = errors[fault]
    return JSONResponse({"error": {"code": code, "message": "Scripted fault."}}, status_code)


def draw_landscape(prompt: str) -> bytes:
    """Returns a PNG whose hue depends on `prompt`."""
    hue = crc32(prompt.encode()) % 360 / 360

    def get_color(lightness: float) -> tuple[int, ...]:
        return tuple(round(value * 255) for value in colorsys.hls_to_rgb(hue, lightness, 0.5))

    gradient = Image.linear_gradient("L").resize((IMAGE_SIZE, IMAGE_SIZE))
    image = ImageOps.colorize(gradient, get_color(0.4), get_color(0.95))
    drawing = ImageDraw.Draw(image)
    drawing.circle((540, 240), 80, fill=get_color(0.95))
    drawing.polygon([(-150, 768), (250, 330), (650, 768)], fill=get_color(0.3))
    drawing.polygon([(200, 768), (580, 460), (960, 768)], fill=get_color(0.2))
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def create_model_app() -> FastAPI:
    return ModelServer().app
