/** A set of listeners. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
	const listeners = new Set();
	return {
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		emit(value) {
			[...listeners].forEach((listener) => listener(value));
		},
	};
}

/** A value with listeners, in the shape that `useSyncExternalStore` takes. */
export function createObservable(initialValue) {
	const { subscribe, emit } = createEmitter();
	let value = initialValue;
	return {
		subscribe,
		get: () => value,
		set(nextValue) {
			value = nextValue;
			emit(value);
		},
	};
}
