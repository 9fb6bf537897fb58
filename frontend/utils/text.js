/** Returns "1 page" or "2 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
	return `${count} ${count === 1 ? singular : plural}`;
}

export function getFirstName(fullName) {
	return fullName.trim().split(/\s+/)[0];
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
	return parts.filter(Boolean).join(" · ");
}
