import onnx
import pytest

from dev.synthetic_speech import synthesize_pcm
from tolka.engines.audio import decode_pcm
from tolka.engines.speakers.clustering import SpeakerClusters, SpeakerLabeler
from tolka.engines.speakers.neural import NeuralSpeakerEmbedder
from tolka.engines.speakers.spectral import SpectralSpeakerEmbedder

CONVERSATION = [
    ("Good morning, how was your trip to London?", "rms"),
    ("It was wonderful, thank you for asking.", "slt"),
    ("The meeting starts in the large room upstairs.", "rms"),
    ("I will bring the new budget with me.", "slt"),
]
# Averages the filter bank over time and subtracts the mean over the bands.
SPEAKER_GRAPH = """
<ir_version: 8, opset_import: ["" : 13]>
speaker (float[N, T, 80] x) => (float[N, 80] embedding) {
    envelope = ReduceMean <axes = [1], keepdims = 0> (x)
    level = ReduceMean <axes = [1], keepdims = 1> (envelope)
    embedding = Sub (envelope, level)
}
"""


async def label_turns(labeler, turns):
    return [await labeler.label_utterance(decode_pcm(synthesize_pcm(*turn))) for turn in turns]


@pytest.fixture
def neural_embedder(tmp_path):
    model = onnx.parser.parse_model(SPEAKER_GRAPH)
    metadata = {"framework": "wespeaker", "language": "en", "sample_rate": "16000"}
    onnx.helper.set_model_props(model, metadata | {"output_dim": "80", "normalize_samples": "1"})
    onnx.save(model, tmp_path / "speaker.onnx")
    return NeuralSpeakerEmbedder(tmp_path / "speaker.onnx")


async def test_two_voices_get_two_labels():
    labels = await label_turns(SpeakerLabeler(SpectralSpeakerEmbedder()), CONVERSATION)

    assert labels == ["1", "2", "1", "2"]


async def test_one_voice_keeps_one_label():
    turns = [(text, "rms") for text, _ in CONVERSATION] + [("Yes.", "rms")]

    assert set(await label_turns(SpeakerLabeler(SpectralSpeakerEmbedder()), turns)) == {"1"}


async def test_labels_continue_from_serialized_clusters():
    first_labeler = SpeakerLabeler(SpectralSpeakerEmbedder())
    await label_turns(first_labeler, CONVERSATION[:2])
    state = SpeakerClusters.model_validate_json(first_labeler.state.model_dump_json())

    labels = await label_turns(SpeakerLabeler(SpectralSpeakerEmbedder(), state), CONVERSATION[3:])

    assert labels == ["2"]


async def test_neural_embeddings_of_one_voice_are_closer_than_of_two(neural_embedder):
    first, other_voice, same_voice = [
        await neural_embedder.embed(decode_pcm(synthesize_pcm(*turn))) for turn in CONVERSATION[:3]
    ]

    same_distance = neural_embedder.measure_distance(first - same_voice, (2, 2))

    assert same_distance < neural_embedder.measure_distance(first - other_voice, (2, 2))
