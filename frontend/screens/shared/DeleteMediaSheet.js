import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { useUserServices } from "../../context/SessionContext.js";
import { getMediaTitle } from "../../domain/gallery.js";
import { useAction } from "../../hooks/useAction.js";

/** Confirms and deletes `media`. It is open for as long as it is mounted. */
export function DeleteMediaSheet({ media, onDeleted, onClose }) {
	const mediaService = useUserServices().media;
	const deletion = useAction(async () => {
		await mediaService.remove(media);
		onClose();
		onDeleted();
	});
	const isMailed = media.kind === "paperForm" && media.uploadState === "uploaded";

	return (
		<ConfirmSheet
			isOpen
			isDestructive
			icon="trash-outline"
			title={`Delete this ${getMediaTitle(media).toLowerCase()}?`}
			subtitle={isMailed ? "The platform keeps the copy that was sent." : "This can’t be undone."}
			confirmLabel="Delete"
			isLoading={deletion.isRunning}
			onConfirm={deletion.run}
			onClose={onClose}
		/>
	);
}
