from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base
from app.schemas import MAX_NAME_LENGTH

JOIN_CODE_LENGTH = 8


class PlanStatus(StrEnum):
    ACTIVE = auto()
    INACTIVE = auto()


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    plan_status: Mapped[PlanStatus]
    join_code: Mapped[str] = mapped_column(
        String(JOIN_CODE_LENGTH, collation="utf8mb4_bin"), unique=True
    )
    logo_version: Mapped[str | None] = mapped_column(String(32))
    created_at: Mapped[datetime]

    @property
    def formatted_join_code(self) -> str:
        return f"{self.join_code[:4]}-{self.join_code[4:]}"
