from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from saltus.auth.models import Account
from saltus.auth.tokens import InvalidTokenError, authenticate_access_token
from saltus.rate_limits import get_rate_limiters

bearer_scheme = HTTPBearer(auto_error=False)


def get_current_account(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Account:
    if credentials is None:
        raise InvalidTokenError
    return authenticate_access_token(credentials.credentials)


async def limit_client(request: Request) -> None:
    get_rate_limiters().client.record_request(request.client.host if request.client else "")


CurrentAccount = Annotated[Account, Depends(get_current_account)]
ClientRateLimit = Depends(limit_client)
