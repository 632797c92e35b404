import type { ModelRef } from "@inkfern/formats";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Screen, ScreenHeader, ScreenScrollView, showErrorToast } from "../../components";
import { useAccountScope } from "../../session";
import { useIsPro, useWallet } from "../wallet";
import { LockedKeys } from "./LockedKeys";
import { OfficialModelGroup } from "./OfficialModelGroup";
import { ProviderKeyGroup } from "./ProviderKeyGroup";
import { useModelSummary } from "./useModelSummary";

export function ModelsScreen(): ReactElement {
  const { t } = useTranslation("models");
  const { library, services } = useAccountScope();
  const isPlanKnown = useWallet().status !== "loading";
  const isPro = useIsPro();
  const { modelRef, availability } = useModelSummary(null);
  const needsOtherDefault =
    availability === "pro_lapsed" ||
    availability === "key_missing" ||
    availability === "model_retired";

  function saveDefaultModel(defaultRef: ModelRef): void {
    services.haptics.trigger("selection");
    library.preferences.set("defaultModelRef", defaultRef).catch(showErrorToast);
  }

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScreenScrollView>
        {needsOtherDefault && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            title={t("defaultProblem.title")}
            message={t(`defaultProblem.${availability}`)}
          />
        )}
        <OfficialModelGroup
          selectedRef={modelRef}
          onSelect={saveDefaultModel}
          hint={t("official.hint")}
        />
        {isPro && <ProviderKeyGroup selectedRef={modelRef} onSelect={saveDefaultModel} />}
        {isPlanKnown && !isPro && <LockedKeys />}
      </ScreenScrollView>
    </Screen>
  );
}
