import numpy as np
from pydantic import BaseModel

from tolka.engines.audio import SAMPLE_RATE, Samples
from tolka.engines.speakers.base import Embedding, SpeakerEmbedder

MAX_SPEAKER_COUNT = 8
# A shorter utterance is too little evidence for a new voice, and joins the nearest known one.
_MIN_NEW_SPEAKER_SECONDS = 1.0


class SpeakerCluster(BaseModel):
    centroid: list[float]
    duration_seconds: float


class SpeakerClusters(BaseModel):
    """The voices heard so far. These are voiceprints: delete them when the session ends."""

    embedder_name: str
    clusters: list[SpeakerCluster] = []


class SpeakerLabeler:
    """Online clustering of one session's utterances. Labels are "1", "2"… by first appearance."""

    def __init__(self, embedder: SpeakerEmbedder, state: SpeakerClusters | None = None) -> None:
        self._embedder = embedder
        # Vectors of different embedders are not comparable.
        if state is None or state.embedder_name != embedder.name:
            state = SpeakerClusters(embedder_name=embedder.name)
        self.state = state

    async def label_utterance(self, audio: Samples) -> str:
        embedding = await self._embedder.embed(audio)
        return str(self.assign_cluster(embedding, len(audio) / SAMPLE_RATE) + 1)

    def assign_cluster(self, embedding: Embedding, duration_seconds: float) -> int:
        """Add the utterance to the nearest cluster or to a new one, and return its index."""
        clusters = self.state.clusters
        distances = [
            self._embedder.measure_distance(
                embedding - np.array(cluster.centroid, dtype=np.float32),
                (duration_seconds, cluster.duration_seconds),
            )
            for cluster in clusters
        ]
        can_add = duration_seconds >= _MIN_NEW_SPEAKER_SECONDS and len(clusters) < MAX_SPEAKER_COUNT
        if not clusters or (can_add and min(distances) > 1):
            centroid = embedding.tolist()
            clusters.append(SpeakerCluster(centroid=centroid, duration_seconds=duration_seconds))
            return len(clusters) - 1

        index = int(np.argmin(distances))
        nearest = clusters[index]
        weights = [nearest.duration_seconds, duration_seconds]
        nearest.centroid = np.average([nearest.centroid, embedding], 0, weights).tolist()
        nearest.duration_seconds += duration_seconds
        return index
