import { zodResolver } from "@hookform/resolvers/zod";
import type { ModelCatalog } from "@inkfern/core/api";
import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Cpu from "lucide-react-native/icons/cpu";
import FilePen from "lucide-react-native/icons/file-pen";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import {
  Banner,
  Button,
  ChoiceItem,
  FormTextField,
  LoadableView,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Section,
  SettingsGroup
} from "../../components";
import { useListItems } from "../../hooks";
import { i18next } from "../../i18n";
import { useAccountScope } from "../../session";
import { useTheme } from "../../styles/theme";
import { getGeneratedDraftStore } from "../character";
import { getModelCatalogResource, useModelCatalog } from "../models";
import { GemChip } from "../wallet";
import { GenerationProgress } from "./GenerationProgress";
import { useCharacterGeneration } from "./useCharacterGeneration";

/** The backend's limit. */
const MAX_IDEA_LENGTH = 4000;
const SUGGESTIONS = ["detective", "rival", "android", "innkeeper"] as const;

const ideaFormSchema = z.object({
  idea: z
    .string()
    .trim()
    .min(1, { error: () => i18next.t("generator:idea.required") })
    .max(MAX_IDEA_LENGTH, {
      error: () => i18next.t("generator:idea.tooLong", { max: MAX_IDEA_LENGTH })
    })
});

function UnsavedDraftBanner(): ReactElement | null {
  const { t } = useTranslation("generator", { keyPrefix: "unsavedDraft" });
  const navigation = useNavigation();
  const [draft] = useListItems(getGeneratedDraftStore(useAccountScope()).list);
  if (!draft) return null;
  return (
    <Banner
      icon={FilePen}
      tone="accent"
      title={t("title", { name: draft.name })}
      message={t("message")}
    >
      <Button
        size="compact"
        label={t("open")}
        onPress={() => navigation.navigate("Character", { source: "ai" })}
      />
    </Banner>
  );
}

function IdeaForm({ catalog }: { catalog: ModelCatalog }): ReactElement {
  const { t } = useTranslation(["generator", "common"]);
  const { tw } = useTheme();
  const { generate, cancel, isRunning, errorMessage } = useCharacterGeneration(
    catalog.characterGemCost
  );
  const [modelId, setModelId] = useState(catalog.models[0]?.id);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(ideaFormSchema),
    defaultValues: { idea: "" }
  });
  const submit = handleSubmit(({ idea }) => modelId && generate({ idea, modelId }));

  if (isRunning) return <GenerationProgress onCancel={cancel} />;
  return (
    <>
      <ScreenScrollView>
        {errorMessage ? (
          <Banner icon={CircleAlert} tone="danger" message={errorMessage} />
        ) : (
          <UnsavedDraftBanner />
        )}
        <FormTextField
          control={control}
          name="idea"
          multiline
          label={t("idea.label")}
          placeholder={t("idea.placeholder")}
          hint={t("idea.hint")}
        />
        <Section label={t("suggestions.label")}>
          <View style={tw`flex-row flex-wrap gap-2`}>
            {SUGGESTIONS.map(name => (
              <Button
                key={name}
                size="compact"
                variant="surface"
                label={t(`suggestions.${name}.label`)}
                onPress={() =>
                  setValue("idea", t(`suggestions.${name}.idea`), { shouldValidate: true })
                }
              />
            ))}
          </View>
        </Section>
        <SettingsGroup label={t("model")} hint={t("refundNote")}>
          {catalog.models.map(({ id, name, description }) => (
            <ChoiceItem
              key={id}
              icon={Cpu}
              title={name}
              subtitle={description}
              isSelected={id === modelId}
              onPress={() => setModelId(id)}
            />
          ))}
        </SettingsGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon={Sparkles}
          label={t("submit", { price: t("common:gems", { count: catalog.characterGemCost }) })}
          onPress={submit}
          style={tw`flex-1`}
        />
      </ScreenFooter>
    </>
  );
}

export function GeneratorScreen(): ReactElement {
  const { t } = useTranslation("generator");
  const { tw } = useTheme();
  const { refresh } = getModelCatalogResource(useAccountScope());
  return (
    <Screen>
      <ScreenHeader title={t("title")}>
        <View style={tw`pr-2`}>
          <GemChip />
        </View>
      </ScreenHeader>
      <LoadableView loadable={useModelCatalog()} onRetry={refresh}>
        {catalog => <IdeaForm catalog={catalog} />}
      </LoadableView>
    </Screen>
  );
}
