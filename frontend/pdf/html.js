const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/** HTML that the `html` tag built, which is the only kind of value that it inserts unescaped. */
class Markup {
	constructor(source) {
		this.source = source;
	}

	toString() {
		return this.source;
	}
}

function serializeValue(value) {
	if (value instanceof Markup) {
		return value.source;
	}
	if (Array.isArray(value)) {
		return value.map(serializeValue).join("");
	}
	if (value == null || value === false) {
		return "";
	}
	return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Template tag that escapes every value. Arrays are concatenated; null and false print nothing. */
export function html(strings, ...values) {
	return new Markup(
		strings.map((string, index) => string + serializeValue(values[index])).join(""),
	);
}

/** Returns `text` as a CSS string of hexadecimal escapes, which cannot close a string or a tag. */
export function toCssString(text) {
	const escapes = [...text].map((character) => `\\${character.codePointAt(0).toString(16)} `);
	return new Markup(`"${escapes.join("")}"`);
}
