import { testRegexScript, type RegexTestResult } from "@inkfern/core/regex";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Section, showErrorToast, Text, TextInput } from "../../components";
import { useTheme } from "../../styles/theme";
import { useRegexGuard } from "./regexGuard";
import type { ScriptFieldsProps } from "./scriptFields";

const MAX_SAMPLE_LENGTH = 10_000;
const MAX_HIGHLIGHT_COUNT = 300;

type Success = Extract<RegexTestResult, { type: "success" }>;

/** The latest finished run. `result` is absent while the pattern is empty, invalid or suspended. */
function useTestRun(
  { control }: ScriptFieldsProps,
  text: string
): { text: string; result?: Success } {
  const { guard, revision } = useRegexGuard();
  const [name, findRegex, replaceString, trimStrings, patternMacros] = useWatch({
    control,
    name: ["name", "findRegex", "replaceString", "trimStrings", "patternMacros"]
  });
  const [run, setRun] = useState<{ text: string; result?: Success }>({ text });

  useEffect(() => {
    let isCurrent = true;
    const script = { name, findRegex, replaceString, trimStrings, patternMacros };
    testRegexScript(script, text, guard).then(result => {
      if (isCurrent) setRun({ text, result: result.type === "success" ? result : undefined });
    }, showErrorToast);
    return () => {
      isCurrent = false;
    };
  }, [name, findRegex, replaceString, trimStrings, patternMacros, text, guard, revision]);

  return run;
}

/** The text is transparent white, because Android draws `transparent`, whose value is 0, black. */
function HighlightedText({
  text,
  ranges
}: Pick<Success, "ranges"> & { text: string }): ReactElement {
  const { tw } = useTheme();
  const spans: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of ranges.slice(0, MAX_HIGHLIGHT_COUNT)) {
    spans.push(
      text.slice(offset, start),
      <Text key={start} testID="regex-match" variant="message" style={tw`bg-gem/25 text-onImage/0`}>
        {text.slice(start, end)}
      </Text>
    );
    offset = end;
  }
  return (
    <Text aria-hidden variant="message" style={tw`px-3.5 py-3.5 text-onImage/0`}>
      {spans}
      {/* The zero-width space keeps a final empty line as tall as it is in the input. */}
      {`${text.slice(offset)}\u200b`}
    </Text>
  );
}

/** Runs the form's script on a sample, on the engine that chats use. */
export function RegexTester({ control }: ScriptFieldsProps): ReactElement {
  const { t } = useTranslation("regex", { keyPrefix: "tester" });
  const { tw } = useTheme();
  const [text, setText] = useState<string>(t("sample"));
  const { text: testedText, result } = useTestRun({ control }, text);
  const hasMatches = result !== undefined && result.ranges.length > 0;
  const note = t(result ? "emptyResult" : "notRunning");
  return (
    <>
      <Section label={t("input")}>
        {/* An invisible copy behind the input gives it its height and draws the highlights. */}
        <View style={tw`rounded-field bg-surface`}>
          <HighlightedText
            text={text}
            ranges={result && testedText === text ? result.ranges : []}
          />
          <TextInput
            multiline
            scrollEnabled={false}
            autoCorrect={false}
            maxLength={MAX_SAMPLE_LENGTH}
            aria-label={t("input")}
            placeholder={t("placeholder")}
            value={text}
            onChangeText={setText}
            style={[
              StyleSheet.absoluteFill,
              tw`overflow-hidden rounded-field px-3.5 pb-3.5 pt-3.5`
            ]}
          />
        </View>
      </Section>
      <Section label={result ? t("matchCount", { count: result.ranges.length }) : t("result")}>
        <View
          testID="regex-result"
          style={tw`rounded-field p-3.5 ${hasMatches ? "bg-accentSoft" : "bg-surface"}`}
        >
          <Text selectable variant="message" color={result?.output ? "text" : "textMuted"}>
            {result?.output.slice(0, 2 * MAX_SAMPLE_LENGTH) || note}
          </Text>
        </View>
      </Section>
    </>
  );
}
