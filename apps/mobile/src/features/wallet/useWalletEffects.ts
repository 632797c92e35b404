import { useRefreshOnResume } from "../../hooks";
import { useAccountScope } from "../../session";
import { getWalletResource } from "./walletStore";

export function useWalletEffects(): void {
  useRefreshOnResume(getWalletResource(useAccountScope()).refresh);
}
