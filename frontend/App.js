import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary.js";
import { SheetHost } from "./components/SheetHost.js";
import { ServicesProvider, useObservable } from "./context/ServicesContext.js";
import { SessionProvider } from "./context/SessionContext.js";
import { ThemeProvider } from "./context/ThemeContext.js";
import { ToastProvider } from "./context/ToastContext.js";
import { RootNavigator } from "./navigation/RootNavigator.js";

export function App({ services }) {
	const { theme } = useObservable(services.preferences);
	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ServicesProvider services={services}>
						<ThemeProvider preference={theme}>
							<ErrorBoundary onError={services.adapters.crashReporter.captureError}>
								<ToastProvider>
									<SessionProvider>
										<SheetHost>
											<RootNavigator />
										</SheetHost>
									</SessionProvider>
								</ToastProvider>
							</ErrorBoundary>
						</ThemeProvider>
					</ServicesProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
});
