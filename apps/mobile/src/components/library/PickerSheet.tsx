import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../styles/theme";
import { Button } from "../Button";
import { SearchField } from "../form/SearchField";
import { SettingsGroup } from "../layout/SettingsGroup";
import { ChoiceItem } from "../layout/SettingsItem";
import type { Choice } from "../overlay/ChoiceSheet";
import { Sheet, type SheetProps } from "../overlay/Sheet";
import { Text } from "../Text";
import { filterByQuery, MIN_SEARCHABLE_COUNT } from "./search";

/** A sheet does not virtualize its rows. */
const MAX_ROW_COUNT = 40;

interface PickerListProps<Value> {
  choices: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  onPick: (value: Value) => void;
  role: "radio" | "checkbox";
  /** Shown while there are no choices. */
  emptyMessage?: string;
}

interface PickerSheetProps<Value> extends SheetProps, PickerListProps<Value> {
  subtitle?: string;
  /** The button that opens the screen where the choices are edited. */
  manageLabel: string;
  onManage: () => void;
}

function PickerList<Value>(props: PickerListProps<Value>): ReactElement {
  const { choices, selectedValues, onPick, role, emptyMessage } = props;
  const { t } = useTranslation(["common", "editing"]);
  const { tw } = useTheme();
  const [query, setQuery] = useState("");
  const matches = filterByQuery(choices, query, choice => choice.title);
  const rows = matches.filter(
    ({ value }, index) => index < MAX_ROW_COUNT || selectedValues.includes(value)
  );
  const renderNote = (note: string | undefined): ReactElement => (
    <Text color="textMuted" style={tw`px-4 py-3 text-center`}>
      {note}
    </Text>
  );
  return (
    <>
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder={t("editing:search")} query={query} onChange={setQuery} />
      )}
      {rows.length === 0 ? (
        renderNote(query ? t("noResults.message", { query: query.trim() }) : emptyMessage)
      ) : (
        <SettingsGroup>
          {rows.map(({ value, ...choice }) => (
            <ChoiceItem
              key={String(value)}
              {...choice}
              role={role}
              subtitleLineCount={1}
              isSelected={selectedValues.includes(value)}
              onPress={() => onPick(value)}
            />
          ))}
        </SettingsGroup>
      )}
      {rows.length < matches.length &&
        renderNote(t("editing:moreResults", { count: matches.length - rows.length }))}
    </>
  );
}

/** Picks among the library's entities of one kind. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>): ReactElement {
  const { isOpen, onClose, title, subtitle, manageLabel, onManage, onPick, ...listProps } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <PickerList
        {...listProps}
        onPick={value => {
          if (listProps.role === "radio") onClose();
          onPick(value);
        }}
      />
      <Button variant="soft" label={manageLabel} onPress={onManage} />
    </Sheet>
  );
}
