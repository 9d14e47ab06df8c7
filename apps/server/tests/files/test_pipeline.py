import asyncio

from tests.fixtures.translation import ScriptedEngine
from tolka.engines.translation.translator import Translator
from tolka.files.formats.plain_text import PlainTextDocument
from tolka.files.pipeline import DocumentPipeline
from tolka.models.files import FileJobStage
from tolka.translation.service import UserTranslator


class BlockedEngine(ScriptedEngine):
    def __init__(self):
        super().__init__(lambda _: "hola")
        self.started, self.released = asyncio.Event(), asyncio.Event()

    async def translate_sentences(self, sentences, pair):
        self.started.set()
        await self.released.wait()
        return await super().translate_sentences(sentences, pair)


async def test_progress_is_reported_while_one_batch_is_still_translating(ocr):
    engine = BlockedEngine()

    async def release_engine(stage, _completed_page_count):
        if stage == FileJobStage.TRANSLATING and engine.started.is_set():
            engine.released.set()

    translator = UserTranslator(Translator([engine]), approved_only=False)
    pipeline = DocumentPipeline(PlainTextDocument(b"hello", "en"), ocr, translator, release_engine)

    async with asyncio.timeout(60):
        translated = await pipeline.translate_pages(await pipeline.read_pages("en"), "en", "es")

    assert translated.content == b"hola"
