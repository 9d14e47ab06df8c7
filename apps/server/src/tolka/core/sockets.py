"""Delivery of Socket.IO events to clients on any API process."""

import json
from uuid import UUID

import socketio
from redis.asyncio import Redis

from tolka.core.schemas import ApiModel
from tolka.core.settings import Settings
from tolka.core.socket_fan_out import RedisFanOutManager

MAX_PACKET_LENGTH = 1_000_000
SOCKET_INDEX_LIFETIME_SECONDS = 24 * 60 * 60


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_sign_in_room(sign_in_id: UUID) -> str:
    return f"sign-in:{sign_in_id}"


class SocketHub:
    def __init__(self, settings: Settings, redis: Redis, *, write_only: bool) -> None:
        self._redis = redis
        self._allowed_origins = [settings.public_url, *settings.allowed_origins]
        self._key_prefix = f"{settings.redis_prefix}:sockets"
        self._fan_out = RedisFanOutManager(redis, self._key_prefix, write_only=write_only)
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self._fan_out,
            max_http_buffer_size=MAX_PACKET_LENGTH,
            # The default decoder drops an event with an integer of over 100 digits, with no ack.
            json=json,
            transports=["websocket"],
            cors_allowed_origins=self._is_origin_allowed,
        )

    async def emit_to_room(
        self,
        room: str | list[str],
        event: str,
        payload: ApiModel,
        skip_socket_id: str | None = None,
    ) -> None:
        await self.server.emit(
            event, payload.model_dump(mode="json"), to=room, skip_sid=skip_socket_id
        )

    async def emit_to_user(self, user_id: UUID, event: str, payload: ApiModel) -> None:
        await self.emit_to_room(get_user_room(user_id), event, payload)

    async def add_socket(self, socket_id: str, user_id: UUID, sign_in_id: UUID) -> None:
        await self.server.enter_room(socket_id, get_user_room(user_id))
        await self.server.enter_room(socket_id, get_sign_in_room(sign_in_id))
        key = self._get_index_key(sign_in_id)
        async with self._redis.pipeline() as pipeline:
            pipeline.sadd(key, socket_id)
            pipeline.expire(key, SOCKET_INDEX_LIFETIME_SECONDS)
            await pipeline.execute()

    async def remove_socket(self, socket_id: str, sign_in_id: UUID) -> None:
        await self._redis.srem(self._get_index_key(sign_in_id), socket_id)  # type: ignore[misc]

    async def disconnect_sign_in(self, sign_in_id: UUID) -> None:
        socket_ids = await self._redis.smembers(self._get_index_key(sign_in_id))  # type: ignore[misc]
        for socket_id in socket_ids:
            await self.server.disconnect(socket_id.decode())

    async def close(self) -> None:
        await self._fan_out.close()

    def _is_origin_allowed(self, origin: str | None, environ: dict[str, str]) -> bool:
        """React Native sends the address that it connects to, such as 10.0.2.2 in an emulator."""
        host = environ.get("HTTP_HOST")
        return origin in (*self._allowed_origins, f"http://{host}", f"https://{host}")

    def _get_index_key(self, sign_in_id: UUID) -> str:
        return f"{self._key_prefix}:{sign_in_id}"
