import asyncio
import socket
from typing import Protocol

import dns.asyncresolver
import dns.exception
import dns.resolver

from tolka.core.errors import UnavailableError

DNS_TIMEOUT_SECONDS = 5


class DnsUnavailableError(UnavailableError):
    code = "dns_unavailable"
    default_message = "The DNS lookup failed."


class DnsResolver(Protocol):
    async def resolve_addresses(self, host: str) -> list[str]:
        """Returns an empty list if `host` does not resolve."""

    async def resolve_text_records(self, name: str) -> list[str]: ...


class SystemDnsResolver:
    async def resolve_addresses(self, host: str) -> list[str]:
        try:
            entries = await asyncio.get_running_loop().getaddrinfo(
                host, None, type=socket.SOCK_STREAM
            )
        except (socket.gaierror, UnicodeError):
            return []
        return [str(socket_address[0]) for *_, socket_address in entries]

    async def resolve_text_records(self, name: str) -> list[str]:
        try:
            answer = await dns.asyncresolver.resolve(name, "TXT", lifetime=DNS_TIMEOUT_SECONDS)
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer):
            return []
        except dns.exception.DNSException as error:
            raise DnsUnavailableError from error
        return [b"".join(record.strings).decode(errors="replace") for record in answer]
