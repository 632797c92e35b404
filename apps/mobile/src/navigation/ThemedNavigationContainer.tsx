import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OverlayHost } from "../components/overlay/OverlayHost";
import { useTheme } from "../styles/theme";
import type { StackRoutes } from "./routes";

interface ContainerProps {
  linking?: LinkingOptions<StackRoutes>;
  children: ReactNode;
}

export function ThemedNavigationContainer({ linking, children }: ContainerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.canvas, card: colors.surface }
    }),
    [colors, scheme]
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("appName") }}
    >
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
