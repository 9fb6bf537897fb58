import { useRef, useState } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useToast } from "../context/ToastContext.js";
import { describeError, isExpectedError } from "../domain/errors.js";

/**
 * Wraps an asynchronous user action. `run(...arguments)` ignores a call made while one is running,
 * never rejects, and resolves to whether the action succeeded. A failure shows a toast unless
 * `onError(error)` is given.
 */
export function useAction(action, { onError } = {}) {
	const { crashReporter, haptics } = useServices().adapters;
	const { showToast } = useToast();
	const [isRunning, setIsRunning] = useState(false);
	const isRunningRef = useRef(false);

	async function run(...actionArguments) {
		if (isRunningRef.current) {
			return false;
		}
		isRunningRef.current = true;
		setIsRunning(true);
		try {
			await action(...actionArguments);
			return true;
		} catch (error) {
			if (!isExpectedError(error)) {
				crashReporter.captureError(error);
			}
			haptics.notifyError();
			if (onError) {
				onError(error);
			} else {
				showToast(describeError(error), "danger");
			}
			return false;
		} finally {
			isRunningRef.current = false;
			setIsRunning(false);
		}
	}

	return { run, isRunning };
}
