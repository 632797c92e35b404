import { saveSummary } from "@inkfern/core/memory";
import type { Chat, ChatSummary } from "@inkfern/formats";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadableView, LongTextField, NotFoundState, Sheet } from "../../components";
import { getLoadedValue, useAutosave, useEntity } from "../../hooks";
import { useLibrary } from "../../session";
import { ClearSummaryButton, MemorySettings } from "./MemorySettings";
import { SummaryActions } from "./SummaryActions";
import { useVectorIndex } from "./vectorIndex";

interface MemorySheetProps {
  chatId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Keep it mounted while the chat is open, also when closed: it keeps the vector index current. */
export function MemorySheet({ chatId, ...sheetProps }: MemorySheetProps): ReactElement {
  const { t } = useTranslation("memory");
  const library = useLibrary();
  const chat = useEntity(library.chats, chatId);
  const summary = useEntity(library.chatSummaries, chatId);
  const indexStore = useVectorIndex(getLoadedValue(chat));
  const { text = "", summaryUpToIndex = 0 } = getLoadedValue(summary) ?? {};
  const coverage = text
    ? t("coverage", { count: summaryUpToIndex })
    : t("startsAt", { number: summaryUpToIndex + 1 });

  return (
    <Sheet
      {...sheetProps}
      title={t("title")}
      subtitle={summaryUpToIndex > 0 ? coverage : undefined}
    >
      <LoadableView loadable={chat} onRetry={chat.reload}>
        {loadedChat =>
          loadedChat ? (
            <LoadableView loadable={summary} onRetry={summary.reload}>
              {loadedSummary => (
                <>
                  <SummaryField chat={loadedChat} summary={loadedSummary} />
                  <SummaryActions chat={loadedChat} />
                  <MemorySettings chat={loadedChat} indexStore={indexStore} />
                  {(text !== "" || summaryUpToIndex > 0) && <ClearSummaryButton chatId={chatId} />}
                </>
              )}
            </LoadableView>
          ) : (
            <NotFoundState />
          )
        }
      </LoadableView>
    </Sheet>
  );
}

function SummaryField({ chat, summary }: { chat: Chat; summary?: ChatSummary }): ReactElement {
  const { t } = useTranslation("memory");
  const library = useLibrary();
  const stored = useMemo(
    () => ({ text: summary?.text ?? "", summaryUpToIndex: summary?.summaryUpToIndex ?? 0 }),
    [summary]
  );
  // An edit is saved with the coverage of the text that it changed, even if a newer one arrived.
  const [value, changeValue] = useAutosave(stored, edit => saveSummary(library, chat.id, edit));
  return (
    <LongTextField
      label={t("summary.label")}
      placeholder={t("summary.placeholder")}
      previewLineCount={6}
      value={value.text}
      onChange={text => changeValue({ ...value, text })}
    />
  );
}
