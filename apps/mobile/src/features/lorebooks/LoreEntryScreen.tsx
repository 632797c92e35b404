import { addLoreEntry, findSuspendedKeys, updateLoreEntry } from "@inkfern/core/editing";
import {
  createLoreEntry,
  type Lorebook,
  type LoreEntry,
  type LorePosition,
  type SecondaryKeyLogic
} from "@inkfern/formats";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Disclosure,
  FormLongTextField,
  FormNumberItem,
  FormSelectItem,
  FormSwitchItem,
  FormTagListField,
  FormTextField,
  SettingsGroup
} from "../../components";
import {
  countSchema,
  createChoices,
  EditorFrame,
  EntityLoader,
  orderSchema,
  useEditor,
  useRoleChoices
} from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { SuspensionBanner, useRegexGuard } from "../regex";
import { getEntryName, useEntryActions } from "./actions";
import { ADVANCED_FIELD_NAMES, AdvancedEntryFields, advancedSchemas } from "./AdvancedEntryFields";

interface FieldsProps {
  control: Control<LoreEntry>;
}

function KeyFields({
  control,
  lorebookName
}: FieldsProps & { lorebookName: string }): ReactElement {
  const { t } = useTranslation("lorebooks", { keyPrefix: "entry" });
  const { guard } = useRegexGuard();
  const [keys, secondaryKeys, selective] = useWatch({
    control,
    name: ["keys", "secondaryKeys", "selective"]
  });
  const logicChoices = createChoices<SecondaryKeyLogic>(t("logic", { returnObjects: true }));
  return (
    <>
      <FormTagListField
        control={control}
        name="keys"
        label={t("keys")}
        hint={t("keysHint")}
        placeholder={t("keysPlaceholder")}
      />
      <FormTagListField
        control={control}
        name="secondaryKeys"
        label={t("secondaryKeys")}
        hint={t("secondaryKeysHint")}
        placeholder={t("keysPlaceholder")}
      />
      {secondaryKeys.length > 0 && (
        <SettingsGroup>
          <FormSwitchItem control={control} name="selective" title={t("selective")} />
          {selective && (
            <FormSelectItem
              control={control}
              name="secondaryKeyLogic"
              title={t("secondaryKeyLogic")}
              choices={logicChoices}
            />
          )}
        </SettingsGroup>
      )}
      {findSuspendedKeys([...keys, ...secondaryKeys], lorebookName, guard).map(suspension => (
        <SuspensionBanner key={suspension.source} suspension={suspension} />
      ))}
    </>
  );
}

function PlacementFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation(["lorebooks", "editing"]);
  const position = useWatch({ control, name: "position" });
  const positionChoices = createChoices<LorePosition>(
    t("entry.positions", { returnObjects: true })
  );
  const roleChoices = useRoleChoices();
  const isAtDepth = position === "atDepth";
  return (
    <>
      <SettingsGroup label={t("entry.placement")}>
        <FormSelectItem
          control={control}
          name="position"
          title={t("entry.position")}
          choices={positionChoices}
        />
        <FormNumberItem
          control={control}
          name="order"
          allowsNegative
          title={t("entry.order")}
          subtitle={t("entry.orderHint")}
        />
        <FormNumberItem
          control={control}
          name="depth"
          title={t("editing:depth")}
          subtitle={t(isAtDepth ? "editing:depthHint" : "entry.unusedDepthHint")}
        />
        {isAtDepth && (
          <FormSelectItem
            control={control}
            name="role"
            title={t("editing:role")}
            choices={roleChoices}
          />
        )}
      </SettingsGroup>
      {position === "outlet" && (
        <FormTextField
          control={control}
          name="outletName"
          autoCapitalize="none"
          label={t("entry.outletName")}
          hint={t("entry.outletHint")}
        />
      )}
    </>
  );
}

function LoreEntryEditor({
  lorebook,
  entry
}: {
  lorebook: Lorebook;
  entry?: LoreEntry;
}): ReactElement {
  const { t } = useTranslation("lorebooks");
  const library = useLibrary();
  const getActions = useEntryActions(lorebook.id);
  const editor = useEditor<LoreEntry>({
    initialValues: entry ?? createLoreEntry({ uid: 0 }),
    isNew: !entry,
    schemas: { order: orderSchema, depth: countSchema, ...advancedSchemas },
    save: changes =>
      entry
        ? updateLoreEntry(library, lorebook.id, entry.uid, changes)
        : addLoreEntry(library, lorebook.id, changes)
  });
  const { control } = editor;
  return (
    <EditorFrame
      title={entry ? getEntryName(entry) : t("entries.create")}
      editor={editor}
      actions={entry && getActions(entry)}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("entry.title")}
        placeholder={t("entry.titlePlaceholder")}
      />
      <FormLongTextField
        control={control}
        name="content"
        label={t("entry.content")}
        placeholder={t("entry.contentPlaceholder")}
      />
      <KeyFields control={control} lorebookName={lorebook.name} />
      <SettingsGroup>
        <FormSwitchItem control={control} name="enabled" title={t("entry.enabled")} />
        <FormSwitchItem
          control={control}
          name="constant"
          title={t("entry.constant")}
          subtitle={t("entry.constantHint")}
        />
      </SettingsGroup>
      <PlacementFields control={control} />
      <Disclosure
        subtitle={t("entry.advancedHint")}
        isForcedOpen={editor.hasError(ADVANCED_FIELD_NAMES)}
      >
        <AdvancedEntryFields control={control} />
      </Disclosure>
    </EditorFrame>
  );
}

export function LoreEntryScreen({ route }: ScreenProps<"LoreEntry">): ReactElement {
  const { lorebookId, uid } = route.params;
  const { t } = useTranslation("lorebooks");
  return (
    <EntityLoader repository={useLibrary().lorebooks} id={lorebookId} title={t("list.title")}>
      {lorebook => {
        const entry = lorebook?.entries.find(candidate => candidate.uid === uid);
        if (!lorebook || (uid !== undefined && !entry)) return undefined;
        return <LoreEntryEditor key={uid} lorebook={lorebook} entry={entry} />;
      }}
    </EntityLoader>
  );
}
