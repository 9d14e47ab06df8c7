import asyncio

import pytest

from dev.scripted_recognizer import ScriptedRecognizer
from dev.synthetic_speech import create_silence, split_chunks, synthesize_pcm
from tests.speech.support import CHEST_PAIN, STATION, pad_to_seconds, speak_sentences
from tolka.engines.audio import decode_pcm
from tolka.engines.recognition.capacity import CapacityExceededError, StreamCapacity
from tolka.engines.recognition.router import RecognitionRoute
from tolka.speech.pipeline import AudioOverflowError, AudioProgress, FinalCaption, SpeechPipeline
from tolka.speech.segmenter import UtteranceSegmenter


def create_pipeline():
    return SpeechPipeline(RecognitionRoute("en", [ScriptedRecognizer({"en": ["Hello."]})]))


def create_capacity():
    return StreamCapacity(
        thread_count=2, streams_per_thread=4, max_streams_per_owner=1, update_interval_seconds=0.2
    )


def find_utterance_spans(pcm, chunk_bytes=3_200):
    segmenter = UtteranceSegmenter()
    chunks = map(decode_pcm, split_chunks(pcm, chunk_bytes))
    utterances = [utterance for chunk in chunks for utterance in segmenter.append_audio(chunk)]
    return [(utterance.start_ms, utterance.end_ms) for utterance in utterances + segmenter.flush()]


def test_utterances_do_not_depend_on_the_chunk_size():
    pcm = speak_sentences(CHEST_PAIN, STATION)

    assert find_utterance_spans(pcm, 334) == find_utterance_spans(pcm, 32_000)


def test_speech_without_a_pause_is_cut_with_no_audio_lost():
    pcm = synthesize_pcm("we need a table for dinner and " * 9)

    (start_ms, cut_ms), (next_start_ms, _), *_ = find_utterance_spans(pcm)

    assert cut_ms - start_ms <= 12_000
    assert next_start_ms == cut_ms


def test_audio_past_the_buffer_limit_is_refused():
    pipeline = create_pipeline()
    pipeline.feed_audio(create_silence(60))

    with pytest.raises(AudioOverflowError):
        pipeline.feed_audio(create_silence(0.1))


async def test_60_minutes_with_long_pauses_lose_no_utterance_with_a_scripted_recognizer():
    minute = pad_to_seconds(speak_sentences(STATION), 60)
    pipeline = create_pipeline()
    pipeline.feed_audio(minute)
    start_minutes, retained_ms = [], []

    async with asyncio.timeout(600):
        async for event in pipeline.generate_events():
            if isinstance(event, FinalCaption):
                start_minutes.append(round(event.start_ms / 60_000))
            elif isinstance(event, AudioProgress):
                retained_ms.append(event.processed_ms - event.committed_ms)
                if event.processed_ms == 60 * 60_000:
                    pipeline.close_input()
                elif event.processed_ms % 60_000 == 0:
                    pipeline.feed_audio(minute)

    assert start_minutes == list(range(60))
    assert max(retained_ms) < 3_000


def test_update_interval_lengthens_when_streams_outnumber_threads():
    capacity = create_capacity()
    for owner in range(4):
        capacity.acquire_slot(owner)

    assert capacity.get_update_interval() == 0.4


def test_one_owner_cannot_take_every_slot():
    capacity = create_capacity()
    capacity.acquire_slot("owner")

    with pytest.raises(CapacityExceededError):
        capacity.acquire_slot("owner")
