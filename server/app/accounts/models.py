from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.database import Base
from app.language import Language
from app.organizations.models import Organization
from app.schemas import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH


class Role(StrEnum):
    MEMBER = auto()
    REVIEWER = auto()


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (Index(None, "organization_id", "role"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Binary, because the table's collation would give josé@ and jose@ the same account.
    email: Mapped[str] = mapped_column(
        String(MAX_EMAIL_LENGTH, collation="utf8mb4_bin"), unique=True
    )
    display_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH), default="")
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    organization_id: Mapped[UUID | None] = mapped_column(ForeignKey(Organization.id))
    role: Mapped[Role | None]
    created_at: Mapped[datetime]

    organization: Mapped[Organization | None] = relationship()

    @property
    def name_or_email(self) -> str:
        return self.display_name or self.email
