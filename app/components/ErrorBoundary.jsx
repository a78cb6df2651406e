import { Component } from "react";

import { t } from "../../modules/text/index.js";
import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";
import Screen from "./Screen.jsx";
import Text from "./Text.jsx";

/** Stands inside the store's provider, so the open draft outlives a screen that fails. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          title={t("common:crash.title")}
          message={t("common:crash.message")}
        >
          <Button kind="primary" label={t("common:crash.restart")} onPress={this.restart} />
          <Text selectable variant="caption" tone="faint">
            {String(error)}
          </Text>
        </EmptyState>
      </Screen>
    );
  }
}
