"""The token cost of each kind of usage."""

from math import ceil

CHARACTERS_PER_TOKEN = 100
AUDIO_SECONDS_PER_TOKEN = 6
MODEL_TOKENS_PER_TOKEN = 100


def compute_text_cost(character_count: int) -> int:
    return ceil(character_count / CHARACTERS_PER_TOKEN)


def compute_audio_cost(duration_seconds: float) -> int:
    return ceil(duration_seconds / AUDIO_SECONDS_PER_TOKEN)


def compute_chat_cost(model_token_count: int) -> int:
    return ceil(model_token_count / MODEL_TOKENS_PER_TOKEN)
