from pydantic import BaseModel


class StorageSettings(BaseModel):
    # A directory, or an fsspec URL such as s3://bucket/prefix. The API and workers must share it.
    url: str
