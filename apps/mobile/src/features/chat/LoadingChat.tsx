import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen, ScreenHeader, Skeleton } from "../../components";
import { useTheme } from "../../styles/theme";

/** A chat normally loads sooner, and rendering the skeleton would only delay it. */
const SKELETON_DELAY_MS = 150;

export function LoadingChat(): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const [showsSkeleton, setShowsSkeleton] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setShowsSkeleton(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      {showsSkeleton && (
        <>
          <ScreenHeader title={t("title")} />
          <Skeleton
            style={tw`w-full max-w-content flex-1 justify-end gap-2.5 self-center px-3 pb-28`}
          >
            <View style={tw`h-28 w-5/6 rounded-card bg-surfaceRaised`} />
            <View style={tw`h-16 w-2/3 self-end rounded-card bg-surfaceRaised`} />
            <View style={tw`h-36 w-5/6 rounded-card bg-surfaceRaised`} />
          </Skeleton>
        </>
      )}
    </Screen>
  );
}
