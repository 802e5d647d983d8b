"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None

UUID = sa.Uuid(native_uuid=False)
TIMESTAMP = mysql.DATETIME(fsp=6)
EMAIL = sa.String(254, collation="utf8mb4_bin")


def create_table(name: str, *items: SchemaItem) -> None:
    # Some MySQL builds default to utf8mb3, which cannot store emoji.
    op.create_table(name, *items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_unicode_ci")


def create_account_foreign_key() -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE")


def upgrade() -> None:
    create_table(
        "organizations",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("name", sa.String(60), nullable=False),
        sa.Column("plan_status", sa.Enum("active", "inactive"), nullable=False),
        sa.Column("join_code", sa.String(8, collation="utf8mb4_bin"), nullable=False, unique=True),
        sa.Column("logo_version", sa.String(32)),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )
    create_table(
        "accounts",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("email", EMAIL, nullable=False, unique=True),
        sa.Column("display_name", sa.String(60), nullable=False),
        sa.Column("language", sa.Enum("en", "es"), nullable=False),
        sa.Column("organization_id", UUID, sa.ForeignKey("organizations.id")),
        sa.Column("role", sa.Enum("member", "reviewer")),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "organization_id", "role"),
    )
    create_table(
        "auth_sessions",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("account_id", UUID, nullable=False, index=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        create_account_foreign_key(),
    )
    create_table(
        "sign_in_codes",
        sa.Column("email", EMAIL, primary_key=True),
        sa.Column("code_hash", sa.String(128), nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(64), primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    create_table(
        "submissions",
        sa.Column("row_id", sa.BigInteger, primary_key=True),
        sa.Column("id", UUID, nullable=False, unique=True),
        sa.Column("organization_id", UUID, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("account_id", UUID, nullable=False),
        sa.Column("period_start", sa.Date, nullable=False),
        sa.Column("period_end", sa.Date, nullable=False),
        sa.Column("total_minutes", sa.Integer, nullable=False),
        sa.Column("is_additional", sa.Boolean, nullable=False),
        sa.Column("status", sa.Enum("pending", "approved", "rejected"), nullable=False),
        sa.Column("comment", sa.String(1000)),
        sa.Column("submitted_at", TIMESTAMP, nullable=False),
        sa.Column("decided_at", TIMESTAMP),
        sa.Column("reviewer_id", UUID, index=True),
        create_account_foreign_key(),
        sa.ForeignKeyConstraint(["reviewer_id"], ["accounts.id"], ondelete="SET NULL"),
        sa.Index(None, "account_id", "period_end"),
        sa.Index(None, "organization_id", "status", "period_end"),
        sa.Index(None, "organization_id", "decided_at"),
    )
    create_table(
        "submission_days",
        sa.Column("submission_row_id", sa.BigInteger, primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("minutes", sa.SmallInteger, nullable=False),
        sa.ForeignKeyConstraint(["submission_row_id"], ["submissions.row_id"], ondelete="CASCADE"),
    )
    create_table(
        "submission_tombstones",
        sa.Column("account_id", UUID, primary_key=True),
        sa.Column("submission_id", UUID, primary_key=True),
        sa.Column("reason", sa.Enum("withdrawn", "removed"), nullable=False),
        create_account_foreign_key(),
    )
    create_table(
        "outbox_emails",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("account_id", UUID, nullable=False, index=True),
        sa.Column("recipient", sa.String(254), nullable=False),
        sa.Column("subject", sa.String(200), nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False, index=True),
        create_account_foreign_key(),
    )


def downgrade() -> None:
    op.drop_table("outbox_emails")
    op.drop_table("submission_tombstones")
    op.drop_table("submission_days")
    op.drop_table("submissions")
    op.drop_table("rate_limit_counters")
    op.drop_table("sign_in_codes")
    op.drop_table("auth_sessions")
    op.drop_table("accounts")
    op.drop_table("organizations")
