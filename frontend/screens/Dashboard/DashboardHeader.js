import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { HeaderBar } from "../../components/ScreenHeader.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { COMPACT_FONT_SCALE, SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export function DashboardHeader({ tab, counts, onTabChange }) {
	const navigation = useNavigation();
	const { tones } = useTheme();
	const { user, company, isDispatcher } = useSession();
	const availability = AVAILABILITY_LABELS[user.availability];

	return (
		<HeaderBar>
			<View style={styles.row}>
				<View style={styles.titles}>
					<Text variant="display" role="heading" {...LINE_PROPS}>
						Missions
					</Text>
					<View style={styles.status}>
						<View style={[styles.dot, { backgroundColor: tones[availability.tone].color }]} />
						<Text variant="secondary" style={styles.titles} {...LINE_PROPS}>
							{joinDetails(availability.label, company.name)}
						</Text>
					</View>
				</View>
				<IconButton
					icon="search-outline"
					label="Search"
					onPress={() => navigation.navigate("Search")}
				/>
				{isDispatcher && (
					<IconButton
						icon="people-outline"
						label="Technicians"
						onPress={() => navigation.navigate("Technicians")}
					/>
				)}
				<IconButton
					icon="settings-outline"
					label="Settings"
					onPress={() => navigation.navigate("Settings")}
				/>
			</View>
			<SegmentedControl
				isTabList
				label="Missions"
				value={tab}
				onChange={onTabChange}
				options={[
					{ value: "todo", label: "To do", count: counts?.todo, tone: "warning" },
					{ value: "inProgress", label: "In progress", count: counts?.inProgress, tone: "info" },
					{ value: "done", label: "Done", count: counts?.done, tone: "neutral" },
				]}
			/>
		</HeaderBar>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	titles: { flex: 1 },
	status: { flexDirection: "row", alignItems: "center", gap: 6 },
	dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: SPACING.xs },
});
