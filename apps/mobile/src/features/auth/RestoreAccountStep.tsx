import type { Account } from "@inkfern/core/api";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "../../components";
import { useAction } from "../../hooks";
import { formatDate } from "../../i18n/formatting";
import { useSessionStore } from "../../session";

export function RestoreAccountStep({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation("auth");
  const session = useSessionStore().getState();
  const restore = useAction(session.restoreAccount);
  const signOut = useAction(session.signOut);
  const date = formatDate(account.purgeAt ?? Date.now());
  return (
    <>
      <Banner
        icon={Hourglass}
        tone="warning"
        title={t("deletion.title")}
        message={t("deletion.message", { email: account.email, date })}
      />
      <Button label={t("deletion.restore")} isLoading={restore.isPending} onPress={restore.run} />
      <Button
        variant="plain"
        label={t("deletion.signOut")}
        isLoading={signOut.isPending}
        onPress={signOut.run}
      />
    </>
  );
}
