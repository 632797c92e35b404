"""Ledger queries: pagination and the audit."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from inkfern.database import require_index_order
from inkfern.services import Services
from inkfern.wallet.models import GemLedgerEntry, GemWallet
from inkfern.wallet.schemas import LedgerEntry, LedgerPage, LedgerQuery


class WalletMismatch(NamedTuple):
    user_id: UUID
    balance: int
    ledger_sum: int


def read_ledger_page(services: Services, user_id: UUID, query: LedgerQuery) -> LedgerPage:
    statement = select(GemLedgerEntry).filter_by(user_id=user_id).order_by(GemLedgerEntry.id.desc())
    if query.cursor:
        statement = statement.where(GemLedgerEntry.id < int(query.cursor))
    with services.database() as session:
        require_index_order(session)
        rows = session.scalars(statement.limit(query.limit + 1)).all()
    entries = [LedgerEntry.model_validate(row) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    return LedgerPage(entries=entries, next_cursor=entries[-1].id if has_next_page else None)


def find_wallet_mismatches(services: Services) -> list[WalletMismatch]:
    """One statement reads one snapshot, so the audit is valid on a live database."""
    balance = GemWallet.daily_gems + GemWallet.purchased_gems
    ledger_sum = func.coalesce(func.sum(GemLedgerEntry.delta), 0)
    statement = (
        select(GemWallet.user_id, balance, ledger_sum)
        .outerjoin(GemLedgerEntry, GemLedgerEntry.user_id == GemWallet.user_id)
        .group_by(GemWallet.user_id)
        .having(balance != ledger_sum)
    )
    with services.database() as session:
        return [WalletMismatch(*row) for row in session.execute(statement)]
