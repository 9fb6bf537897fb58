import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const OpenCountSetterContext = createContext(null);

/**
 * Draws sheets above `children`, which it hides from screen readers while one is open. Android has
 * no modal views, and on iOS a modal view hides only its siblings.
 */
export function SheetHost({ children }) {
	const [openCount, setOpenCount] = useState(0);
	const isCovered = openCount > 0;

	// Without collapsable={false}, each change would move the native views to another parent.
	return (
		<OpenCountSetterContext value={setOpenCount}>
			<BottomSheetModalProvider>
				<View
					collapsable={false}
					accessibilityElementsHidden={isCovered}
					importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
					style={styles.content}
				>
					{children}
				</View>
			</BottomSheetModalProvider>
		</OpenCountSetterContext>
	);
}

/** Counts the calling component as an open sheet while it is mounted and `isVisible`. */
export function useOpenSheetRegistration(isVisible) {
	const setOpenCount = useContext(OpenCountSetterContext);
	useEffect(() => {
		if (!isVisible) {
			return undefined;
		}
		setOpenCount?.((count) => count + 1);
		return () => setOpenCount?.((count) => count - 1);
	}, [isVisible, setOpenCount]);
}

const styles = StyleSheet.create({
	content: { flex: 1 },
});
