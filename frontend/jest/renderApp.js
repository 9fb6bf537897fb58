import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { notifyManager } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { ServicesProvider } from "../context/ServicesContext.js";
import { SessionProvider, useSession } from "../context/SessionContext.js";
import { ThemeProvider } from "../context/ThemeContext.js";
import { ToastProvider } from "../context/ToastContext.js";

const Stack = createNativeStackNavigator();

// React Query notifies from a timer by default, which would update state after act() has ended.
notifyManager.setScheduler(queueMicrotask);

function TestNavigator({ Screen, params, navigationRef, onUnhandledAction }) {
	const navigationState = { routes: [{ name: "Previous" }, { name: "Subject", params }] };
	return (
		useSession().status === "signedIn" && (
			<NavigationContainer
				ref={navigationRef}
				initialState={navigationState}
				onUnhandledAction={onUnhandledAction}
			>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="Previous">{() => null}</Stack.Screen>
					<Stack.Screen name="Subject" component={Screen} />
				</Stack.Navigator>
			</NavigationContainer>
		)
	);
}

/**
 * Renders `Screen` with the route's `params` as the second route of a stack, inside the app's
 * providers, on a phone from `startPhone`. `openedRoutes` collects the `{name, params}` of each
 * navigation to another screen.
 */
export async function renderApp(phone, Screen, params) {
	const navigationRef = createNavigationContainerRef();
	const openedRoutes = [];
	render(
		<ServicesProvider services={phone.app}>
			<ThemeProvider preference="light">
				<ToastProvider>
					<SessionProvider>
						<TestNavigator
							Screen={Screen}
							params={params}
							navigationRef={navigationRef}
							onUnhandledAction={({ payload }) => openedRoutes.push(payload)}
						/>
					</SessionProvider>
				</ToastProvider>
			</ThemeProvider>
		</ServicesProvider>,
	);
	await act(phone.settle);
	return { openedRoutes, hasGoneBack: () => !navigationRef.canGoBack() };
}
