"""Charges for a stream of audio: reserved a minute at a time, and rounded once per Session."""

import time
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.costs import AUDIO_SECONDS_PER_TOKEN, compute_audio_cost
from tolka.billing.metering import renew_reservation, reserve_tokens
from tolka.context import AppContext
from tolka.models.billing import TokenReservation, UsageMode
from tolka.models.user import User

MS_PER_TOKEN = AUDIO_SECONDS_PER_TOKEN * 1000
_MINUTE_TOKENS = compute_audio_cost(60)
# The next minute is reserved this early, which is also the shortest low-balance warning.
_RENEWAL_MARGIN_MS = 18_000


def compute_stream_cost(audio_ms: int, prior_ms: int = 0) -> int:
    """Return the cost of `audio_ms` in a Session that has already paid for `prior_ms`."""
    return compute_audio_cost((prior_ms + audio_ms) / 1000) - compute_audio_cost(prior_ms / 1000)


async def reserve_first_minute(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    mode: UsageMode,
    session_id: UUID | None,
) -> TokenReservation:
    return await reserve_tokens(
        db_session,
        context,
        user,
        _MINUTE_TOKENS,
        mode,
        session_id=session_id,
        minimum_token_count=1,
    )


class AudioMeter:
    def __init__(
        self, context: AppContext, reservation: TokenReservation, prior_ms: int = 0
    ) -> None:
        self._context = context
        self._reservation_id = reservation.id
        self._reserved_tokens = reservation.total_tokens
        self._prior_ms = prior_ms
        self._is_balance_low = reservation.total_tokens < _MINUTE_TOKENS
        # The first record is due at once, so that a low balance is reported from the start.
        self._recorded_ms = -MS_PER_TOKEN
        self._recorded_time = time.monotonic()

    @property
    def limit_ms(self) -> int:
        """The duration that the reservation pays for."""
        paid_tokens = compute_stream_cost(self._prior_ms) + self._reserved_tokens
        return paid_tokens * MS_PER_TOKEN - self._prior_ms

    def get_remaining_seconds(self, processed_ms: int) -> int | None:
        """Return None unless the balance was too low for the last reservation."""
        return max(0, self.limit_ms - processed_ms) // 1000 if self._is_balance_low else None

    def is_record_due(self, processed_ms: int) -> bool:
        """Whether `MS_PER_TOKEN` of audio or of real time has passed since `record_usage`."""
        elapsed_ms = (time.monotonic() - self._recorded_time) * 1000
        return max(processed_ms - self._recorded_ms, elapsed_ms) >= MS_PER_TOKEN

    async def record_usage(
        self, db_session: AsyncSession, *, processed_ms: int, billable_ms: int
    ) -> None:
        """Call whenever `is_record_due`. `billable_ms` is charged after a process crash."""
        self._recorded_ms, self._recorded_time = processed_ms, time.monotonic()
        needs_tokens = self.limit_ms - processed_ms < _RENEWAL_MARGIN_MS
        reservation = await renew_reservation(
            db_session,
            self._context,
            self._reservation_id,
            measured_tokens=compute_stream_cost(billable_ms, self._prior_ms),
            additional_tokens=_MINUTE_TOKENS if needs_tokens else 0,
        )
        if needs_tokens:
            self._is_balance_low = reservation.total_tokens - self._reserved_tokens < _MINUTE_TOKENS
        self._reserved_tokens = reservation.total_tokens
