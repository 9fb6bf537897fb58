import { useState } from "react";

const OPEN_TABS = ["todo", "inProgress"];

/**
 * Returns `[tab, setTab]`. When `counts` change and the selected tab is empty, the first tab with
 * open missions takes over. A tab that shows cards never changes under the user's thumb.
 */
export function useSelectedTab(counts) {
	const [tab, setTab] = useState("todo");
	const countsKey = JSON.stringify(counts);
	const [previousCountsKey, setPreviousCountsKey] = useState(undefined);

	if (countsKey !== previousCountsKey) {
		setPreviousCountsKey(countsKey);
		if (counts?.[tab] === 0) {
			setTab(OPEN_TABS.find((openTab) => counts[openTab] > 0) ?? tab);
		}
	}
	return [tab, setTab];
}
