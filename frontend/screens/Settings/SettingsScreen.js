import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup, Section } from "../../components/RowGroup.js";
import { Screen } from "../../components/Screen.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { Text } from "../../components/Text.js";
import { useObservable, useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { describeSyncStatus } from "../../domain/syncStatus.js";
import { useAction } from "../../hooks/useAction.js";
import { useNow } from "../../hooks/useNow.js";
import { useSyncNow } from "../../hooks/useSyncNow.js";
import { useSyncStatus } from "../../hooks/useSyncStatus.js";
import { SPACING } from "../../theme/tokens.js";
import { DutyPermissionNotice } from "../shared/DutyPermissionNotice.js";
import { ProfileCard } from "./ProfileCard.js";
import { SignOutSheet } from "./SignOutSheet.js";

const THEME_OPTIONS = [
	{ value: "system", label: "Auto", icon: "contrast-outline" },
	{ value: "light", label: "Light", icon: "sunny-outline" },
	{ value: "dark", label: "Dark", icon: "moon-outline" },
];

export function SettingsScreen({ navigation }) {
	const { appVersion } = useServices().adapters;
	const { user, company, modules } = useSession();
	const [isSigningOut, setIsSigningOut] = useState(false);

	return (
		<Screen title="Settings" subtitle={company.name}>
			<ProfileCard />
			<DutyPermissionNotice />
			{modules.payments && (
				<RowGroup title="Payments">
					<ListRow
						icon="cash-outline"
						tone="success"
						title="My collections"
						subtitle="Cash to hand in"
						onPress={() => navigation.navigate("Collections")}
					/>
					{user.role === "admin" && (
						<ListRow
							icon="wallet-outline"
							tone="success"
							title="Company collections"
							subtitle="Totals for each technician"
							onPress={() => navigation.navigate("CompanyCollections")}
						/>
					)}
				</RowGroup>
			)}
			<SyncCard onOpenQueue={() => navigation.navigate("SyncQueue")} />
			<ThemeCard />
			{user.role === "admin" && (
				<RowGroup title="Administration">
					<ListRow
						icon="business-outline"
						title="Company settings"
						subtitle="Modules, currency, contact"
						onPress={() => navigation.navigate("CompanySettings")}
					/>
					<ListRow
						icon="people-outline"
						title="Users"
						subtitle="Invitations, roles, modules"
						onPress={() => navigation.navigate("Users")}
					/>
					<ListRow
						icon="card-outline"
						title="Card checks"
						subtitle="Payments with no known result"
						onPress={() => navigation.navigate("CardChecks")}
					/>
				</RowGroup>
			)}
			<RowGroup title="Account">
				<ListRow
					icon="key-outline"
					title="Change password"
					onPress={() => navigation.navigate("ChangePassword")}
				/>
				<ListRow
					icon="log-out-outline"
					tone="danger"
					titleTone="danger"
					title="Sign out"
					hasChevron={false}
					onPress={() => setIsSigningOut(true)}
				/>
			</RowGroup>
			<Text variant="secondary" style={styles.version}>
				Layby {appVersion}
			</Text>
			<SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
		</Screen>
	);
}

function SyncCard({ onOpenQueue }) {
	const { label, icon, tone } = describeSyncStatus(useSyncStatus(), useNow());
	const syncNow = useSyncNow();
	return (
		<Section title="Sync">
			<Card>
				<ListRow
					icon={icon}
					tone={tone}
					title="Sync queue"
					subtitle={label}
					style={styles.syncRow}
					onPress={onOpenQueue}
				/>
				<Button
					isCompact
					variant="secondary"
					icon="sync"
					label="Sync now"
					isLoading={syncNow.isRunning}
					onPress={syncNow.run}
				/>
			</Card>
		</Section>
	);
}

function ThemeCard() {
	const { preferences } = useServices();
	const { theme } = useObservable(preferences);
	const updatePreferences = useAction(preferences.update);
	return (
		<Section title="Appearance">
			<Card style={styles.themeCard}>
				<SegmentedControl
					label="Appearance"
					options={THEME_OPTIONS}
					value={theme}
					onChange={(value) => updatePreferences.run({ theme: value })}
				/>
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({
	syncRow: { minHeight: 48, paddingVertical: 0 },
	themeCard: { padding: SPACING.md },
	version: { marginTop: SPACING.xs, textAlign: "center" },
});
