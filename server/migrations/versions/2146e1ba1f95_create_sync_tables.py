"""Create sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "2146e1ba1f95"
down_revision = "d34ca6f1fa19"


def upgrade() -> None:
    op.create_table(
        "sync_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("purged_revision", sa.BigInteger(), nullable=False),
        sa.Column("used_bytes", sa.BigInteger(), nullable=False),
        sa.Column("last_push_time", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sync_accounts")),
    )
    op.create_table(
        "sync_avatars",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_avatars_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sync_avatars")),
    )
    op.create_table(
        "sync_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("schema_version", sa.Integer(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=True),
        sa.Column("digest", sa.LargeBinary(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("avatar_id", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_sync_records")),
    )
    op.create_index(
        op.f("ix_sync_records_deleted_at"),
        "sync_records",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sync_records_user_id_avatar_id"),
        "sync_records",
        ["user_id", "avatar_id"],
        unique=False,
        postgresql_where=sa.text("avatar_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sync_records_user_id_revision"),
        "sync_records",
        ["user_id", "revision"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_sync_records_user_id_revision"), table_name="sync_records")
    op.drop_index(
        op.f("ix_sync_records_user_id_avatar_id"),
        table_name="sync_records",
        postgresql_where=sa.text("avatar_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_sync_records_deleted_at"),
        table_name="sync_records",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("sync_records")
    op.drop_table("sync_avatars")
    op.drop_table("sync_accounts")
