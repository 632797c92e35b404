import Cloud from "lucide-react-native/icons/cloud";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { IconComponent } from "../../components";
import type { SyncCondition } from "./useSyncStatus";

interface ConditionStyle {
  icon: IconComponent;
  /** Absent when the condition needs no attention. */
  tone?: "warning" | "danger";
}

export const CONDITION_STYLES: Record<SyncCondition, ConditionStyle> = {
  loading: { icon: Cloud },
  locked: { icon: Cloud },
  lapsed: { icon: CloudOff, tone: "warning" },
  off: { icon: Cloud },
  cloudCopyDeleted: { icon: Cloud },
  offline: { icon: CloudOff, tone: "warning" },
  outdated: { icon: CloudAlert, tone: "warning" },
  failed: { icon: CloudAlert, tone: "danger" },
  syncing: { icon: RefreshCw },
  rejected: { icon: CloudAlert, tone: "warning" },
  synced: { icon: CloudCheck }
};
