import { listProviderModels, type ProviderConnection } from "@inkfern/core/providers";
import PenLine from "lucide-react-native/icons/pen-line";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ChoiceItem,
  SearchField,
  SettingsGroup,
  SettingsItem,
  Sheet,
  SkeletonRows
} from "../../components";
import { filterByQuery } from "../../components/library";
import { useAsyncValue } from "../../hooks";
import { ProviderErrorBanner } from "./ProviderErrorBanner";

/** A sheet does not virtualize its rows, and OpenRouter lists hundreds of models. */
const MAX_ROW_COUNT = 30;

interface ModelChoiceProps {
  selectedModel: string;
  onSelect: (model: string) => void;
}

function ModelChoices(props: ModelChoiceProps & { models: string[] }): ReactElement {
  const { models, selectedModel, onSelect } = props;
  const { t } = useTranslation(["models", "editing"]);
  const [query, setQuery] = useState("");
  const typedModel = query.trim();
  const matches = filterByQuery(models, query, model => model);
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  const overflowHint =
    hiddenCount > 0 ? t("editing:moreResults", { count: hiddenCount }) : undefined;
  return (
    <>
      <SearchField placeholder={t("list.search")} query={query} onChange={setQuery} />
      <SettingsGroup hint={models.length === 0 ? t("list.empty") : overflowHint}>
        {matches.slice(0, MAX_ROW_COUNT).map(model => (
          <ChoiceItem
            key={model}
            title={model}
            isSelected={model === selectedModel}
            onPress={() => onSelect(model)}
          />
        ))}
        {typedModel !== "" && !models.includes(typedModel) && (
          <SettingsItem
            icon={PenLine}
            title={t("list.useQuery", { query: typedModel })}
            onPress={() => onSelect(typedModel)}
          />
        )}
      </SettingsGroup>
    </>
  );
}

function ModelList(props: ModelChoiceProps & { connection: ProviderConnection }): ReactElement {
  const { connection, ...choiceProps } = props;
  const { t } = useTranslation();
  const models = useAsyncValue(
    useCallback(signal => listProviderModels(connection, signal), [connection])
  );

  if (models.status === "loading") return <SkeletonRows rowCount={4} />;
  if (models.status === "ready") return <ModelChoices models={models.value} {...choiceProps} />;
  return (
    <>
      <ProviderErrorBanner error={models.error} />
      <Button variant="soft" label={t("actions.retry")} onPress={models.reload} />
    </>
  );
}

interface ModelListSheetProps extends ModelChoiceProps {
  isOpen: boolean;
  onClose: () => void;
  connection: ProviderConnection | undefined;
}

/** Fetches the provider's models each time it opens. */
export function ModelListSheet(props: ModelListSheetProps): ReactElement {
  const { isOpen, onClose, connection, selectedModel, onSelect } = props;
  const { t } = useTranslation("models");
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("list.title")}>
      {connection && (
        <ModelList
          connection={connection}
          selectedModel={selectedModel}
          onSelect={model => {
            onClose();
            onSelect(model);
          }}
        />
      )}
    </Sheet>
  );
}
