/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue() {
	let lastTask = Promise.resolve();
	return function runInOrder(task) {
		const result = lastTask.then(task);
		lastTask = result.catch(() => {});
		return result;
	};
}
