import {
	DarkTheme,
	DefaultTheme,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { useSession } from "../context/SessionContext.js";
import { useTheme } from "../context/ThemeContext.js";
import { StartupScreen } from "../screens/StartupScreen.js";
import { InvitationLinkListener } from "./InvitationLinkListener.js";
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from "./routes.js";
import { SignedInOverlays } from "./SignedInOverlays.js";

const Stack = createNativeStackNavigator();

export function RootNavigator() {
	const { status } = useSession();
	const { isDark } = useTheme();
	return (
		<>
			<StatusBar style={isDark ? "light" : "dark"} />
			{status === "signedIn" || status === "signedOut" ? <SessionStack /> : <StartupScreen />}
		</>
	);
}

function SessionStack() {
	const session = useSession();
	const navigationRef = useNavigationContainerRef();
	const navigationTheme = useNavigationTheme();
	const [isReady, setIsReady] = useState(false);
	const isSignedIn = session.status === "signedIn";
	const routes = (isSignedIn ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES).filter(
		({ isAllowed }) => !isAllowed || isAllowed(session),
	);

	return (
		<NavigationContainer
			ref={navigationRef}
			theme={navigationTheme}
			onReady={() => setIsReady(true)}
		>
			<Stack.Navigator screenOptions={{ headerShown: false, title: "Layby" }}>
				{routes.map(({ name, component, options }) => (
					<Stack.Screen key={name} name={name} component={component} options={options} />
				))}
			</Stack.Navigator>
			{isReady && <InvitationLinkListener navigationRef={navigationRef} />}
			{isSignedIn && isReady && <SignedInOverlays navigationRef={navigationRef} />}
		</NavigationContainer>
	);
}

function useNavigationTheme() {
	const { colors, isDark } = useTheme();
	return useMemo(() => {
		const baseTheme = isDark ? DarkTheme : DefaultTheme;
		const { primary, background, card, text, border } = colors;
		return {
			...baseTheme,
			colors: { ...baseTheme.colors, primary, background, card, text, border },
		};
	}, [colors, isDark]);
}
