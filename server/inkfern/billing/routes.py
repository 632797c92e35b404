from apiflask import APIBlueprint

from inkfern.auth.guards import get_current_user, require_active_account
from inkfern.billing.schemas import ProductList, PurchaseRequest
from inkfern.billing.service import PRODUCTS, redeem_receipt
from inkfern.rate_limits import limit_per_user
from inkfern.services import get_services
from inkfern.wallet.schemas import Wallet

blueprint = APIBlueprint("billing", __name__, url_prefix="/billing")


@blueprint.get("/products")
@require_active_account
@blueprint.output(ProductList)
def list_products() -> ProductList:
    """List the gem packs and the Pro plan."""
    return ProductList(products=list(PRODUCTS.values()))


@blueprint.post("/purchases")
@require_active_account
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(Wallet)
@limit_per_user
def record_purchase(body: PurchaseRequest) -> Wallet:
    """Credit a verified receipt. Repeating the call credits nothing and returns the wallet."""
    return redeem_receipt(get_services(), get_current_user().id, body.product_id, body.receipt)
