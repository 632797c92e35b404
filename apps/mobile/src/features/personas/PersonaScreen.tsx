import { createPersona, updatePersona } from "@inkfern/core/editing";
import {
  createPersonaDraft,
  type Draft,
  type Persona,
  type PersonaPosition
} from "@inkfern/formats";
import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Disclosure,
  FormLongTextField,
  FormNumberItem,
  FormSelectItem,
  FormTextField,
  SettingsGroup
} from "../../components";
import {
  countSchema,
  createChoices,
  EditorFrame,
  EntityLoader,
  FormOverrideSwitch,
  useEditor,
  useRoleChoices,
  useUniqueNameSchema
} from "../../components/library";
import { useListItems, usePreferences } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { AvatarField, useAvatarCleanup } from "../character";
import { usePersonaActions } from "./usePersonaActions";

type PersonaValues = Draft<Persona> & { isDefault: boolean | null };

function PersonaAvatarField({ control }: { control: Control<PersonaValues> }): ReactElement {
  const name = useWatch({ control, name: "name" });
  const { field } = useController({ control, name: "avatarId" });
  useAvatarCleanup(field.value);
  return <AvatarField name={name} avatarId={field.value} onChange={field.onChange} />;
}

function PositionFields({ control }: { control: Control<PersonaValues> }): ReactElement {
  const { t } = useTranslation(["personas", "editing"]);
  const position = useWatch({ control, name: "position" });
  const positionChoices = createChoices<PersonaPosition>(
    t("editor.positions", { returnObjects: true })
  );
  const roleChoices = useRoleChoices();
  const hasDepthError = useController({ control, name: "depth" }).fieldState.invalid;
  const showsDepth = position === "atDepth" || hasDepthError;
  return (
    <SettingsGroup>
      <FormSelectItem
        control={control}
        name="position"
        title={t("editor.position")}
        choices={positionChoices}
      />
      {showsDepth && (
        <FormNumberItem
          control={control}
          name="depth"
          title={t("editing:depth")}
          subtitle={t("editing:depthHint")}
        />
      )}
      {showsDepth && (
        <FormSelectItem
          control={control}
          name="role"
          title={t("editing:role")}
          choices={roleChoices}
        />
      )}
    </SettingsGroup>
  );
}

function PersonaEditor({ persona }: { persona?: Persona }): ReactElement {
  const { t } = useTranslation(["personas", "editing"]);
  const library = useLibrary();
  const getActions = usePersonaActions();
  const { defaultPersonaId } = usePreferences();
  const personaCount = useListItems(library.personas.list).length;

  async function savePersona({ isDefault, ...changes }: Partial<PersonaValues>): Promise<void> {
    if (persona) await updatePersona(library, persona.id, changes);
    const { id } = persona ?? (await createPersona(library, createPersonaDraft(changes)));
    if (isDefault !== undefined)
      await library.preferences.set("defaultPersonaId", isDefault ? id : null);
  }

  const editor = useEditor<PersonaValues>({
    initialValues: { ...(persona ?? createPersonaDraft()), isDefault: null },
    isNew: !persona,
    schemas: { name: useUniqueNameSchema(library.personas.list, persona?.id), depth: countSchema },
    save: savePersona
  });
  const { control } = editor;
  return (
    <EditorFrame
      title={persona?.name ?? t("list.create")}
      editor={editor}
      actions={persona && getActions(persona)}
    >
      <PersonaAvatarField control={control} />
      <FormTextField
        control={control}
        name="name"
        autoCapitalize="words"
        label={t("editing:name")}
        placeholder={t("editor.namePlaceholder")}
      />
      <FormLongTextField
        control={control}
        name="description"
        previewLineCount={8}
        label={t("editor.description")}
        placeholder={t("editor.descriptionPlaceholder")}
      />
      <SettingsGroup>
        <FormOverrideSwitch
          control={control}
          name="isDefault"
          storedValue={persona ? persona.id === defaultPersonaId : personaCount === 0}
          title={t("editor.isDefault")}
          subtitle={t("editor.isDefaultHint")}
        />
      </SettingsGroup>
      <Disclosure subtitle={t("editor.advancedHint")} isForcedOpen={editor.hasError(["depth"])}>
        <PositionFields control={control} />
      </Disclosure>
    </EditorFrame>
  );
}

export function PersonaScreen({ route }: ScreenProps<"Persona">): ReactElement {
  const { t } = useTranslation("personas");
  return (
    <EntityLoader
      repository={useLibrary().personas}
      id={route.params?.personaId}
      title={t("list.title")}
    >
      {persona => <PersonaEditor persona={persona} />}
    </EntityLoader>
  );
}
