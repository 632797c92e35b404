import { MAX_NAME_LENGTH, type Chat } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadableView, LongTextField, NotFoundState, Sheet, TextField } from "../../components";
import { useAutosave, useEntity, useListItems } from "../../hooks";
import { useLibrary } from "../../session";
import { AuthorsNoteFields } from "./AuthorsNoteFields";
import { ChatSetupGroup } from "./ChatSetupGroup";

const OVERRIDE_NAMES = ["scenario", "systemPrompt", "exampleMessages"] as const;

export interface ChatSheetProps {
  chatId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Every change is saved at once. */
export function ChatSettingsSheet({ chatId, ...sheetProps }: ChatSheetProps): ReactElement {
  const { t } = useTranslation("chatSettings");
  const loadable = useEntity(useLibrary().chats, chatId);
  return (
    <Sheet {...sheetProps} title={t("title")}>
      <LoadableView loadable={loadable} onRetry={loadable.reload}>
        {chat => (chat ? <ChatSettingsFields chat={chat} /> : <NotFoundState />)}
      </LoadableView>
    </Sheet>
  );
}

function ChatSettingsFields({ chat }: { chat: Chat }): ReactElement {
  // An override that the user empties stays in the sheet until it closes.
  const [overrideNames] = useState(() => OVERRIDE_NAMES.filter(name => chat.overrides[name]));
  return (
    <>
      <TitleField chat={chat} />
      <ChatSetupGroup chat={chat} />
      <AuthorsNoteFields chat={chat} />
      {overrideNames.map(name => (
        <OverrideField key={name} chat={chat} name={name} isLast={name === overrideNames.at(-1)} />
      ))}
    </>
  );
}

function TitleField({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation("chatSettings");
  const { chats, characters } = useLibrary();
  const character = useListItems(characters.list).find(({ id }) => id === chat.characterId);
  const [title, changeTitle] = useAutosave(chat.title, value =>
    chats.update(chat.id, { title: value })
  );
  return (
    <TextField
      label={t("chatTitle")}
      placeholder={character?.name}
      maxLength={MAX_NAME_LENGTH}
      enterKeyHint="done"
      value={title}
      onChangeText={text => changeTitle(text.trimStart())}
    />
  );
}

interface OverrideFieldProps {
  chat: Chat;
  name: (typeof OVERRIDE_NAMES)[number];
  isLast: boolean;
}

function OverrideField({ chat, name, isLast }: OverrideFieldProps): ReactElement {
  const { t } = useTranslation("chatSettings");
  const { chats } = useLibrary();
  const [text, changeText] = useAutosave(chat.overrides[name], value =>
    chats.update(chat.id, ({ overrides }) => ({ overrides: { ...overrides, [name]: value } }))
  );
  return (
    <LongTextField
      label={t(`overrides.${name}`)}
      placeholder={t("overrides.placeholder")}
      hint={isLast ? t("overrides.hint") : undefined}
      value={text}
      onChange={changeText}
    />
  );
}
