from sqlalchemy import func
from sqlmodel import select

from tolka.audit.service import Authorization, build_event, is_audited
from tolka.context import AppContext
from tolka.core.encryption import VERSION_SIZE
from tolka.models.audit import AuditAction
from tolka.models.billing import Subscription
from tolka.models.user import User

BATCH_SIZE = 500


async def rotate_master_key(context: AppContext, authorization: Authorization) -> int:
    """Wraps each data key under the newest master key, and returns how many it changed.

    The content is not re-encrypted, so the server keeps running. A run can be repeated.
    """
    keyring = context.keyring
    key_version = func.substr(User.wrapped_data_key, 1, VERSION_SIZE)
    statement = (
        select(User, Subscription.plan)
        .outerjoin(Subscription)
        .where(key_version != keyring.current_version.to_bytes(VERSION_SIZE))
        .limit(BATCH_SIZE)
    )
    key_count = 0
    while True:
        async with context.database.begin() as db_session:
            rows = (await db_session.exec(statement)).all()
            for user, plan in rows:
                user.wrapped_data_key = keyring.rewrap_key(user.wrapped_data_key, user.id)
                if is_audited(user, plan):
                    action, operation = AuditAction.ROTATE_KEY, "rotate_master_key"
                    db_session.add(
                        build_event(context, user, action, operation, user.id, authorization)
                    )
        if not rows:
            return key_count
        key_count += len(rows)
