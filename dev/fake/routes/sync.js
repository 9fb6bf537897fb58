import { isDispatcher } from "../../../frontend/domain/modules.js";
import { CLOSED_RETENTION_MS } from "../../../frontend/domain/status.js";
import { isHolder, isVisible } from "../access.js";
import { getTimestamp } from "../missions.js";
import { applyOperation, executeCommands, getMissionId } from "../operations/index.js";

/** Whether the caller's phone may hold the mission, now or from an earlier pull. */
function isKnown(mission, context) {
	return (
		isVisible(mission, context) ||
		isHolder(mission, context.user) ||
		mission.transfers.some((transfer) => transfer.toUserId === context.user.id)
	);
}

/** A cursor is `scopeId:changeSequence:cutoffMs`. IDs differ between runs, so a restart resets it. */
export function getMissionPage(context) {
	const { company, user, parameters } = context;
	const scopeId = !user || isDispatcher(company, user) ? company.id : user.id;
	const [cursorScopeId, ...position] = parameters.since?.split(":") ?? [];
	const isContinued = cursorScopeId === scopeId;
	const [changeSequence, cutoffMs] = isContinued
		? position.map(Number)
		: [0, Date.now() - CLOSED_RETENTION_MS];

	const changedMissions = [...company.internal.missions.values()]
		.filter((mission) => mission.changeSequence > changeSequence && isKnown(mission, context))
		.filter(({ closedAt }) => !closedAt || Date.parse(closedAt) >= cutoffMs)
		.sort((first, second) => first.changeSequence - second.changeSequence);
	const page = changedMissions.slice(0, parameters.limit);
	const hasMore = page.length < changedMissions.length;
	return {
		missions: page.filter((mission) => isVisible(mission, context)),
		removedIds: page.filter((mission) => !isVisible(mission, context)).map(({ id }) => id),
		cursor: hasMore
			? `${scopeId}:${page.at(-1).changeSequence}:${cutoffMs}`
			: `${scopeId}:${company.internal.changeSequence}:0`,
		hasMore,
		isCursorReset: Boolean(parameters.since) && !isContinued,
		serverTime: getTimestamp(),
	};
}

export const syncHandlers = {
	pushOperations(context) {
		const commands = context.body.ops.map((operation) => ({
			id: operation.id,
			missionId: getMissionId(operation),
			apply: () => applyOperation(context, operation),
		}));
		return executeCommands(context, commands);
	},

	pullMissions(context) {
		return { ...getMissionPage(context), user: context.user, company: context.company };
	},
};
