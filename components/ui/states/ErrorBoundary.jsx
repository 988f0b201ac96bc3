/** Catches a screen that fails to draw, and offers a fresh start in place of a blank page. */
import { Component } from "react";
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
					title="Something went wrong"
					message="The sales you have taken are safe on this phone."
					action={{ label: "Try again", onPress: () => this.setState({ failed: false }) }}
				/>
			</Screen>
		);
	}
}
