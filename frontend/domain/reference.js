const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** Derives `LB-XXXX-XXXX` from the random bits of a version 4 UUID. */
export function createReference(uuid) {
	const randomBytes = (uuid.slice(0, 8) + uuid.slice(-8)).match(/../g);
	const symbols = randomBytes.map((byte) => CROCKFORD_ALPHABET[parseInt(byte, 16) % 32]).join("");
	return `LB-${symbols.slice(0, 4)}-${symbols.slice(4)}`;
}
