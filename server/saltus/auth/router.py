from fastapi import APIRouter, status
from sqlalchemy.orm import Session

from saltus.auth import codes, service, tokens
from saltus.auth.dependencies import ClientRateLimit, CurrentAccount
from saltus.auth.models import Account
from saltus.auth.schemas import (
    AccountResponse,
    Assessor,
    DeleteAccountRequest,
    RefreshResponse,
    RefreshTokenRequest,
    ResetConfirmRequest,
    ResetRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    VerifyConfirmRequest,
)
from saltus.database import DatabaseSession
from saltus.errors import describe_errors
from saltus.mail.dependencies import MailDelivery
from saltus.rate_limits import get_rate_limiters

router = APIRouter(prefix="/auth", tags=["auth"])


def issue_tokens(db: Session, account: Account) -> SignInResponse:
    return SignInResponse(
        access_token=tokens.create_access_token(account),
        refresh_token=tokens.create_refresh_token(db, account),
        assessor=Assessor.model_validate(account),
    )


@router.post(
    "/signup",
    status_code=status.HTTP_201_CREATED,
    dependencies=[ClientRateLimit, MailDelivery],
    responses=describe_errors(409, 429),
)
def sign_up(body: SignUpRequest, db: DatabaseSession) -> SignInResponse:
    get_rate_limiters().address.record_request(body.email)
    account = service.create_account(db, body.email, body.password, body.display_name)
    response = issue_tokens(db, account)
    db.commit()
    return response


@router.post("/signin", dependencies=[ClientRateLimit], responses=describe_errors(401, 429))
def sign_in(body: SignInRequest, db: DatabaseSession) -> SignInResponse:
    get_rate_limiters().address.record_request(body.email)
    account = service.authenticate_password(db, body.email, body.password)
    response = issue_tokens(db, account)
    db.commit()
    return response


@router.post("/refresh", responses=describe_errors(401))
def refresh_access_token(body: RefreshTokenRequest, db: DatabaseSession) -> RefreshResponse:
    account = tokens.authenticate_refresh_token(db, body.refresh_token)
    db.commit()
    return RefreshResponse(
        access_token=tokens.create_access_token(account), assessor=Assessor.model_validate(account)
    )


@router.post("/signout", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(body: RefreshTokenRequest, db: DatabaseSession) -> None:
    tokens.revoke_refresh_token(db, body.refresh_token)
    db.commit()


@router.post(
    "/reset-request",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[ClientRateLimit, MailDelivery],
    responses=describe_errors(429),
)
def request_reset(body: ResetRequest, db: DatabaseSession) -> None:
    """The response is the same whether or not the account exists."""
    get_rate_limiters().code_mail.record_request(body.email)
    service.request_reset(db, body.email)
    db.commit()


@router.post(
    "/reset-confirm",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[ClientRateLimit, MailDelivery],
    responses=describe_errors(400, 429),
)
def confirm_reset(body: ResetConfirmRequest, db: DatabaseSession) -> None:
    """Sets the password, verifies the address and revokes every earlier token."""
    get_rate_limiters().address.record_request(body.email)
    service.reset_password(db, body.email, body.code, body.password)
    db.commit()


@router.post(
    "/verify-request",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[ClientRateLimit, MailDelivery],
    responses=describe_errors(401, 429),
)
def request_verification(db: DatabaseSession, account: CurrentAccount) -> None:
    get_rate_limiters().code_mail.record_request(account.email)
    if not account.email_verified:
        codes.send_code(db, account, "verification")
        db.commit()


@router.post(
    "/verify-confirm",
    dependencies=[ClientRateLimit, MailDelivery],
    responses=describe_errors(400, 401, 429),
)
def confirm_verification(
    body: VerifyConfirmRequest, db: DatabaseSession, account: CurrentAccount
) -> AccountResponse:
    get_rate_limiters().address.record_request(account.email)
    verified_account = service.verify_address(db, account, body.code)
    db.commit()
    return AccountResponse(assessor=Assessor.model_validate(verified_account))


@router.get("/account", responses=describe_errors(401))
def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse(assessor=Assessor.model_validate(account))


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[ClientRateLimit],
    responses=describe_errors(401, 403, 429),
)
def delete_account(
    body: DeleteAccountRequest, db: DatabaseSession, account: CurrentAccount
) -> None:
    """Erases the account and all that it owns. A wrong password returns 403."""
    get_rate_limiters().address.record_request(account.email)
    service.delete_account(db, account, body.password)
    db.commit()
