"""Tells an outage of PostgreSQL or Redis, which a retry overcomes, from a defect."""

import asyncpg
import redis.exceptions
import sqlalchemy.exc

OUTAGE_ERRORS = (
    ConnectionError,
    asyncpg.ConnectionDoesNotExistError,
    asyncpg.OperatorInterventionError,
    asyncpg.TooManyConnectionsError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


def is_outage(exception: BaseException) -> bool:
    if isinstance(exception, sqlalchemy.exc.DBAPIError) and exception.connection_invalidated:
        return True
    return isinstance(exception, OUTAGE_ERRORS)
