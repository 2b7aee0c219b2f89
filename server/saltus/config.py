"""Settings, read from environment variables of the same name. README.md describes each."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What migrations and the restore command need, which excludes the secrets."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    database_lock_timeout_seconds: PositiveFloat = 10


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    access_token_lifetime_seconds: PositiveInt = 15 * 60
    bcrypt_cost: int = Field(12, ge=4, le=31)
    cors_origins: Annotated[list[str], NoDecode] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str = "localhost"
    smtp_port: PositiveInt = 587
    smtp_tls: Literal["starttls", "implicit", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = "Saltus <saltus@localhost>"
    mail_retry_seconds: PositiveFloat = 5
    attachment_directory: Path = Path("attachments")

    rate_limit_client_per_minute: PositiveInt = 60
    rate_limit_address_per_minute: PositiveInt = 10
    rate_limit_code_mails_per_hour: PositiveInt = 5
    rate_limit_invitations_per_hour: PositiveInt = 30
    rate_limit_report_mails_per_hour: PositiveInt = 200

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


@cache
def get_settings() -> Settings:
    return Settings()
