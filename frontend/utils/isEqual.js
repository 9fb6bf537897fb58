/** Compares two JSON values, ignoring the order of object keys. */
export function isEqual(left, right) {
	if (left === null || right === null || typeof left !== "object" || typeof right !== "object") {
		return left === right;
	}
	const keys = Object.keys(left);
	return (
		keys.length === Object.keys(right).length && keys.every((key) => isEqual(left[key], right[key]))
	);
}
