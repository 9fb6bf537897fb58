import { BottomSheetFlatList, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../context/ThemeContext.js";
import { RADIUS, SPACING } from "../theme/tokens.js";
import { IconTile } from "./IconTile.js";
import { useOpenSheetRegistration } from "./SheetHost.js";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetParts.js";
import { Text } from "./Text.js";
import { useSheetScreen } from "./useSheetScreen.js";

const ANIMATION_CONFIG = { duration: 240 };

/**
 * A bottom sheet as tall as its content. `onClose` is called when the user dismisses it, and must
 * set `isOpen` to false. The children mount on each opening, in a portal: they see the app's
 * providers but not the navigator or the screen's contexts. State that an input edits belongs in a
 * child, since props cross the portal one render late. Rows that can be many go in `listProps`,
 * the props of a virtualised FlatList below the children. A sheet is hidden, with its state, while
 * its screen is covered.
 */
export function Sheet({ isOpen, ...sheetProps }) {
	return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

// Unmounting the modal slides it out with its last content, so callers can clear their data at once.
function OpenSheet({
	onClose,
	title,
	subtitle,
	icon,
	tone,
	isDismissible = true,
	listProps,
	children,
}) {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const modalRef = useRef(null);
	const unmountedModalRef = useRef(null);
	const requestClose = isDismissible ? onClose : undefined;
	const { isCovered, Container } = useSheetScreen();
	useOpenSheetRegistration(!isCovered);

	useEffect(() => {
		const modal = modalRef.current;
		unmountedModalRef.current = null;
		modal.present();
		return () => {
			unmountedModalRef.current = modal;
		};
	}, []);

	useEffect(() => {
		if (isCovered) {
			return undefined;
		}
		Keyboard.dismiss();
		return () => Keyboard.dismiss();
	}, [isCovered]);

	// The newest listener runs first, so a render must not subscribe again below the top sheet.
	const handleBackPress = useEffectEvent(() => {
		requestClose?.();
		return true;
	});
	useEffect(() => {
		if (isCovered) {
			return undefined;
		}
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
		return () => subscription.remove();
	}, [isCovered]);

	// A modal unmounted before its opening animation starts would otherwise stay on screen.
	function handleChange(index) {
		if (index >= 0) {
			unmountedModalRef.current?.dismiss();
		}
	}

	function handleDismiss() {
		if (!unmountedModalRef.current) {
			onClose?.();
		}
	}

	const renderBackdrop = useCallback(
		(backdropProps) => (
			<SheetBackdrop
				{...backdropProps}
				isDismissible={isDismissible}
				style={[backdropProps.style, { backgroundColor: colors.backdrop }]}
			/>
		),
		[colors, isDismissible],
	);

	const dialogProps = {
		role: "dialog",
		// View ignores aria-modal. This also prevents the flattening that drops the escape handler.
		accessibilityViewIsModal: true,
		"aria-label": title,
		onAccessibilityEscape: requestClose,
	};
	const padding = [styles.padding, { paddingBottom: insets.bottom + SPACING.lg }];
	const content = (
		<View style={styles.content}>
			<View style={styles.header}>
				{icon && <IconTile icon={icon} tone={tone} size={44} />}
				<View style={styles.titles}>
					<Text variant="title" role="heading">
						{title}
					</Text>
					{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
				</View>
			</View>
			{children}
		</View>
	);

	return (
		<BottomSheetModal
			ref={modalRef}
			accessible={false}
			stackBehavior="push"
			topInset={insets.top + SPACING.md}
			animationConfigs={ANIMATION_CONFIG}
			enablePanDownToClose={isDismissible}
			enableBlurKeyboardOnGesture
			keyboardBlurBehavior="restore"
			containerComponent={Container}
			backdropComponent={renderBackdrop}
			backgroundComponent={SheetBackground}
			handleComponent={SheetHandle}
			backgroundStyle={[
				styles.background,
				{ backgroundColor: colors.card, borderColor: colors.border },
			]}
			handleIndicatorStyle={[
				styles.handle,
				{ backgroundColor: colors.inputBorder },
				!isDismissible && styles.hiddenHandle,
			]}
			onChange={handleChange}
			onDismiss={handleDismiss}
		>
			{listProps ? (
				<BottomSheetFlatList
					{...dialogProps}
					{...listProps}
					windowSize={5}
					ListHeaderComponent={content}
					ListHeaderComponentStyle={styles.listHeader}
					contentContainerStyle={StyleSheet.flatten(padding)}
				/>
			) : (
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View {...dialogProps} style={padding}>
						{content}
					</View>
				</BottomSheetScrollView>
			)}
		</BottomSheetModal>
	);
}

const styles = StyleSheet.create({
	background: {
		borderWidth: 1,
		borderBottomWidth: 0,
		marginHorizontal: -1,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		borderBottomLeftRadius: 0,
		borderBottomRightRadius: 0,
	},
	handle: { width: 40, height: 5, opacity: 0.4 },
	hiddenHandle: { opacity: 0 },
	content: { gap: SPACING.md },
	listHeader: { marginBottom: SPACING.md },
	padding: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, marginBottom: SPACING.xs },
	titles: { flex: 1 },
});
