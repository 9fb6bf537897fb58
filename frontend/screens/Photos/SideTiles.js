import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { VehicleIllustration } from "../../components/vehicle/VehicleIllustration.js";
import { useTheme } from "../../context/ThemeContext.js";
import { MEDIA_CATEGORY_LABELS } from "../../domain/labels.js";
import { VEHICLE_SIDES } from "../../domain/media.js";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../theme/tokens.js";
import { MediaTile } from "./MediaTile.js";

const SIDE_ROWS = [VEHICLE_SIDES.slice(0, 2), VEHICLE_SIDES.slice(2)];

/** The four sides of the vehicle: each one's photo, or a drawing that opens the camera. */
export function SideTiles({ sidePhotos, nextSide, canRecord, canCapture, onCapture }) {
	return SIDE_ROWS.map((sides) => (
		<View key={sides[0]} style={styles.row}>
			{sides.map((side) => (
				<View key={side} style={styles.cell}>
					{sidePhotos[side] ? (
						<MediaTile media={sidePhotos[side]} canRecord={canRecord} style={styles.fill} />
					) : (
						<EmptySideTile
							side={side}
							isNext={canCapture && side === nextSide}
							canCapture={canCapture}
							onPress={() => onCapture(side)}
						/>
					)}
				</View>
			))}
		</View>
	));
}

function EmptySideTile({ side, isNext, canCapture, onPress }) {
	const { colors, tones } = useTheme();
	const { width } = useWindowDimensions();
	const label = MEDIA_CATEGORY_LABELS[side];
	const color = isNext ? tones.info.color : colors.muted;
	const backgroundColor = isNext ? tones.info.tint : colors.surface;
	return (
		<PressableScale
			aria-label={canCapture ? `Add ${side} photo` : `No ${side} photo`}
			isDisabled={!canCapture}
			onPress={onPress}
			style={[
				styles.emptyTile,
				{ backgroundColor, borderColor: isNext ? color : colors.inputBorder },
			]}
		>
			<View style={[styles.illustration, !canCapture && styles.dimmed]}>
				<VehicleIllustration
					side={side}
					width={width * 0.36}
					height={width * 0.17}
					color={color}
					fills={{ body: colors.card, glass: backgroundColor, trim: colors.border }}
				/>
			</View>
			<View style={styles.caption}>
				<Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
					{label}
				</Text>
				{canCapture && <Icon name={isNext ? "camera" : "camera-outline"} color={color} />}
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.md },
	cell: { flex: 1, aspectRatio: 1.28 },
	fill: { flex: 1 },
	emptyTile: {
		flex: 1,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.button,
		borderStyle: "dashed",
		borderWidth: 1,
	},
	illustration: { flex: 1, alignItems: "center", justifyContent: "center", paddingTop: SPACING.sm },
	dimmed: { opacity: 0.5 },
	caption: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
