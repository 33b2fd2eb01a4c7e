"""Drop the foreign key from records to users"""

from alembic import op

revision: str = "0005"
down_revision: str | None = "0004"


def upgrade() -> None:
    op.drop_constraint(op.f("fk_records_user_id"), "records", type_="foreignkey")


def downgrade() -> None:
    op.create_foreign_key(
        op.f("fk_records_user_id"), "records", "users", ["user_id"], ["id"], ondelete="CASCADE"
    )
