import type { PromptTooLarge } from "@inkfern/core/prompt";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, LoadableView, NotFoundState, SettingsGroup } from "../../../components";
import { SettingsItem, Sheet, Text } from "../../../components";
import { getLoadedValue, useAsyncValue, useEntity } from "../../../hooks";
import { useAccountScope, useLibrary } from "../../../session";
import { useTheme } from "../../../styles/theme";
import type { ChatSheetProps } from "../ChatSettingsSheet";
import { loadPromptPreview } from "./loadPromptPreview";
import { PromptBreakdown } from "./PromptBreakdown";

/** "What <character> sees": the next prompt, assembled when the sheet opens. */
export function PromptSheet({ chatId, ...sheetProps }: ChatSheetProps): ReactElement {
  const { t } = useTranslation("chatSettings");
  const { chats, characters } = useLibrary();
  const chat = getLoadedValue(useEntity(chats, chatId));
  const name = getLoadedValue(useEntity(characters, chat?.characterId))?.name;
  return (
    <Sheet {...sheetProps} title={name ? t("prompt.title", { name }) : t("prompt.untitled")}>
      <PromptContent chatId={chatId} />
    </Sheet>
  );
}

function PromptContent({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation("chatSettings");
  const { tw } = useTheme();
  const scope = useAccountScope();
  const loadable = useAsyncValue(
    useCallback(
      async signal => {
        const chat = await scope.library.chats.get(chatId);
        return chat && loadPromptPreview(scope, chat, signal);
      },
      [scope, chatId]
    )
  );
  return (
    <LoadableView loadable={loadable} onRetry={loadable.reload}>
      {prompt => {
        if (!prompt) return <NotFoundState />;
        const { tokenCount, contextSize } = prompt;
        if (prompt.type === "tooLarge") return <TooLargeNotice overflow={prompt} />;
        return (
          <>
            <Text variant="caption" color="textMuted" style={tw`-mt-4`}>
              {t("prompt.usage", { tokenCount, contextSize })}
            </Text>
            <PromptBreakdown prompt={prompt} />
          </>
        );
      }}
    </LoadableView>
  );
}

function TooLargeNotice({ overflow }: { overflow: PromptTooLarge }): ReactElement {
  const { t } = useTranslation(["chatSettings", "common"]);
  const { part, partTokenCount, tokenCount, tokenLimit } = overflow;
  return (
    <>
      <Banner
        icon={TriangleAlert}
        tone="warning"
        title={t("prompt.tooLarge.title")}
        message={t("prompt.tooLarge.message", { tokenCount, tokenLimit })}
      />
      <SettingsGroup label={t("prompt.tooLarge.largestPart")}>
        <SettingsItem
          title={t(part === "history" ? "prompt.tooLarge.newestMessage" : `prompt.parts.${part}`)}
          value={t("common:tokens", { count: partTokenCount })}
        />
      </SettingsGroup>
    </>
  );
}
