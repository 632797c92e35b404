import type { Loadable } from "@inkfern/core/storage";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError, isUnreachableError } from "../../i18n/describeError";
import { Button } from "../Button";
import { EmptyState } from "./EmptyState";
import { SkeletonRows } from "./Skeleton";

export function ErrorState(props: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = isUnreachableError(props.error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? "warning" : "danger"}
      title={t(isOffline ? "errors.offlineTitle" : "errors.title")}
      message={describeError(props.error)}
    >
      <Button variant="soft" label={t("actions.retry")} onPress={props.onRetry} />
    </EmptyState>
  );
}

export function NoResultsState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const message = t("noResults.message", { query: query.trim() });
  return <EmptyState icon={SearchX} title={t("noResults.title")} message={message} />;
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FileQuestionMark}
      title={t("notFound.title")}
      message={t("notFound.message")}
    />
  );
}

interface LoadableViewProps<T> {
  loadable: Loadable<T>;
  onRetry: () => void;
  skeleton?: ReactNode;
  children: (value: T) => ReactNode;
}

export function LoadableView<T>(props: LoadableViewProps<T>): ReactNode {
  const { loadable, onRetry, skeleton = <SkeletonRows />, children } = props;
  if (loadable.status === "loading") return skeleton;
  if (loadable.status === "error") return <ErrorState error={loadable.error} onRetry={onRetry} />;
  return children(loadable.value);
}
