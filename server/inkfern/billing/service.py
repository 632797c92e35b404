"""Crediting of verified purchases and of operator grants."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from inkfern.billing.models import Purchase
from inkfern.billing.schemas import Product, ProductId
from inkfern.billing.verifier import VerifiedPurchase
from inkfern.errors import ApiError, ErrorCode
from inkfern.services import Services
from inkfern.wallet.models import LedgerKind, LedgerReason
from inkfern.wallet.schemas import Wallet
from inkfern.wallet.service import read_wallet
from inkfern.wallet.transaction import WalletTransaction, lock_wallet

PRODUCTS = {
    product.id: product
    for product in (
        Product(id=ProductId.GEMS_100, kind="gems", gems=100, duration_days=None),
        Product(id=ProductId.GEMS_550, kind="gems", gems=550, duration_days=None),
        Product(id=ProductId.GEMS_1200, kind="gems", gems=1200, duration_days=None),
        Product(id=ProductId.PRO_MONTHLY, kind="pro", gems=None, duration_days=30),
    )
}


def insert_purchase(transaction: WalletTransaction, purchase: VerifiedPurchase) -> bool:
    """Return false for a replay by the same account, and raise for one by another account."""
    inserted_id = transaction.session.scalar(
        insert(Purchase)
        .values(
            transaction_id=purchase.transaction_id,
            user_id=transaction.user.id,
            product_id=purchase.product_id,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Purchase.transaction_id)
    )
    if inserted_id is not None:
        return True
    if (
        transaction.session.get_one(Purchase, purchase.transaction_id).user_id
        != transaction.user.id
    ):
        raise ApiError(ErrorCode.RECEIPT_ALREADY_USED, "The receipt belongs to another account.")
    return False


def credit_purchase(
    transaction: WalletTransaction, product: Product, purchase: VerifiedPurchase
) -> None:
    if product.gems:
        transaction.record_entry(
            LedgerKind.PURCHASE,
            LedgerReason.GEM_PACK,
            purchase.transaction_id,
            purchased_delta=product.gems,
        )
    elif purchase.expires_at:
        transaction.extend_pro_until(purchase.expires_at)
    elif product.duration_days:
        transaction.extend_pro_by(timedelta(days=product.duration_days))


def redeem_receipt(
    services: Services, user_id: UUID, product_id: ProductId, receipt: str
) -> Wallet:
    purchase = services.purchase_verifier.verify_receipt(receipt)
    if purchase.product_id != product_id:
        raise ApiError(ErrorCode.INVALID_RECEIPT, f"The receipt is not for productId {product_id}.")
    with lock_wallet(services, user_id) as transaction:
        if insert_purchase(transaction, purchase):
            credit_purchase(transaction, PRODUCTS[product_id], purchase)
    return read_wallet(services, user_id)


def grant_pro(services: Services, user_id: UUID, duration: timedelta) -> Wallet:
    with lock_wallet(services, user_id) as transaction:
        transaction.extend_pro_by(duration)
    return read_wallet(services, user_id)


def grant_gems(services: Services, user_id: UUID, gem_count: int) -> Wallet:
    with lock_wallet(services, user_id) as transaction:
        transaction.record_entry(
            LedgerKind.PURCHASE, LedgerReason.GRANT, str(uuid4()), purchased_delta=gem_count
        )
    return read_wallet(services, user_id)
