import { createRegexScript } from "@inkfern/core/editing";
import { getScriptProblem } from "@inkfern/core/regex";
import { createRegexScriptDraft, type Draft, type RegexScript } from "@inkfern/formats";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Disclosure, FormTextField } from "../../components";
import {
  countSchema,
  EditorFrame,
  EntityLoader,
  useEditor,
  useUniqueNameSchema
} from "../../components/library";
import type { ScreenProps } from "../../navigation/routes";
import { useLibrary } from "../../session";
import { CodeField } from "./CodeField";
import { useRegexGuard } from "./regexGuard";
import { RegexTester } from "./RegexTester";
import {
  AdvancedScriptFields,
  EffectGroup,
  PlacementGroup,
  type ScriptFieldsProps
} from "./scriptFields";
import { SuspensionBanner } from "./SuspensionBanner";
import { useScriptActions } from "./useScriptActions";

/** Engines repeat the pattern before the cause: "Invalid regular expression: /(/: Unterminated group". */
function getErrorCause(engineMessage: string): string {
  return engineMessage.split(": ").at(-1) ?? engineMessage;
}

function PatternField({ control }: ScriptFieldsProps): ReactElement {
  const { t } = useTranslation("regex");
  const { guard } = useRegexGuard();
  const { field, fieldState } = useController({ control, name: "findRegex" });
  const [name, patternMacros] = useWatch({ control, name: ["name", "patternMacros"] });
  const script = createRegexScriptDraft({ name, patternMacros, findRegex: field.value });
  const problem = field.value === "" ? null : getScriptProblem(script, guard);
  return (
    <>
      <CodeField
        ref={field.ref}
        submitBehavior="blurAndSubmit"
        label={t("editor.find")}
        placeholder={t("editor.findPlaceholder")}
        error={
          problem?.type === "invalid"
            ? t("problems.invalidMessage", { cause: getErrorCause(problem.message) })
            : fieldState.error?.message
        }
        value={field.value}
        onChangeText={field.onChange}
      />
      {problem?.type === "suspended" && <SuspensionBanner suspension={problem.suspension} />}
    </>
  );
}

function ReplacementField({ control }: ScriptFieldsProps): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "editor" });
  const { field } = useController({ control, name: "replaceString" });
  return (
    <CodeField
      label={t("replace")}
      placeholder={t("replacePlaceholder")}
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}

function RegexScriptEditor({ script }: { script?: RegexScript }): ReactElement {
  const { t } = useTranslation(["regex", "editing"]);
  const library = useLibrary();
  const getActions = useScriptActions();
  const editor = useEditor<Draft<RegexScript>>({
    initialValues: script ?? createRegexScriptDraft(),
    isNew: !script,
    schemas: {
      name: useUniqueNameSchema(library.regexScripts.list, script?.id),
      // An invalid pattern can be saved as work in progress: it never runs, and its row says so.
      findRegex: z.string().min(1, t("editor.findRequired")),
      minDepth: countSchema.nullable(),
      maxDepth: countSchema.nullable()
    },
    save: changes =>
      script
        ? library.regexScripts.update(script.id, changes)
        : createRegexScript(library, createRegexScriptDraft(changes))
  });
  const { control } = editor;
  return (
    <EditorFrame
      title={script?.name ?? t("list.create")}
      editor={editor}
      actions={script && getActions(script)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("editing:name")}
        placeholder={t("editor.namePlaceholder")}
      />
      <PatternField control={control} />
      <ReplacementField control={control} />
      <PlacementGroup
        control={control}
        label={t("editor.placement")}
        placements={["input", "output"]}
      />
      <RegexTester control={control} />
      <EffectGroup control={control} />
      <Disclosure
        subtitle={t("editor.advancedHint")}
        isForcedOpen={editor.hasError(["minDepth", "maxDepth"])}
      >
        <AdvancedScriptFields control={control} />
      </Disclosure>
    </EditorFrame>
  );
}

export function RegexScriptScreen({ route }: ScreenProps<"RegexScript">): ReactElement {
  const { t } = useTranslation("regex");
  return (
    <EntityLoader
      repository={useLibrary().regexScripts}
      id={route.params?.scriptId}
      title={t("list.title")}
    >
      {script => <RegexScriptEditor script={script} />}
    </EntityLoader>
  );
}
