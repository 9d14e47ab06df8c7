"""An HTTP transport for URLs that users supply, which must not reach the server's own network."""

from ipaddress import IPv6Address, ip_address, ip_network

import httpx

from tolka.integrations.dns import DnsResolver

# These ranges embed an IPv4 address, which `is_global` does not examine.
IPV4_EMBEDDING_NETWORKS = (ip_network("64:ff9b::/96"), ip_network("::/96"))


class NonPublicUrlError(httpx.TransportError):
    pass


def is_public_address(value: str) -> bool:
    address = ip_address(value)
    if isinstance(address, IPv6Address):
        if any(address in network for network in IPV4_EMBEDDING_NETWORKS):
            return is_public_address(str(ip_address(address.packed[-4:])))
        if embedded_address := address.ipv4_mapped or address.sixtofour:
            return is_public_address(str(embedded_address))
        if address.is_site_local:
            return False
    return address.is_global and not address.is_multicast


class PublicHttpsTransport(httpx.AsyncBaseTransport):
    """Connects to the address that it checked, so a second DNS answer cannot redirect it."""

    def __init__(self, resolver: DnsResolver, transport: httpx.AsyncBaseTransport) -> None:
        self._resolver = resolver
        self._transport = transport

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if request.url.scheme != "https":
            raise NonPublicUrlError("The URL's scheme is not https.")
        host = request.url.raw_host.decode()
        addresses = await self._resolver.resolve_addresses(host)
        # One error for both cases, so that it does not reveal which internal names exist.
        if not addresses or not all(map(is_public_address, addresses)):
            raise NonPublicUrlError("The URL's host has no public address.")
        request.url = request.url.copy_with(host=addresses[0])
        request.extensions["sni_hostname"] = host
        return await self._transport.handle_async_request(request)

    async def aclose(self) -> None:
        await self._transport.aclose()


def create_public_transport(resolver: DnsResolver) -> PublicHttpsTransport:
    # The pool is keyed by address, so a kept connection could serve a host it was not verified for.
    limits = httpx.Limits(max_keepalive_connections=0)
    return PublicHttpsTransport(resolver, httpx.AsyncHTTPTransport(limits=limits))
