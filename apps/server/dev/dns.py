class MemoryDnsResolver:
    """Answers from its tables and sends no query."""

    def __init__(self) -> None:
        self.addresses: dict[str, list[str]] = {}
        self.text_records: dict[str, list[str]] = {}

    async def resolve_addresses(self, host: str) -> list[str]:
        return self.addresses.get(host, [])

    async def resolve_text_records(self, name: str) -> list[str]:
        return self.text_records.get(name, [])
