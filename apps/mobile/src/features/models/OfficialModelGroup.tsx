import type { OfficialModel } from "@inkfern/core/api";
import type { ModelRef } from "@inkfern/formats";
import Brain from "lucide-react-native/icons/brain";
import Cpu from "lucide-react-native/icons/cpu";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ChoiceItem,
  RetryItem,
  SettingsGroup,
  SkeletonRows,
  type IconComponent
} from "../../components";
import { useAccountScope } from "../../session";
import { GemBadge } from "../wallet";
import { getModelCatalogResource, useModelCatalog } from "./modelCatalog";
import { toOfficialRef } from "./modelRefs";

const MODEL_ICONS: Partial<Record<OfficialModel["id"], IconComponent>> = { large: Brain };

interface OfficialModelGroupProps {
  selectedRef: ModelRef | null;
  onSelect: (modelRef: ModelRef) => void;
  hint?: string;
}

export function OfficialModelGroup(props: OfficialModelGroupProps): ReactElement {
  const { selectedRef, onSelect, hint } = props;
  const { t } = useTranslation("models");
  const { refresh } = getModelCatalogResource(useAccountScope());
  const catalog = useModelCatalog();
  return (
    <SettingsGroup label={t("official.title")} hint={hint}>
      {catalog.status === "loading" && <SkeletonRows rowCount={2} />}
      {catalog.status === "error" && <RetryItem error={catalog.error} onRetry={refresh} />}
      {catalog.status === "ready" &&
        catalog.value.models.map(model => (
          <ChoiceItem
            key={model.id}
            icon={MODEL_ICONS[model.id] ?? Cpu}
            title={model.name}
            subtitle={model.description}
            trailing={
              <GemBadge
                gemCount={model.gemCost}
                label={t("official.price", { count: model.gemCost })}
              />
            }
            isSelected={toOfficialRef(model) === selectedRef}
            onPress={() => onSelect(toOfficialRef(model))}
          />
        ))}
    </SettingsGroup>
  );
}
