const UPLOAD_LABELS = {
	pending: { label: "Waiting to upload", shortLabel: "Waiting", icon: "cloud-upload-outline" },
	uploaded: { label: "Uploaded", icon: "cloud-done" },
	failed: { label: "Upload failed", shortLabel: "Failed", icon: "alert-circle" },
};

/** Returns `{label, shortLabel, icon}`. Only a state that is not final has a `shortLabel`. */
export function getUploadLabel({ kind, uploadState }) {
	const uploadLabel = UPLOAD_LABELS[uploadState];
	return kind === "paperForm" && uploadState === "uploaded"
		? { ...uploadLabel, label: "Sent to the platform" }
		: uploadLabel;
}
