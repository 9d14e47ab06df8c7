from uuid import UUID

from tolka.analytics.service import compute_analytics
from tolka.context import AppContext
from tolka.job_table import JobTable

jobs = JobTable()


@jobs.register()
async def analyze_session(context: AppContext, session_id: UUID) -> None:
    await compute_analytics(context, session_id)
