from enum import StrEnum

from tolka.core.schemas import ApiModel
from tolka.engines.analytics.base import EntityType, Sentiment


class EntityView(ApiModel):
    text: str
    type: EntityType


class Analytics(ApiModel):
    sentiment: Sentiment
    key_phrases: list[str]
    entities: list[EntityView]


class AnalyticsStatus(StrEnum):
    READY = "ready"
    PENDING = "pending"
    # The plan does not include analytics.
    LOCKED = "locked"
    # The session has no text that is in English or can be translated into it.
    UNAVAILABLE = "unavailable"


class AnalyticsResponse(ApiModel):
    status: AnalyticsStatus
    analytics: Analytics | None = None
