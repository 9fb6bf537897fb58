import { randomUUID } from "node:crypto";
import { getPendingTransfer } from "../../../frontend/domain/status.js";
import { getMission, requireOpen } from "../access.js";
import { getAssignee } from "../companies.js";
import { applyPatch } from "../details.js";
import { addMission, changeMission, moveMission } from "../missions.js";
import { requireLine } from "../problem.js";
import { assignMission, listTechnicians } from "./dispatch.js";
import { getMissionPage } from "./sync.js";

export const platformHandlers = {
	createPlatformMission(context) {
		const { company, body, response } = context;
		const reference = requireLine(body.reference, "reference");
		const existing = [...company.internal.missions.values()].find(
			(mission) => mission.source === "platform" && mission.reference === reference,
		);
		if (existing) {
			return existing;
		}
		const { assigneeId = null } = body;
		const operation = {
			id: randomUUID(),
			entity: "mission",
			entityId: randomUUID(),
			op: "create",
			payload: { ...body, source: "platform", assigneeId },
		};
		response.status(201);
		return addMission(context, operation, assigneeId && getAssignee(company, assigneeId));
	},

	updatePlatformMission(context) {
		const { company, body } = context;
		const mission = getMission(context);
		requireOpen(mission);
		changeMission(company, mission, () => applyPatch(mission, body, mission.version + 1));
		return mission;
	},

	cancelPlatformMission(context) {
		const mission = getMission(context);
		const reason = requireLine(context.body.reason, "reason");
		if (mission.status === "finished") {
			requireOpen(mission);
		}
		if (mission.status !== "cancelled") {
			changeMission(context.company, mission, () => {
				const transfer = getPendingTransfer(mission);
				if (transfer) {
					transfer.state = "expired";
				}
				moveMission(mission, "cancelled", { reason });
			});
		}
		return mission;
	},

	getPlatformMission: getMission,
	pullPlatformMissions: getMissionPage,
	assignPlatformMission: assignMission,
	listPlatformTechnicians: listTechnicians,
};
