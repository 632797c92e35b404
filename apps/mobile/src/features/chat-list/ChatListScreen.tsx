import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "../../components";
import { GemChip } from "../wallet";

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("tabs.chats")}>
        <GemChip />
      </TabHeader>
    </Screen>
  );
}
