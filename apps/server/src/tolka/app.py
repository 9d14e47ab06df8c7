import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tolka.accounts.router import router as accounts_router
from tolka.analytics.router import router as analytics_router
from tolka.assistant.events import events as assistant_events
from tolka.assistant.generation import interrupt_generations
from tolka.assistant.router import router as assistant_router
from tolka.audit.access import audit_request
from tolka.auth.identity_router import router as identity_router
from tolka.auth.limits import IdleLockedError
from tolka.auth.router import router as auth_router
from tolka.billing.router import router as billing_router
from tolka.billing.store_router import router as store_router
from tolka.calls.events import events as calls_events
from tolka.calls.router import router as calls_router
from tolka.contacts.events import events as contacts_events
from tolka.contacts.router import router as contacts_router
from tolka.context import AppContext
from tolka.core.body_limit import BodyLimitMiddleware
from tolka.core.error_handlers import add_error_handlers
from tolka.core.errors import (
    InvalidRequestError,
    RateLimitedError,
    UnauthorizedError,
    UnavailableError,
    declare_errors,
)
from tolka.core.metrics import RequestMetricsMiddleware
from tolka.core.settings import Settings
from tolka.dictation.router import router as dictation_router
from tolka.exports.router import router as exports_router
from tolka.files.router import router as files_router
from tolka.healthcare.router import router as healthcare_router
from tolka.meetings.router import router as meetings_router
from tolka.messages.events import events as messages_events
from tolka.messages.router import router as messages_router
from tolka.operations.router import router as operations_router
from tolka.organizations.audit_router import router as audit_router
from tolka.organizations.events import events as organizations_events
from tolka.organizations.router import router as organizations_router
from tolka.providers import Providers
from tolka.realtime.event_table import EventTable
from tolka.realtime.gateway import SocketGateway
from tolka.reports.router import router as reports_router
from tolka.rooms.events import events as rooms_events
from tolka.rooms.router import router as rooms_router
from tolka.sessions.phrasebook_router import router as phrasebook_router
from tolka.sessions.router import router as sessions_router
from tolka.speech.events import events as speech_events
from tolka.speech.router import router as speech_router
from tolka.speech.streams import detach_streams
from tolka.sso.admin_router import router as sso_admin_router
from tolka.sso.router import router as sso_router
from tolka.storage.router import router as storage_router
from tolka.translation.router import router as translation_router

ROUTERS = [
    accounts_router,
    analytics_router,
    assistant_router,
    audit_router,
    auth_router,
    billing_router,
    calls_router,
    dictation_router,
    contacts_router,
    meetings_router,
    messages_router,
    phrasebook_router,
    exports_router,
    files_router,
    identity_router,
    healthcare_router,
    operations_router,
    organizations_router,
    reports_router,
    rooms_router,
    sessions_router,
    speech_router,
    sso_admin_router,
    sso_router,
    storage_router,
    store_router,
    translation_router,
]
EVENT_TABLES: list[EventTable] = [
    assistant_events,
    calls_events,
    contacts_events,
    messages_events,
    organizations_events,
    rooms_events,
    speech_events,
]
STREAMED_BODY_ROUTE_NAMES = {
    "transcribe_assistant_dictation",
    "transcribe_dictation",
    "upload_file",
}


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    # A full collection would otherwise traverse every imported module, which stalls the event loop.
    gc.freeze()
    yield
    await interrupt_generations(context)
    await context.sockets.server.shutdown()
    await detach_streams(context)
    await context.close()


def create_api() -> FastAPI:
    """Builds the routes alone, which is all that the OpenAPI file needs."""
    api = FastAPI(
        title="Tolka",
        version="1",
        lifespan=manage_lifespan,
        dependencies=[Depends(audit_request, scope="function")],
        # The interactive pages load their scripts from a third party.
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses=declare_errors(
            UnauthorizedError,
            IdleLockedError,
            InvalidRequestError,
            RateLimitedError,
            UnavailableError,
        ),
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    context = AppContext(settings, providers, serves_sockets=True)
    app = create_api()
    app.state.context = context
    SocketGateway(context, EVENT_TABLES)
    app.router.add_websocket_route("/socket.io/", socketio.ASGIApp(context.sockets.server))
    app.add_middleware(BodyLimitMiddleware, exempt_route_names=STREAMED_BODY_ROUTE_NAMES)
    app.add_middleware(RequestMetricsMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
