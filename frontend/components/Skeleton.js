import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { useTheme } from "../context/ThemeContext.js";
import { RADIUS, SPACING } from "../theme/tokens.js";
import { Card } from "./Card.js";

/** A pulsing block. Reanimated holds it still when the system asks for reduced motion. */
export function Skeleton({ width = "100%", height = 14, radius = 7, style }) {
	const { colors } = useTheme();
	const opacity = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
	}, [opacity]);

	return (
		<Animated.View
			style={[
				{ width, height, borderRadius: radius, backgroundColor: colors.border },
				style,
				pulseStyle,
			]}
		/>
	);
}

/** The loading state of a screen made of cards. */
export function SkeletonCards({ count = 3, style }) {
	return (
		<View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
			{Array.from({ length: count }, (_, index) => (
				<Card key={index}>
					<View style={styles.header}>
						<Skeleton width={44} height={44} radius={RADIUS.tile} />
						<View style={styles.lines}>
							<Skeleton width="45%" height={16} />
							<Skeleton width="65%" height={12} />
						</View>
					</View>
					<Skeleton width="85%" />
					<Skeleton width="60%" />
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACING.md },
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	lines: { flex: 1, gap: SPACING.sm },
});
