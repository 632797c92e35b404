"""Gem balances, the ledger and charges for billed requests."""
