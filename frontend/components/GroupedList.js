import { FlashList } from "@shopify/flash-list";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../theme/tokens.js";
import { Card } from "./Card.js";
import { Divider } from "./Divider.js";
import { SectionLabel } from "./SectionLabel.js";

function flattenGroup({ title, trailing, items, renderItem }) {
	const rows = items.map((item, index) => ({
		type: "row",
		key: item.id,
		item,
		renderItem,
		isFirst: index === 0,
		isLast: index === items.length - 1,
	}));
	return rows.length === 0 ? [] : [{ type: "label", key: title, title, trailing }, ...rows];
}

/**
 * Returns the props of a virtualised list that looks like RowGroups. Each group is `{title,
 * trailing, items, renderItem(item)}`; an item has an `id`, and an empty group is left out.
 */
export function getGroupedListProps(groups, { isInset = false } = {}) {
	return {
		data: groups.flatMap(flattenGroup),
		keyExtractor: (row) => row.key,
		renderItem: ({ item: row }) =>
			row.type === "label" ? (
				<SectionLabel trailing={row.trailing} style={styles.label}>
					{row.title}
				</SectionLabel>
			) : (
				<CardSegment row={row} isInset={isInset} />
			),
	};
}

/** Fills a Screen that has `isScrollable={false}`. `groups` are as for `getGroupedListProps`. */
export function GroupedList({ groups, ...listProps }) {
	const insets = useSafeAreaInsets();
	return (
		<FlashList
			{...getGroupedListProps(groups)}
			getItemType={(row) => row.type}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.xs }}
			{...listProps}
		/>
	);
}

function CardSegment({ row: { key, item, renderItem, isFirst, isLast }, isInset }) {
	return (
		<View style={isLast && styles.groupEnd}>
			<Card
				isInset={isInset}
				style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}
			>
				{!isFirst && <Divider />}
				{/* The list recycles segments, and the key keeps one item's state from reaching another. */}
				<Fragment key={key}>{renderItem(item)}</Fragment>
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	label: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
	groupEnd: { paddingBottom: SPACING.md },
	segment: { gap: 0, paddingTop: 2, paddingBottom: 2 },
	openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
	openBottom: {
		paddingBottom: 0,
		borderBottomWidth: 0,
		borderBottomLeftRadius: 0,
		borderBottomRightRadius: 0,
		boxShadow: "none",
	},
});
