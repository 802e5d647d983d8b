from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


async def get_client_address(request: Request) -> str:
    """Return the client's address, or its /64 for IPv6, since one subscriber holds all of it."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
