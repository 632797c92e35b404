from enum import StrEnum, auto
from typing import Literal

from pydantic import Field

from inkfern.schemas import Schema


class ProductId(StrEnum):
    GEMS_100 = auto()
    GEMS_550 = auto()
    GEMS_1200 = auto()
    PRO_MONTHLY = auto()


class Product(Schema):
    """What a purchase grants. The store sets the price."""

    id: ProductId
    kind: Literal["gems", "pro"]
    gems: int | None
    duration_days: int | None


class ProductList(Schema):
    products: list[Product]


class PurchaseRequest(Schema):
    product_id: ProductId
    receipt: str = Field(min_length=1, max_length=100_000)
