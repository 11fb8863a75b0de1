import { Component, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SIZE, SPACE } from "@/constants/theme";
import { ErrorState } from "./states";

type State = { error?: unknown };

/** Offers a way back in where a screen threw, or a browser could not download its code. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = {};

  static getDerivedStateFromError = (error: unknown): State => ({ error });

  private retry = () =>
    Platform.OS === "web"
      ? location.reload()
      : this.setState({ error: undefined });

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <View style={styles.page}>
        <ErrorState error={this.state.error} onRetry={this.retry} />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZE.column,
    padding: SPACE.gutter,
  },
});
