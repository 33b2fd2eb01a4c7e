"""Add accounts, records and assets"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "sign_in_requests",
        sa.Column("request_id_hash", sa.LargeBinary(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_ip", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("link_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("wrong_link_count", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("request_id_hash", name=op.f("pk_sign_in_requests")),
    )
    op.create_index(
        op.f("ix_sign_in_requests_client_ip"), "sign_in_requests", ["client_ip"], unique=False
    )
    op.create_index(op.f("ix_sign_in_requests_email"), "sign_in_requests", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("entitlement", sa.Text(), nullable=False),
        sa.Column("storage_bytes", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "assets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_assets")),
    )
    op.create_table(
        "commits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_commits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "sequence", name=op.f("pk_commits")),
    )
    op.create_table(
        "records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "stored_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("version_vector", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("payload", sa.Text(), nullable=True),
        sa.Column("asset_keys", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("source_record_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_records")),
    )
    op.create_index(
        "ix_records_purgeable",
        "records",
        ["stored_at"],
        unique=False,
        postgresql_where=sa.text(
            "payload IS NOT NULL AND (deleted_at IS NOT NULL OR source_record_id IS NOT NULL)"
        ),
    )
    op.create_index(
        op.f("ix_records_user_id_sequence"), "records", ["user_id", "sequence"], unique=False
    )
    op.create_index(
        "ix_records_with_assets",
        "records",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("asset_keys <> '{}'"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_user_sessions")),
    )


def downgrade() -> None:
    op.drop_table("user_sessions")
    op.drop_index(
        "ix_records_with_assets",
        table_name="records",
        postgresql_where=sa.text("asset_keys <> '{}'"),
    )
    op.drop_index(op.f("ix_records_user_id_sequence"), table_name="records")
    op.drop_index(
        "ix_records_purgeable",
        table_name="records",
        postgresql_where=sa.text(
            "payload IS NOT NULL AND (deleted_at IS NOT NULL OR source_record_id IS NOT NULL)"
        ),
    )
    op.drop_table("records")
    op.drop_table("commits")
    op.drop_table("assets")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_requests_email"), table_name="sign_in_requests")
    op.drop_index(op.f("ix_sign_in_requests_client_ip"), table_name="sign_in_requests")
    op.drop_table("sign_in_requests")
