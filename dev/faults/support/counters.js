/** Counts occurrences by name. */
export function createCounters() {
	const counts = {};
	return {
		add(name, amount = 1) {
			counts[name] = (counts[name] ?? 0) + amount;
		},
		get: (name) => counts[name] ?? 0,
		toObject: () => ({ ...counts }),
	};
}

/** Returns one line per group, where a counter's name is "group: item". */
export function formatCounters(counters) {
	const itemsByGroup = new Map();
	for (const name of Object.keys(counters.toObject()).sort()) {
		const [group, item] = name.split(": ");
		itemsByGroup.set(group, [...(itemsByGroup.get(group) ?? []), `${item} ${counters.get(name)}`]);
	}
	return [...itemsByGroup].map(([group, items]) => `${group}: ${items.join(", ")}`);
}
