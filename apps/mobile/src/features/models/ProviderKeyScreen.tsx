import type { ProviderKey } from "@inkfern/core/providers";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  LoadableView,
  NotFoundState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SkeletonRows
} from "../../components";
import { getLoadedValue } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useAccountScope } from "../../session";
import { useIsPro, useWallet } from "../wallet";
import { LockedKeys } from "./LockedKeys";
import { ProviderKeyForm } from "./ProviderKeyForm";
import { getProviderKeyStore, useProviderKeys } from "./providerKeys";

export function ProviderKeyScreen({ route }: ScreenProps<"ProviderKey">): ReactElement {
  const { t } = useTranslation("models");
  const keyId = route.params?.keyId;
  const { list } = getProviderKeyStore(useAccountScope());
  const keys = useProviderKeys();
  const isPlanKnown = useWallet().status !== "loading";
  const isPro = useIsPro();
  // The form outlives its key, so that a removal closes the screen without showing "not found".
  const [openedKey, setOpenedKey] = useState<ProviderKey>();
  const currentKey = getLoadedValue(keys)?.find(({ id }) => id === keyId);
  if (currentKey && currentKey !== openedKey) setOpenedKey(currentKey);
  const storedKey = openedKey?.id === keyId ? openedKey : undefined;

  if (isPro && (keyId === undefined || storedKey)) {
    return (
      <Screen>
        <ProviderKeyForm key={keyId} storedKey={storedKey} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t(keyId ? "form.editTitle" : "keys.add")} />
      {!isPlanKnown && <SkeletonRows />}
      {isPlanKnown && !isPro && (
        <ScreenScrollView>
          <LockedKeys />
        </ScreenScrollView>
      )}
      {isPro && (
        <LoadableView loadable={keys} onRetry={list.load}>
          {() => <NotFoundState />}
        </LoadableView>
      )}
    </Screen>
  );
}
