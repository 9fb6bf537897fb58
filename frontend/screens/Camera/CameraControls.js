import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { RADIUS, SIZES } from "../../theme/tokens.js";

const SHUTTER_SIZE = 76;

export function TorchSwitch({ isOn, isDisabled, onChange }) {
	return (
		<PressableScale
			role="switch"
			aria-label="Torch"
			aria-checked={isOn}
			isDisabled={isDisabled}
			onPress={() => onChange(!isOn)}
			style={[
				styles.torch,
				{ backgroundColor: isOn ? OVERLAY_COLORS.active : OVERLAY_COLORS.control },
			]}
		>
			<Icon
				name={isOn ? "flashlight" : "flashlight-outline"}
				size={22}
				color={isOn ? OVERLAY_COLORS.background : OVERLAY_COLORS.text}
			/>
		</PressableScale>
	);
}

/** The shutter, centred between `leading` and `trailing`. */
export function ShutterRow({ isReady, isBusy, onPress, leading, trailing }) {
	return (
		<View style={styles.row}>
			<View style={styles.leading}>{leading}</View>
			<PressableScale
				aria-label="Take photo"
				aria-busy={isBusy}
				pressedScale={0.9}
				isDisabled={!isReady || isBusy}
				onPress={() => onPress()}
				style={styles.shutter}
			>
				<View style={[styles.shutterDisc, !isReady && styles.disabled]}>
					{isBusy && <ActivityIndicator color={OVERLAY_COLORS.background} />}
				</View>
			</PressableScale>
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	torch: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.input,
	},
	row: { flexDirection: "row", alignItems: "center" },
	leading: { flex: 1, alignItems: "flex-start" },
	trailing: { flex: 1, alignItems: "flex-end" },
	shutter: {
		width: SHUTTER_SIZE,
		height: SHUTTER_SIZE,
		padding: 4,
		borderRadius: SHUTTER_SIZE / 2,
		borderWidth: 3,
		borderColor: OVERLAY_COLORS.text,
	},
	shutterDisc: {
		flex: 1,
		justifyContent: "center",
		borderRadius: SHUTTER_SIZE / 2,
		backgroundColor: OVERLAY_COLORS.text,
	},
	disabled: { opacity: 0.3 },
});
