import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState, StorageErrorState } from "../../components/EmptyState.js";
import { IconButton } from "../../components/IconButton.js";
import { Screen } from "../../components/Screen.js";
import { HeaderBar } from "../../components/ScreenHeader.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { TextField } from "../../components/TextField.js";
import { useAnnouncement } from "../../components/useAnnouncement.js";
import { toSearchKey } from "../../domain/search.js";
import { useMissionSearch } from "../../hooks/useSearch.js";
import { SPACING } from "../../theme/tokens.js";
import { formatCount } from "../../utils/text.js";
import { MissionCard } from "../Dashboard/MissionCard.js";

const RESULT_LIMIT = 50;
const KEYBOARD_PROPS = { keyboardDismissMode: "on-drag", keyboardShouldPersistTaps: "handled" };

export function SearchScreen({ navigation }) {
	const [text, setText] = useState("");
	const inputRef = useRef(null);
	// The extra row tells whether more missions match than are shown.
	const query = useMissionSearch(text, RESULT_LIMIT + 1);

	function clearText() {
		setText("");
		inputRef.current?.focus();
	}

	return (
		<Screen
			isScrollable={false}
			header={
				<HeaderBar>
					<View style={styles.header}>
						<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
						<TextField
							ref={inputRef}
							autoFocus
							isLabelHidden
							label="Search missions"
							placeholder="Search missions"
							icon="search"
							autoCapitalize="none"
							autoComplete="off"
							autoCorrect={false}
							returnKeyType="search"
							value={text}
							onChangeText={setText}
							trailing={
								text !== "" && (
									<IconButton
										variant="plain"
										icon="close-circle"
										label="Clear search"
										onPress={clearText}
									/>
								)
							}
							style={styles.field}
						/>
					</View>
				</HeaderBar>
			}
		>
			{query.data?.missions.length > 0 ? (
				<ResultList
					{...query.data}
					onAccepted={(missionId) => navigation.navigate("MissionDetail", { missionId })}
				/>
			) : (
				// Not centred, so that it stays above the keyboard.
				<ScrollView {...KEYBOARD_PROPS}>
					<SearchMessage query={query} />
				</ScrollView>
			)}
		</Screen>
	);
}

function SearchMessage({ query: { data, error, refetch } }) {
	if (error) {
		return (
			<StorageErrorState error={error} title="Couldn’t search your missions" onRetry={refetch} />
		);
	}
	return toSearchKey(data?.text ?? "") === "" ? (
		<EmptyState
			icon="search"
			title="Find a mission"
			message="Type part of a reference, plate, name or address. It works offline too."
		/>
	) : (
		<EmptyState
			icon="search"
			tone="neutral"
			title="No mission matches"
			message="Try fewer letters. This phone holds open missions and those from the last 7 days."
		/>
	);
}

function ResultList({ text, missions, onAccepted }) {
	const insets = useSafeAreaInsets();
	const hasMore = missions.length > RESULT_LIMIT;
	const summary = hasMore
		? `First ${RESULT_LIMIT} missions`
		: formatCount(missions.length, "mission");
	const listRef = useRef(null);
	useAnnouncement(summary);

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [text]);

	return (
		<FlashList
			ref={listRef}
			data={missions.slice(0, RESULT_LIMIT)}
			keyExtractor={(mission) => mission.id}
			renderItem={({ item }) => (
				<View style={styles.item}>
					<MissionCard mission={item} onAccepted={() => onAccepted(item.id)} />
				</View>
			)}
			ListHeaderComponent={
				<View style={styles.count}>
					<SectionLabel>{summary}</SectionLabel>
				</View>
			}
			ListFooterComponent={
				hasMore ? (
					<Text variant="secondary" style={styles.footer}>
						More missions match. Type more to narrow them down.
					</Text>
				) : null
			}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
			{...KEYBOARD_PROPS}
		/>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 10 },
	field: { flex: 1 },
	count: { paddingBottom: SPACING.sm },
	item: { paddingBottom: SPACING.md },
	footer: { textAlign: "center" },
});
