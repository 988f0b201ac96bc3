/** Catches a screen that fails to draw, and offers a fresh start in place of a blank page. */
import { Component } from "react";
import { t } from "@awning/core/language/messages.js";
import EmptyState from "./EmptyState.jsx";
import Screen from "../layout/Screen.jsx";

export default class ErrorBoundary extends Component {
	state = { failed: false };

	static getDerivedStateFromError() {
		return { failed: true };
	}

	render() {
		if (!this.state.failed) return this.props.children;
		return (
			<Screen headerless>
				<EmptyState
					icon="alert-circle-outline"
					tone="error"
					title={t("ui.crash.title")}
					message={t("ui.crash.message")}
					action={{ label: t("common.tryAgain"), onPress: () => this.setState({ failed: false }) }}
				/>
			</Screen>
		);
	}
}
