"""Serves one Firefox Translations model over standard input and output, for `ProcessPool`.

The library holds the GIL and panics when it is used from a second thread, hence a process.
"""

import sys
from collections.abc import Iterator
from pathlib import Path

from fxtranslate import Translator


def load_translator(model_directory: Path) -> Translator:
    def read_file(pattern: str) -> bytes:
        return next(model_directory.glob(pattern)).read_bytes()

    has_shared_vocabulary = any(model_directory.glob("vocab.*"))
    return Translator(
        model=read_file("model.*"),
        src_vocab=read_file("vocab.*" if has_shared_vocabulary else "srcvocab.*"),
        trg_vocab=read_file("vocab.*" if has_shared_vocabulary else "trgvocab.*"),
        shortlist=read_file("lex.*") if any(model_directory.glob("lex.*")) else None,
    )


def read_requests() -> Iterator[str]:
    request = bytearray()
    while byte := sys.stdin.buffer.read(1):
        if byte == b"\0":
            yield request.decode()
            request.clear()
        else:
            request += byte


def serve_requests(model_directory: Path) -> None:
    translator = load_translator(model_directory)
    for sentence in read_requests():
        # Unlike `translate`, `translate_long` does not truncate a sentence at the context size.
        translation = translator.translate_long(sentence).replace("\0", "")
        sys.stdout.buffer.write(translation.encode() + b"\0")
        sys.stdout.buffer.flush()


if __name__ == "__main__":
    serve_requests(Path(sys.argv[1]))
