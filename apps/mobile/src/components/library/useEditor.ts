import { zodResolver } from "@hookform/resolvers/zod";
import type { LiveList } from "@inkfern/core/storage";
import type { Named } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Resolver
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAction, useListItems, useUnsavedChangesGuard, type Action } from "../../hooks";
import { useServices } from "../../session";
import { showToast } from "../feedback/toast";
import { nameSchema } from "../form/fieldSchemas";

interface EditorOptions<Values extends FieldValues, Result> {
  /** Read once, when the editor opens. Fields without an input pass through untouched. */
  initialValues: Values;
  isNew: boolean;
  /** A stored entity's field is validated only once changed, so imported values never block Save. */
  schemas: { [Name in keyof Values]?: z.ZodType };
  /** Receives only the changed fields. */
  save: (changes: Partial<Values>) => Promise<Result>;
  /** Replaces going back after a save. */
  leave?: (result: Result) => void;
}

export interface EditorState {
  hasChanges: boolean;
  saveAction: Action<[]>;
  /** Closes the editor without asking about unsaved changes. */
  discard: () => void;
}

interface Editor<Values extends FieldValues> extends EditorState {
  control: Control<Values>;
  hasError: (names: readonly (keyof Values)[]) => boolean;
}

function pickChanges<Values extends FieldValues>(
  values: Values,
  baseline: Values
): Partial<Values> {
  // Strict inequality tells NaN from null, which JSON does not.
  const isChanged = (value: unknown, original: unknown): boolean =>
    typeof value === "object" && value !== null
      ? JSON.stringify(value) !== JSON.stringify(original)
      : value !== original;
  const entries = Object.entries(values).filter(
    // The form's copy of `extensions` can lack keys such as "__proto__", so it is never stored.
    ([name, value]) => name !== "extensions" && isChanged(value, baseline[name])
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** The form of an editor screen, with its Save action and the question about unsaved changes. */
export function useEditor<Values extends FieldValues, Result = unknown>(
  options: EditorOptions<Values, Result>
): Editor<Values> {
  const { t } = useTranslation(["common", "editing"]);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isNew, schemas, save, leave = () => navigation.goBack() } = options;
  const [baseline] = useState(options.initialValues);

  const resolver: Resolver<Values> = (values, ...rest) => {
    const changes = pickChanges(values, baseline);
    const shape = Object.entries(schemas).filter(([name]) => isNew || name in changes);
    const resolve = zodResolver(z.looseObject(Object.fromEntries(shape))) as Resolver<Values>;
    return resolve(values, ...rest);
  };
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: baseline as DefaultValues<Values>,
    resolver
  });
  const { isDirty, errors } = formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  function discard(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveChanges(values: Values): Promise<void> {
    const changes = pickChanges(values, baseline);
    if (!isNew && Object.keys(changes).length === 0) return discard();
    const result = await save(changes);
    haptics.trigger("success");
    showToast(t("saved"));
    allowLeaving();
    leave(result);
  }

  function reportErrors(fieldErrors: object): void {
    // The name field takes the focus, and a toast would cover it. Other fields can be off screen.
    if (!("name" in fieldErrors)) showToast(t("editing:fixErrors"), { tone: "warning" });
  }

  const saveAction = useAction<[]>(handleSubmit(saveChanges, reportErrors));

  return {
    control,
    hasChanges: isDirty,
    hasError: names => names.some(name => name in errors),
    saveAction,
    discard
  };
}

/** Accepts a name that no entity of `list` other than `ownId` has, ignoring case. */
export function useUniqueNameSchema<Item extends Named & { id: string }>(
  list: LiveList<Item>,
  ownId: string | undefined
): z.ZodType<string> {
  const { t } = useTranslation("editing");
  const items = useListItems(list);
  return nameSchema.refine(
    name =>
      !items.some(item => item.id !== ownId && item.name.toLowerCase() === name.toLowerCase()),
    t("nameTaken")
  );
}
