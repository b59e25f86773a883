import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/empty-state";
import { column, space } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ crashed: false })} />;
  }
}

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().page}>
      <View style={column}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t("crashed")}
          hint={t("crashedHint")}
          action={{ label: t("retry"), onPress: onRetry }}
        />
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, justifyContent: "center", padding: space.xl, backgroundColor: palette.ground },
  }),
);
