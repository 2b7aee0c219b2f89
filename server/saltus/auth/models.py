from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from saltus.database import Base, UuidString, generate_id

CodePurpose = Literal["verification", "reset"]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UuidString] = mapped_column(primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    # A token is valid only while it carries this value. A password reset increments it.
    token_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UuidString] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    token_version: Mapped[int]
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    account_id: Mapped[UuidString] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(Text, primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
