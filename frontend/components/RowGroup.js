import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/tokens.js";
import { Card } from "./Card.js";
import { Divider } from "./Divider.js";
import { SectionLabel } from "./SectionLabel.js";
import { Text } from "./Text.js";

/** Rows with dividers and no frame, for a sheet or an existing card. */
export function RowList({ children, style }) {
	return (
		<View style={style}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

/** Content with an optional section label above and a `note` below. */
export function Section({ title, trailing, note, children }) {
	return (
		<View style={[styles.group, title && styles.titledGroup]}>
			{title && <SectionLabel trailing={trailing}>{title}</SectionLabel>}
			{children}
			{note && <Text variant="secondary">{note}</Text>}
		</View>
	);
}

/** A Section whose content is a card of rows. */
export function RowGroup({ isInset, children, ...sectionProps }) {
	return (
		<Section {...sectionProps}>
			<Card isInset={isInset} style={styles.card}>
				<RowList>{children}</RowList>
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	group: { gap: SPACING.sm },
	titledGroup: { marginTop: SPACING.xs },
	card: { paddingVertical: 2 },
});
