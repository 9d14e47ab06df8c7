from io import BytesIO
from zipfile import ZipFile


async def get_export(account):
    return (await account.client.get("/export")).json()["export"]


async def download_entries(account):
    export, entries = await get_export(account), {}
    for part_index in range(export["partCount"]):
        response = await account.client.get(f"/export/{export['id']}/parts/{part_index}")
        with ZipFile(BytesIO(response.content)) as part:
            entries |= {name: part.read(name).decode() for name in part.namelist()}
    return entries
