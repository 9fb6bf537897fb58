import { useState } from "react";
import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { Notice } from "../../components/Notice.js";
import { useNow } from "../../hooks/useNow.js";
import { formatTimeAgo } from "../../utils/time.js";

export function DraftNotice({ savedAt, onDiscard }) {
	const nowMs = useNow();
	const [isAsking, setIsAsking] = useState(false);
	return (
		<>
			<Notice
				icon="document-text"
				title="Draft restored"
				message={`Saved ${formatTimeAgo(savedAt, nowMs)}`}
				action={{ label: "Discard", onPress: () => setIsAsking(true) }}
			/>
			<ConfirmSheet
				isDestructive
				isOpen={isAsking}
				icon="trash-outline"
				title="Discard this draft?"
				subtitle="The form starts again from empty."
				confirmLabel="Discard draft"
				cancelLabel="Keep it"
				onConfirm={onDiscard}
				onClose={() => setIsAsking(false)}
			/>
		</>
	);
}
