from dev.scripted_recognizer import ScriptedRecognizer
from dev.stream_client import start_stream
from dev.synthetic_speech import create_silence, synthesize_pcm
from tolka.engines.recognition.base import RecognitionEngineError

CHEST_PAIN = "I have chest pain."
STATION = "Where is the train station?"
DINNER = "We need a table for dinner."


class CrashingRecognizer(ScriptedRecognizer):
    name = "crashing"

    def __init__(self, languages=("en",)):
        super().__init__({language: [""] for language in languages})

    def create_decoder(self, language):
        return self

    async def decode(self, audio, *, is_final):
        raise RecognitionEngineError("crashed")


def speak_sentences(*sentences, voice="rms"):
    return b"".join(synthesize_pcm(text, voice) + create_silence(0.8) for text in sentences)


def pad_to_seconds(pcm, seconds):
    return pcm + create_silence(seconds)[len(pcm) :]


async def record_stream(socket, pcm, **fields):
    stream = await start_stream(socket, **fields)
    await stream.send_audio(pcm)
    return await stream.stop()


def get_final_segments(socket):
    return [final["segment"] for final in socket.received["stream:final"]]


async def get_session(account, session_id):
    return (await account.client.get(f"/sessions/{session_id}")).json()


async def get_transcript(account, session_id):
    session = await get_session(account, session_id)
    return [segment["sourceText"] for segment in session["segments"]]
