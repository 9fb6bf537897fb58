/** The subset of idb-keyval that the stand-ins use, held in a Map. */
export function createMemoryStorage() {
	const values = new Map();
	return {
		get: async (key) => values.get(key),
		set: async (key, value) => void values.set(key, value),
		del: async (key) => void values.delete(key),
		keys: async () => [...values.keys()],
	};
}
