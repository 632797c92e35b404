"""Billed calls to the official models."""
