import { Component } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { EmptyState } from "./EmptyState.js";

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
			<FailureScreen onRestart={() => this.setState({ hasFailed: false })} />
		) : (
			this.props.children
		);
	}
}

function FailureScreen({ onRestart }) {
	const { colors } = useTheme();
	return (
		<ScrollView
			style={{ backgroundColor: colors.background }}
			contentContainerStyle={styles.content}
		>
			<EmptyState
				icon="construct-outline"
				tone="warning"
				title="Layby hit a problem"
				message="Everything you saved is still on this phone, and will be sent as usual."
				action={{ label: "Start again", icon: "refresh", onPress: onRestart }}
			/>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
});
