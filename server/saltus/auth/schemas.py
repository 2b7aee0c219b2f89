from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from saltus.auth.passwords import MAX_PASSWORD_BYTES
from saltus.schemas import ApiModel, EmailAddress, Id, Name, Text, Timestamp


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must have at most {MAX_PASSWORD_BYTES} UTF-8 bytes")
    return password


NewPassword = Annotated[
    Text,
    Field(min_length=8, description=f"At most {MAX_PASSWORD_BYTES} UTF-8 bytes."),
    AfterValidator(check_password_size),
]
Code = Annotated[Text, StringConstraints(strip_whitespace=True), Field(description="Six digits.")]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: Name


class SignInRequest(ApiModel):
    email: EmailAddress
    password: Text


class RefreshTokenRequest(ApiModel):
    refresh_token: Text


class ResetRequest(ApiModel):
    email: EmailAddress


class ResetConfirmRequest(ApiModel):
    email: EmailAddress
    code: Code
    password: NewPassword


class VerifyConfirmRequest(ApiModel):
    code: Code


class DeleteAccountRequest(ApiModel):
    password: Text


class Assessor(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: Id
    email: str
    display_name: str
    created_at: Timestamp
    email_verified: bool


class AccountResponse(ApiModel):
    assessor: Assessor


class RefreshResponse(AccountResponse):
    access_token: str


class SignInResponse(RefreshResponse):
    refresh_token: str
