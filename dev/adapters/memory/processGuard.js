/** Simulates an app kill: afterwards a guarded call does nothing and never settles. */
export function createProcessGuard() {
	let isAlive = true;

	function suspendIfKilled() {
		return isAlive ? undefined : new Promise(() => {});
	}

	function guardFunction(asyncFunction) {
		return (...args) => suspendIfKilled() ?? asyncFunction(...args).finally(suspendIfKilled);
	}

	return {
		guardFunction,
		guardMethods: (adapter) =>
			Object.fromEntries(
				Object.entries(adapter).map(([name, method]) => [name, guardFunction(method)]),
			),
		isAlive: () => isAlive,
		kill() {
			isAlive = false;
		},
	};
}
