from tolka.core.errors import ApiError


class StorageFullError(ApiError):
    status_code = 413
    code = "storage_full"
    default_message = "The file would exceed the storage quota."
