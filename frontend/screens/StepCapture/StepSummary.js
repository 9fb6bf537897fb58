import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Card } from "../../components/Card.js";
import { RowList } from "../../components/RowGroup.js";
import { Text } from "../../components/Text.js";
import {
	CHECKLIST_ITEMS,
	formatStepValue,
	getChecklistAnswerLabel,
	getStepSections,
} from "../../domain/stepFields.js";
import { SPACING } from "../../theme/tokens.js";
import { FuelGauge } from "./FuelGauge.js";

/** The step data as text, for a user who cannot change it. */
export function StepSummary({ mission, distanceUnit }) {
	return getStepSections(mission.type).map(({ title, fields }) => (
		<Card key={title} title={title}>
			{fields.map((field) => (
				<View key={field.name} style={styles.field}>
					{field.section && (
						<Text variant="label" tone="neutral">
							{field.label}
						</Text>
					)}
					<Answer field={field} value={mission.typeData[field.name]} distanceUnit={distanceUnit} />
				</View>
			))}
		</Card>
	));
}

function Answer({ field, value, distanceUnit }) {
	if (field.control === "checklist") {
		return (
			<RowList>
				{CHECKLIST_ITEMS.map((item) => (
					<View key={item.name} style={styles.row}>
						<Text style={styles.rowLabel}>{item.label}</Text>
						<Badge {...getChecklistAnswerLabel(value?.[item.name])} />
					</View>
				))}
			</RowList>
		);
	}
	const text = formatStepValue(field, value, distanceUnit);
	if (text === null) {
		return <Text tone="neutral">{field.isRequired ? "Not recorded" : "None"}</Text>;
	}
	return (
		<>
			<Text selectable variant={field.section ? "heading" : "body"}>
				{text}
			</Text>
			{field.control === "fuelGauge" && typeof value === "number" && (
				<FuelGauge label={field.label} level={value} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	field: { gap: SPACING.xs },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 10 },
	rowLabel: { flex: 1 },
});
