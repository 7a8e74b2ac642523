import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { CircleAlertIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import i18n from "../../lib/i18n";
import Placeholder from "../ui/Placeholder";

export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const retry = {
      label: i18n.t("common.retry"),
      onPress: () => this.setState({ crashed: false }),
    };
    return (
      <View style={styles.page}>
        <Placeholder icon={CircleAlertIcon} title={i18n.t("common.crashed")} action={retry} />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", backgroundColor: COLORS.page },
});
