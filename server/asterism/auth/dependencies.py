from ipaddress import IPv4Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from asterism.auth.sessions import TokenClaims, authenticate_user, decode_token
from asterism.database import AppDatabase, DatabaseSession
from asterism.errors import UnauthorizedError
from asterism.settings import AppSettings
from asterism.users.models import User

LOOPBACK_IP = "127.0.0.1"
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def decode_bearer_token(credentials: BearerCredentials, settings: AppSettings) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return decode_token(credentials.credentials, settings.jwt_secret)


# Only the signature is checked. `authenticate_user` checks that the session has not ended.
BearerClaims = Annotated[TokenClaims, Depends(decode_bearer_token)]


def get_current_user(claims: BearerClaims, session: DatabaseSession) -> User:
    return authenticate_user(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_detached_user(claims: BearerClaims, database: AppDatabase) -> User:
    return await database.run_in_session(authenticate_user, claims)


# For a route that waits on the network: unlike `CurrentUser`, it holds no database connection.
DetachedUser = Annotated[User, Depends(get_detached_user)]


def normalize_ip(host: str) -> str:
    """Reduce an IPv6 address to its network, because a subscriber can use any address in it."""
    try:
        address = ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def get_client_ip(request: Request, settings: AppSettings) -> str:
    host = request.client.host if request.client else LOOPBACK_IP
    # Without a configured proxy, uvicorn still applies X-Forwarded-For from a loopback peer.
    is_forwarded = any(host in value for value in request.headers.getlist("x-forwarded-for"))
    if is_forwarded and settings.forwarded_allow_ips is None:
        return LOOPBACK_IP
    return normalize_ip(host)


ClientIp = Annotated[str, Depends(get_client_ip)]
