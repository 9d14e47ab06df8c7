from tolka.core.errors import ConflictError, ForbiddenError, NotFoundError


class RoomNotFoundError(NotFoundError):
    code = "room_not_found"
    default_message = "No room has this code."


class RoomEndedError(ConflictError):
    code = "room_ended"
    default_message = "The room has ended."


class RoomLockedError(ForbiddenError):
    code = "room_locked"
    default_message = "The host has locked the room."


class RoomFullError(ConflictError):
    code = "room_full"
    default_message = "The room has reached its maximum number of participants."


class RemovedFromRoomError(ForbiddenError):
    code = "room_removed"
    default_message = "The host has removed the caller from the room."


class NotHostError(ForbiddenError):
    code = "not_room_host"
    default_message = "Only the host can lock or end the room, or remove another participant."
