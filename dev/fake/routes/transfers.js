import { getPendingTransfer } from "../../../frontend/domain/status.js";
import { MINUTE_MS } from "../../../frontend/utils/time.js";
import { getMission, isVisible, requireOpen } from "../access.js";
import { requireModule } from "../authentication.js";
import { findUser } from "../companies.js";
import {
	changeMission,
	getTimestamp,
	moveMission,
	revertTransfer,
	setAssignee,
} from "../missions.js";
import { Problem, requireFound, requireLine } from "../problem.js";

const OFFER_LIFETIME_MS = 10 * MINUTE_MS;

function checkOffer(context, mission, target) {
	requireFound(isVisible(mission, context), "mission");
	requireOpen(mission);
	if (getPendingTransfer(mission)) {
		throw new Problem("transfer_pending", "the mission already has a pending transfer");
	}
	if (!mission.assigneeId) {
		throw new Problem("invalid_transition", "an unassigned mission is assigned, not transferred");
	}
	if (
		!target?.isActive ||
		target.availability !== "available" ||
		target.id === mission.assigneeId
	) {
		throw new Problem("target_unavailable", "toUserId is not another available user");
	}
}

function scheduleExpiry(company, mission, transferId) {
	setTimeout(() => {
		if (getPendingTransfer(mission)?.id === transferId) {
			changeMission(company, mission, () => revertTransfer(mission, "expired"));
		}
	}, OFFER_LIFETIME_MS).unref();
}

function completeTransfer(mission, transfer, user) {
	const hasLeftPickup = ["loaded", "delivered"].includes(transfer.previousStatus);
	const eventFields = { targetName: user.displayName, transferState: "accepted" };
	transfer.state = "accepted";
	setAssignee(mission, user);
	moveMission(mission, hasLeftPickup ? transfer.previousStatus : "accepted", eventFields, user);
}

/** Repeating an answer succeeds and changes nothing. */
function answerTransfer(context, answer) {
	const { company, user, parameters } = context;
	const mission = requireFound(company.internal.missions.get(parameters.missionId), "mission");
	const transfer = mission.transfers.find(({ id }) => id === parameters.transferId);
	if (transfer?.toUserId !== user.id) {
		requireFound(transfer && isVisible(mission, context), "transfer");
		throw new Problem("forbidden", "only the target of a transfer can answer it");
	}
	if (transfer.state === "pending") {
		changeMission(company, mission, () =>
			answer === "accepted"
				? completeTransfer(mission, transfer, user)
				: revertTransfer(mission, answer, user),
		);
	}
	if (transfer.state !== answer) {
		throw new Problem("transfer_ended", `the transfer is ${transfer.state}`);
	}
}

export const transferHandlers = {
	requestTransfer(context) {
		const { company, user, body } = context;
		requireModule(context, "dispatch");
		const reason = requireLine(body.reason, "reason");
		const mission = getMission(context);
		if (mission.transfers.some(({ id }) => id === body.id)) {
			return;
		}
		const target = findUser(company, body.toUserId);
		checkOffer(context, mission, target);

		changeMission(company, mission, () => {
			const createdAt = getTimestamp();
			mission.transfers.push({
				id: body.id,
				missionId: mission.id,
				fromUserId: mission.assigneeId,
				fromUserName: mission.assigneeName,
				toUserId: target.id,
				toUserName: target.displayName,
				reason,
				state: "pending",
				previousStatus: mission.status,
				createdAt,
				expiresAt: new Date(Date.parse(createdAt) + OFFER_LIFETIME_MS).toISOString(),
			});
			const eventFields = { reason, targetName: target.displayName, transferState: "pending" };
			moveMission(mission, "transferring", eventFields, user);
		});
		scheduleExpiry(company, mission, body.id);
	},

	acceptTransfer: (context) => answerTransfer(context, "accepted"),
	declineTransfer: (context) => answerTransfer(context, "declined"),
};
