from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account
from app.database import Base
from app.schemas import MAX_EMAIL_LENGTH


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(
        String(MAX_EMAIL_LENGTH, collation="utf8mb4_bin"), primary_key=True
    )
    code_hash: Mapped[str] = mapped_column(String(128))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """A token is valid only while its row exists, so deleting the row revokes it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
