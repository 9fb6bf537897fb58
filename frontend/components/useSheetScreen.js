import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useObservable } from "../context/ServicesContext.js";
import { createObservable } from "../utils/observable.js";
import { popToRoute } from "./popToRoute.js";

/**
 * Ties an open sheet to the screen that renders it, if any. While another screen covers that one,
 * as a tapped notification's does, `Container` hides the sheet and keeps its state, and a pop of
 * several screens stops there. Returns `{isCovered, Container}`.
 */
export function useSheetScreen() {
	const navigation = useContext(NavigationContext);
	const routeKey = useContext(NavigationRouteContext)?.key;
	const isCovered = useIsCovered(navigation);

	useEffect(() => {
		if (!isCovered) {
			return undefined;
		}
		return navigation.addListener("beforeRemove", (event) => {
			event.preventDefault();
			popToRoute(navigation, routeKey);
		});
	}, [isCovered, navigation, routeKey]);

	// The library passes no props to `Container`, and a new component type would remount the sheet.
	const [coverage] = useState(() => createObservable(isCovered));
	useEffect(() => {
		coverage.set(isCovered);
	}, [coverage, isCovered]);
	const Container = useCallback(
		({ children }) => <SheetContainer coverage={coverage}>{children}</SheetContainer>,
		[coverage],
	);

	return { isCovered, Container };
}

// useIsFocused throws for a sheet that belongs to no screen.
function useIsCovered(navigation) {
	const subscribe = useCallback(
		(listener) => {
			const unsubscribers = ["focus", "blur"].map((type) =>
				navigation?.addListener(type, listener),
			);
			return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}

function SheetContainer({ coverage, children }) {
	const isCovered = useObservable(coverage);
	return (
		<View
			collapsable={false}
			aria-hidden={isCovered}
			style={[StyleSheet.absoluteFill, isCovered ? styles.covered : styles.shown]}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	shown: { pointerEvents: "box-none" },
	// `display: "none"` would measure the sheet at zero height and change its position.
	covered: { zIndex: -1, opacity: 0, pointerEvents: "none" },
});
