import { PROVIDER_IDS } from "@inkfern/core/providers";
import type { ProviderConnection, ProviderCredentials, ProviderKey } from "@inkfern/core/providers";
import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import List from "lucide-react-native/icons/list";
import PlugZap from "lucide-react-native/icons/plug-zap";
import Server from "lucide-react-native/icons/server";
import { useEffect, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import {
  Banner,
  Button,
  FormNumberItem,
  FormTextField,
  ScreenHeader,
  ScreenScrollView,
  SelectItem,
  SettingsGroup,
  SettingsItem,
  showErrorToast,
  showToast
} from "../../components";
import { useAction, useUnsavedChangesGuard } from "../../hooks";
import { useAccountScope } from "../../session";
import { ModelListSheet } from "./ModelListSheet";
import { toKeyRef } from "./modelRefs";
import { ProviderErrorBanner } from "./ProviderErrorBanner";
import { getProviderKeyStore, getProviderName } from "./providerKeys";
import { SecretField } from "./SecretField";
import { useKeyForm } from "./useKeyForm";
import { useKeyRemoval } from "./useKeyRemoval";
import { useKeyTest, type KeyTestState } from "./useKeyTest";

const IDENTIFIER_INPUT = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off"
} as const;

function TestResult({ state }: { state: KeyTestState }): ReactElement | null {
  const { t } = useTranslation("models");
  if (state.status === "failed") return <ProviderErrorBanner error={state.error} />;
  if (state.status === "running") {
    return <Banner icon={PlugZap} tone="accent" message={t("form.testing")} />;
  }
  if (state.status !== "passed") return null;
  return (
    <Banner
      icon={CircleCheck}
      tone="accent"
      title={t("form.testPassedTitle")}
      message={t("form.testPassed", { model: state.model })}
    />
  );
}

/** Adds a key, or edits `storedKey`. */
export function ProviderKeyForm({ storedKey }: { storedKey?: ProviderKey }): ReactElement {
  const { t } = useTranslation(["models", "common"]);
  const navigation = useNavigation();
  const scope = useAccountScope();
  const { form, validateConnection, selectProvider } = useKeyForm(storedKey);
  const { control, handleSubmit, subscribe } = form;
  const [provider, model] = useWatch({ control, name: ["provider", "model"] });
  const { testState, runTest, resetTest } = useKeyTest();
  const [listConnection, setListConnection] = useState<ProviderConnection>();
  const [isListOpen, setIsListOpen] = useState(false);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const isTesting = testState.status === "running";

  useEffect(
    () => subscribe({ formState: { values: true }, callback: resetTest }),
    [subscribe, resetTest]
  );

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveKey(credentials: ProviderCredentials): Promise<void> {
    const { id } = await getProviderKeyStore(scope).save(credentials, storedKey?.id);
    const makeDefault = (): void => {
      scope.library.preferences.set("defaultModelRef", toKeyRef(id)).catch(showErrorToast);
    };
    const action = { label: t("keys.makeDefault"), onPress: makeDefault };
    showToast(t("keys.saved"), storedKey ? {} : { action });
    closeScreen();
  }

  function startTest(): void {
    Keyboard.dismiss();
    handleSubmit(credentials => void runTest(credentials))().catch(showErrorToast);
  }

  const save = useAction(() => handleSubmit(saveKey)());
  const removal = useKeyRemoval(closeScreen);
  const browse = useAction(async () => {
    const connection = await validateConnection();
    setListConnection(connection);
    setIsListOpen(connection !== undefined);
  });

  return (
    <>
      <ScreenHeader title={t(storedKey ? "form.editTitle" : "keys.add")}>
        <Button
          size="compact"
          variant="plain"
          label={t("common:actions.save")}
          isLoading={save.isPending}
          onPress={save.run}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <SettingsGroup>
          <SelectItem
            icon={Server}
            title={t("form.provider")}
            choices={PROVIDER_IDS.map(value => ({
              value,
              title: getProviderName(value),
              subtitle: value === "custom" ? t("form.customProviderHint") : undefined
            }))}
            value={provider}
            onChange={selectProvider}
          />
        </SettingsGroup>
        <FormTextField
          control={control}
          name="baseUrl"
          label={t("form.baseUrl")}
          placeholder={t("form.baseUrlPlaceholder")}
          inputMode="url"
          {...IDENTIFIER_INPUT}
        />
        <SecretField control={control} storedKey={storedKey} />
        <FormTextField
          control={control}
          name="model"
          label={t("form.model")}
          placeholder={t("form.modelPlaceholder")}
          {...IDENTIFIER_INPUT}
        />
        <SettingsGroup>
          <SettingsItem icon={List} title={t("form.browse")} onPress={browse.run} />
          <FormNumberItem
            control={control}
            name="contextSize"
            title={t("form.contextSize")}
            subtitle={t("form.contextSizeHint")}
          />
        </SettingsGroup>
        <TestResult state={testState} />
        <Button
          variant="soft"
          icon={isTesting ? undefined : PlugZap}
          label={t(isTesting ? "form.stopTest" : "form.test")}
          onPress={isTesting ? resetTest : startTest}
        />
        {storedKey && (
          <Button
            variant="danger"
            label={t("removal.action")}
            onPress={() => removal.run(storedKey)}
          />
        )}
      </ScreenScrollView>
      <ModelListSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        connection={listConnection}
        selectedModel={model}
        onSelect={name => form.setValue("model", name, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}
