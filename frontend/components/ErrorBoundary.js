import { Component } from "react";
import { FailureScreen } from "./FailureScreen.js";

/** Replaces a tree that failed to render with a screen that can mount it again. */
export class ErrorBoundary extends Component {
	state = { hasFailed: false };

	static getDerivedStateFromError() {
		return { hasFailed: true };
	}

	componentDidCatch(error) {
		this.props.onError(error);
	}

	render() {
		return this.state.hasFailed ? (
			<FailureScreen
				icon="construct-outline"
				title="Layby hit a problem"
				message="Everything you saved is still on this phone, and will be sent as usual."
				action={{
					label: "Start again",
					icon: "refresh",
					onPress: () => this.setState({ hasFailed: false }),
				}}
			/>
		) : (
			this.props.children
		);
	}
}
