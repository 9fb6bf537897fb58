// The library's own background and handle are announced as sliders, which they are not.
import { BottomSheetBackdrop, BottomSheetHandle, useBottomSheet } from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";

const CLOSE_ACTIONS = [{ name: "activate" }];

export function SheetBackground({ style }) {
	return <View style={[style, styles.background]} />;
}

export function SheetHandle(handleProps) {
	return (
		<View aria-hidden>
			<BottomSheetHandle {...handleProps} />
		</View>
	);
}

export function SheetBackdrop({ isDismissible, ...backdropProps }) {
	const { close } = useBottomSheet();

	// The backdrop's tap gesture never receives TalkBack's click, and VoiceOver's default is a touch
	// at the centre of the screen, where the sheet may have a button.
	return (
		<BottomSheetBackdrop
			{...backdropProps}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			opacity={0.6}
			pressBehavior={isDismissible ? "close" : "none"}
			accessible={false}
			accessibilityRole="none"
			accessibilityLabel={null}
		>
			{isDismissible && (
				<View
					accessible
					role="button"
					aria-label="Close"
					accessibilityActions={CLOSE_ACTIONS}
					onAccessibilityAction={() => close()}
					onAccessibilityTap={() => close()}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</BottomSheetBackdrop>
	);
}

const styles = StyleSheet.create({
	background: { pointerEvents: "none" },
});
