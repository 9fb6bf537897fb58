export function parseNullableJson(text) {
	return text == null ? null : JSON.parse(text);
}

export function stringifyNullable(value) {
	return value == null ? null : JSON.stringify(value);
}
