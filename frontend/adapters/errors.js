import { Paths } from "expo-file-system";

const STORAGE_FULL_PATTERN = /ENOSPC|SQLITE_FULL|no space left|disk is full|enough space/i;
const MIN_FREE_BYTES = 8 * 1024 * 1024;

export function createCodedError(code, cause) {
	return Object.assign(new Error(cause.message, { cause }), { code });
}

/**
 * Wraps a function that writes to disk, so that it rejects with the code "storage_full". iOS
 * localises its messages and some libraries omit the cause, so the free space is checked too.
 */
export function withStorageErrors(write) {
	return async (...args) => {
		try {
			return await write(...args);
		} catch (error) {
			const isFull =
				STORAGE_FULL_PATTERN.test(error.message) || Paths.availableDiskSpace < MIN_FREE_BYTES;
			throw isFull ? createCodedError("storage_full", error) : error;
		}
	};
}
