import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";
import { Button, EmptyState, Screen } from "../components";
import { i18next } from "../i18n";

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={i18next.t("errors.crashTitle")}
          message={i18next.t("errors.crash")}
        >
          <Button
            label={i18next.t("actions.retry")}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
