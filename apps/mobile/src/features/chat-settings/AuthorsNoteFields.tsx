import type { AuthorsNote, Chat } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Disclosure, LongTextField, NumberItem } from "../../components";
import { SelectItem, SettingsGroup, showErrorToast } from "../../components";
import { countSchema, createChoices } from "../../components/library";
import { useAutosave } from "../../hooks";
import { useLibrary } from "../../session";

export function AuthorsNoteFields({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation("chatSettings");
  const { chats } = useLibrary();
  const note = chat.authorsNote;

  function saveNote(fields: Partial<AuthorsNote>): Promise<unknown> {
    return chats.update(chat.id, ({ authorsNote }) => ({
      authorsNote: { ...authorsNote, ...fields }
    }));
  }

  const [text, changeText] = useAutosave(note.text, value => saveNote({ text: value }));
  return (
    <>
      <LongTextField
        label={t("note.label")}
        placeholder={t("note.placeholder")}
        previewLineCount={3}
        value={text}
        onChange={changeText}
      />
      <Disclosure subtitle={t("note.advancedHint")}>
        <SettingsGroup>
          <SelectItem
            title={t("note.position")}
            choices={createChoices<AuthorsNote["position"]>(
              t("note.positions", { returnObjects: true })
            )}
            value={note.position}
            onChange={position => void saveNote({ position }).catch(showErrorToast)}
          />
          {note.position === "atDepth" && (
            <CountItem
              title={t("note.depth")}
              subtitle={t("note.depthHint")}
              storedValue={note.depth}
              save={depth => saveNote({ depth })}
            />
          )}
          <CountItem
            title={t("note.interval")}
            subtitle={t("note.intervalHint")}
            storedValue={note.interval}
            save={interval => saveNote({ interval })}
          />
        </SettingsGroup>
      </Disclosure>
    </>
  );
}

interface CountItemProps {
  title: string;
  subtitle: string;
  storedValue: number;
  save: (value: number) => Promise<unknown>;
}

/** Saves only valid input. */
function CountItem({ storedValue, save, ...rowProps }: CountItemProps): ReactElement {
  const [savedValue, changeSavedValue] = useAutosave(storedValue, save);
  const [invalidInput, setInvalidInput] = useState<{ value: number | null; error?: string }>();

  function changeValue(value: number | null): void {
    const result = countSchema.safeParse(value);
    setInvalidInput(result.success ? undefined : { value, error: result.error.issues[0]?.message });
    if (result.success) changeSavedValue(result.data);
  }

  return <NumberItem {...rowProps} value={savedValue} {...invalidInput} onChange={changeValue} />;
}
