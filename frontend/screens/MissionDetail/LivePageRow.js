import { ActivityIndicator } from "react-native";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { getFirstName } from "../../utils/text.js";

/** Hands a new link to the member's live page to the system's share sheet. */
export function LivePageRow({ mission }) {
	const { links } = useUserServices();
	const { colors } = useTheme();
	const isOnline = useIsOnline();
	const share = useAction(() => links.shareTrackingLink(mission.id));
	const subtitle = `So ${getFirstName(mission.member.name)} can follow along`;

	return (
		<RowGroup>
			<ListRow
				icon="radio-outline"
				title="Share live page"
				subtitle={isOnline ? subtitle : "Needs a connection"}
				isDisabled={!isOnline}
				hasChevron={false}
				trailing={
					share.isRunning ? (
						<ActivityIndicator color={colors.muted} aria-label="Making the link" />
					) : (
						isOnline && <Icon name="share-outline" tone="info" />
					)
				}
				onPress={share.run}
			/>
		</RowGroup>
	);
}
