import { createQuickReplySetDraft, type Draft, type QuickReplySet } from "@inkfern/formats";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";
import { FormSwitchItem, FormTextField, SettingsGroup } from "../../components";
import {
  EditorFrame,
  EntityLoader,
  useEditor,
  useUniqueNameSchema
} from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { QuickReplyList } from "./QuickReplyList";
import { useSetActions } from "./useSetActions";

function QuickReplySetEditor({ set }: { set?: QuickReplySet }): ReactElement {
  const { t } = useTranslation(["quickReplies", "editing"]);
  const { quickReplySets } = useLibrary();
  const getActions = useSetActions();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const editor = useEditor<Draft<QuickReplySet>>({
    initialValues: set ?? createQuickReplySetDraft(),
    isNew: !set,
    schemas: { name: useUniqueNameSchema(quickReplySets.list, set?.id) },
    save: changes =>
      set
        ? quickReplySets.update(set.id, changes)
        : quickReplySets.create(createQuickReplySetDraft(changes))
  });
  const { control } = editor;
  const injectInput = useWatch({ control, name: "injectInput" });
  return (
    <EditorFrame
      title={set?.name ?? t("list.create")}
      editor={editor}
      actions={set && getActions(set)}
      scrollRef={scrollRef}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("editing:name")}
        placeholder={t("editor.namePlaceholder")}
      />
      <QuickReplyList control={control} scrollRef={scrollRef} />
      <SettingsGroup label={t("editor.behavior")}>
        <FormSwitchItem
          control={control}
          name="disableSend"
          title={t("editor.disableSend")}
          subtitle={t("editor.disableSendHint")}
        />
        <FormSwitchItem
          control={control}
          name="injectInput"
          title={t("editor.injectInput")}
          subtitle={t("editor.injectInputHint")}
        />
        {injectInput && (
          <FormSwitchItem
            control={control}
            name="placeBeforeInput"
            title={t("editor.placeBeforeInput")}
          />
        )}
      </SettingsGroup>
      <SettingsGroup>
        <FormSwitchItem control={control} name="enabled" title={t("editor.enabled")} />
      </SettingsGroup>
    </EditorFrame>
  );
}

export function QuickReplySetScreen({ route }: ScreenProps<"QuickReplySet">): ReactElement {
  const { t } = useTranslation("quickReplies");
  return (
    <EntityLoader
      repository={useLibrary().quickReplySets}
      id={route.params?.setId}
      title={t("list.title")}
    >
      {set => <QuickReplySetEditor set={set} />}
    </EntityLoader>
  );
}
