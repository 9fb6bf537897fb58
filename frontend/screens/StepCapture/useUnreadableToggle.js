import { useRef } from "react";
import { UNREADABLE } from "../../domain/stepFields.js";

/** Returns InstrumentHeader's props. Clearing the mark restores the reading that it replaced. */
export function useUnreadableToggle(value, onChange, emptyValue) {
	const replacedValue = useRef(emptyValue);

	function onUnreadableChange(isUnreadable) {
		if (isUnreadable) {
			replacedValue.current = value;
		}
		onChange(isUnreadable ? UNREADABLE : replacedValue.current);
	}

	return { isUnreadable: value === UNREADABLE, onUnreadableChange };
}
