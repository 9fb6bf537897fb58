/** Paths are relative to the documents directory, whose own location changes on iOS. */
export function createFilePaths(userId) {
	const userDirectory = `users/${userId}`;
	const getMissionDirectory = (missionId) => `${userDirectory}/${missionId}`;
	const getMediaDirectory = ({ missionId, id }) => `${getMissionDirectory(missionId)}/${id}`;
	return {
		userDirectory,
		getMissionDirectory,
		getMediaDirectory,
		getMediaPath: (media) =>
			`${getMediaDirectory(media)}/original.${isDrawing(media) ? "png" : "jpg"}`,
		getThumbnailPath: (media) => `${getMediaDirectory(media)}/thumbnail.jpg`,
		/** The file name holds the reference, because the share sheet shows it. */
		getDocumentPath(mission, { kind, sendId }) {
			const prefix = kind === "pickup" ? "Pickup-record" : "Intervention-report";
			const reference = mission.reference.replace(/[^A-Za-z0-9-]+/g, "_").slice(0, 60);
			return `${getMissionDirectory(mission.id)}/${sendId}/${prefix}-${reference}.pdf`;
		},
	};
}

export function isDrawing({ kind }) {
	return kind === "sketch" || kind === "signature";
}
