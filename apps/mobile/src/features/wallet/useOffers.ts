import type { Product } from "@inkfern/core/api";
import type { Loadable } from "@inkfern/core/storage";
import { useState } from "react";
import { useRefreshOnResume } from "../../hooks";
import { useAccountScope, type AccountScope } from "../../session";

/** A product that both the backend and the app store sell. */
export interface Offer extends Product {
  displayPrice: string;
}

async function fetchOffers({ services, backend }: AccountScope): Promise<Offer[]> {
  const [storeProducts, products] = await Promise.all([
    services.billing.getProducts(),
    backend.getProducts()
  ]);
  return products.flatMap(product => {
    const storeProduct = storeProducts.find(({ id }) => id === product.id);
    return storeProduct ? [{ ...product, displayPrice: storeProduct.displayPrice }] : [];
  });
}

export function useOffers(): { offers: Loadable<Offer[]>; reloadOffers: () => Promise<void> } {
  const scope = useAccountScope();
  const [offers, setOffers] = useState<Loadable<Offer[]>>({ status: "loading" });

  async function reloadOffers(): Promise<void> {
    try {
      setOffers({ status: "ready", value: await fetchOffers(scope) });
    } catch (error) {
      setOffers(current => (current.status === "ready" ? current : { status: "error", error }));
    }
  }

  useRefreshOnResume(reloadOffers);
  return { offers, reloadOffers };
}
