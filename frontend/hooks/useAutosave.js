import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useToast } from "../context/ToastContext.js";
import { describeError, isExpectedError } from "../domain/errors.js";

export const AUTOSAVE_DELAY_MS = 500;

function createAutosaver({ clock, crashReporter }, setState) {
	let pendingSave = null;
	let timerId = null;
	let isStopped = false;
	let lastResult = Promise.resolve(null);

	async function runSave(save) {
		try {
			await save();
			if (!pendingSave) {
				setState({ status: "saved", error: null });
			}
			return null;
		} catch (error) {
			if (!isExpectedError(error)) {
				crashReporter.captureError(error);
			}
			pendingSave ??= save;
			setState({ status: "failed", error });
			return error;
		}
	}

	function flush() {
		clock.clearTimeout(timerId);
		if (pendingSave && !isStopped) {
			const save = pendingSave;
			pendingSave = null;
			lastResult = runSave(save);
		}
		return lastResult;
	}

	return {
		flush,
		schedule(save) {
			pendingSave = save;
			clock.clearTimeout(timerId);
			timerId = clock.setTimeout(flush, AUTOSAVE_DELAY_MS);
			// A failure stays on screen until a save succeeds.
			setState((state) =>
				["failed", "saving"].includes(state.status) ? state : { status: "saving", error: null },
			);
		},
		stop() {
			isStopped = true;
			lastResult = Promise.resolve(null);
		},
	};
}

/**
 * Runs the latest `schedule(save)` after a pause, and at once when the app goes to the background
 * or the component unmounts. `flush()` resolves to the error, or null; it also retries a failure.
 * Nothing is saved after `stop()`. `status` is "idle", "saving", "saved" or "failed".
 */
export function useAutosave() {
	const { adapters } = useServices();
	const { showToast } = useToast();
	const [state, setState] = useState({ status: "idle", error: null });
	const [autosaver] = useState(() => createAutosaver(adapters, setState));

	useEffect(() => {
		const unsubscribe = adapters.appState.subscribe((isActive) => isActive || autosaver.flush());
		return () => {
			unsubscribe();
			autosaver
				.flush()
				.then(
					(error) =>
						error && showToast(`Your last change wasn’t saved. ${describeError(error)}`, "danger"),
				);
		};
	}, [adapters, autosaver, showToast]);

	return { ...state, ...autosaver };
}
