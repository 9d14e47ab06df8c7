from datetime import datetime
from uuid import UUID

from tolka.core.schemas import ApiModel
from tolka.models.export import DataExport, ExportStatus


class ExportView(ApiModel):
    id: UUID
    status: ExportStatus
    part_count: int
    size_bytes: int
    created_at: datetime
    expires_at: datetime | None

    @classmethod
    def from_export(cls, export: DataExport, now: datetime) -> "ExportView":
        is_expired = export.expires_at is not None and export.expires_at <= now
        return cls(
            **export.model_dump(exclude={"status"}),
            status=ExportStatus.EXPIRED if is_expired else export.status,
            part_count=len(export.file_ids),
        )


class LatestExport(ApiModel):
    export: ExportView | None
