import { groupBy } from "../../utils/groupBy.js";
import { joinDetails } from "../../utils/text.js";

function addLabel(label, count, rows) {
	return count === 0 ? [] : [{ type: "label", key: label, count }, ...rows];
}

/** Returns the list's rows: each rejected item, then the pending items grouped by mission. */
export function buildQueueRows(items) {
	const rejectedItems = items.filter((item) => item.state === "rejected");
	const pendingItems = items.filter((item) => item.state !== "rejected");
	const pendingGroups = groupBy(pendingItems, (item) => item.missionId);
	const attentionRows = rejectedItems.map((item) => ({
		type: "attention",
		key: getItemKey(item),
		item,
	}));
	const pendingRows = [...pendingGroups].map(([missionId, missionItems]) => ({
		type: "pending",
		key: missionId ?? "account",
		items: missionItems,
	}));
	return [
		...addLabel("Needs attention", rejectedItems.length, attentionRows),
		...addLabel("Waiting to be sent", pendingItems.length, pendingRows),
	];
}

export function getItemKey({ source, id }) {
	return `${source}/${id}`;
}

/** Names what an item belongs to. */
export function describeItemOwner({ mission, missionId }) {
	if (mission) {
		return joinDetails(mission.plate, mission.reference);
	}
	return missionId ? "An earlier mission" : "Your account";
}
