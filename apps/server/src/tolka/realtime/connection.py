from dataclasses import dataclass

from tolka.auth.service import Principal
from tolka.context import AppContext
from tolka.core.schemas import ApiModel
from tolka.models.user import User


@dataclass(eq=False)
class Connection:
    """An authenticated socket of this process. It is hashable, to key per-connection state."""

    context: AppContext
    socket_id: str
    principal: Principal

    @property
    def user(self) -> User:
        return self.principal.user

    async def emit(self, event: str, payload: ApiModel) -> None:
        """Sends directly, so the payload does not pass through Redis."""
        await self.context.sockets.server.emit(
            event, payload.model_dump(mode="json"), to=self.socket_id, ignore_queue=True
        )

    async def enter_room(self, room: str) -> None:
        await self.context.sockets.server.enter_room(self.socket_id, room)

    async def leave_room(self, room: str) -> None:
        await self.context.sockets.server.leave_room(self.socket_id, room)
