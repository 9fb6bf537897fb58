/** Returns the first letters of the first and last words of `name`, in capitals. */
export function getInitials(name) {
	const [first, ...others] = name
		.trim()
		.split(/\s+/)
		.map((word) => Array.from(word)[0] ?? "");
	return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}
