export function createCodedError(code, message) {
	return Object.assign(new Error(message), { code });
}

export function assertDiskHasSpace(switches) {
	if (switches.isDiskFull) {
		throw createCodedError("storage_full", "Write failed: the isDiskFull switch is on");
	}
}
