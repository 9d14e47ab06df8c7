"""The engines and integrations that an entry point hands to the application."""

from dataclasses import dataclass

from tolka.core.clock import Clock, get_system_time
from tolka.core.settings import Settings
from tolka.engines.analytics.analyzer import TextAnalyzer
from tolka.engines.analytics.factory import create_text_analyzer
from tolka.engines.chat.base import ChatModel
from tolka.engines.chat.openai_compatible import OpenAiCompatibleModel
from tolka.engines.ocr.base import OcrEngine
from tolka.engines.ocr.tesseract import TesseractEngine
from tolka.engines.recognition.capacity import StreamCapacity
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.speakers.base import SpeakerEmbedder
from tolka.engines.speech_factory import (
    create_recognition_router,
    create_speaker_embedder,
    create_stream_capacity,
)
from tolka.engines.synthesis.base import SpeechSynthesizer
from tolka.engines.synthesis.espeak import EspeakSynthesizer
from tolka.engines.translation.factory import create_translator
from tolka.engines.translation.translator import Translator
from tolka.integrations.dns import DnsResolver, SystemDnsResolver
from tolka.integrations.file_storage import FileStorage
from tolka.integrations.identity.apple import AppleIdentityClient
from tolka.integrations.identity.google import GoogleTokenVerifier
from tolka.integrations.mail import Mailer
from tolka.integrations.oidc import OidcClient
from tolka.integrations.public_https import create_public_transport
from tolka.integrations.stores.app_store import AppStore
from tolka.integrations.stores.play_store import PlayStore


@dataclass(frozen=True)
class Providers:
    chat_models: tuple[ChatModel, ...]
    clock: Clock
    dns_resolver: DnsResolver
    file_storage: FileStorage
    mailer: Mailer
    text_analyzer: TextAnalyzer
    ocr: OcrEngine
    oidc_client: OidcClient
    recognition: RecognitionRouter
    speaker_embedder: SpeakerEmbedder
    stream_capacity: StreamCapacity
    synthesizer: SpeechSynthesizer
    translator: Translator
    # Each is None unless it is configured.
    apple_identity: AppleIdentityClient | None
    google_identity: GoogleTokenVerifier | None
    app_store: AppStore | None
    play_store: PlayStore | None

    async def close(self) -> None:
        """Stops the processes and connections that the providers own."""
        for model in self.chat_models:
            await model.close()
        await self.oidc_client.close()
        await self.recognition.close()
        await self.translator.close()


def create_providers(settings: Settings) -> Providers:
    apple, google = settings.apple_sign_in, settings.google_sign_in
    dns_resolver = SystemDnsResolver()
    return Providers(
        chat_models=tuple(OpenAiCompatibleModel(model) for model in settings.assistant.models),
        clock=get_system_time,
        dns_resolver=dns_resolver,
        file_storage=FileStorage(settings.storage.url),
        mailer=Mailer(settings.mail),
        apple_identity=AppleIdentityClient(apple) if apple else None,
        google_identity=(
            GoogleTokenVerifier(google.client_ids, google.certificates_url) if google else None
        ),
        app_store=AppStore(settings.app_store) if settings.app_store else None,
        play_store=(
            PlayStore(settings.play_store, settings.public_url) if settings.play_store else None
        ),
        text_analyzer=create_text_analyzer(settings.analytics.spacy_model_directory),
        ocr=TesseractEngine(),
        oidc_client=OidcClient(create_public_transport(dns_resolver)),
        recognition=create_recognition_router(settings.speech, settings.models_directory),
        speaker_embedder=create_speaker_embedder(settings.models_directory),
        stream_capacity=create_stream_capacity(settings.speech),
        synthesizer=EspeakSynthesizer(),
        translator=create_translator(settings.translation, settings.models_directory),
    )
