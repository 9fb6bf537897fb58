import { Badge } from "../../components/Badge.js";
import { Notice } from "../../components/Notice.js";

export function SavingBadge() {
	return <Badge label="Saving" icon="sync" tone="info" />;
}

export function OfflineSettingsNotice() {
	return (
		<Notice
			tone="warning"
			icon="cloud-offline"
			message="You’re offline. Changes here need a connection."
		/>
	);
}
