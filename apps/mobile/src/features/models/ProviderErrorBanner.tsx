import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { Banner } from "../../components";
import { describeProviderError } from "./describeProviderError";

export function ProviderErrorBanner({ error }: { error: unknown }): ReactElement {
  return <Banner icon={CircleAlert} tone="danger" {...describeProviderError(error)} />;
}
