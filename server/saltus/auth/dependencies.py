from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from saltus.auth.models import Account
from saltus.auth.tokens import (
    InvalidTokenError,
    TokenClaims,
    authenticate_access_token,
    decode_access_token,
)
from saltus.rate_limits import get_rate_limiters

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_access_token(credentials: Credentials) -> str:
    if credentials is None:
        raise InvalidTokenError
    return credentials.credentials


def get_current_account(credentials: Credentials) -> Account:
    return authenticate_access_token(get_access_token(credentials))


async def get_token_claims(credentials: Credentials) -> TokenClaims:
    return decode_access_token(get_access_token(credentials))


async def enforce_client_rate_limit(request: Request) -> None:
    get_rate_limiters().client.record_request(request.client.host if request.client else "")


CurrentAccount = Annotated[Account, Depends(get_current_account)]
# For an endpoint that calls `get_token_account` in its own transaction.
AccessTokenClaims = Annotated[TokenClaims, Depends(get_token_claims)]
ClientRateLimit = Depends(enforce_client_rate_limit)
