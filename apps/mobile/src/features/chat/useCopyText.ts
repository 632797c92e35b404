import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../../components";
import { useServices } from "../../session";

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation("chat");
  const { clipboard } = useServices();
  return text => {
    clipboard.writeText(text).then(() => showToast(t("actions.copied")), showErrorToast);
  };
}
