import { getMission, requireOpen } from "../access.js";
import { requireDispatcher, requireModule } from "../authentication.js";
import { getAssignee, sortByName } from "../companies.js";
import { changeMission, moveMission, setAssignee } from "../missions.js";
import { Problem } from "../problem.js";

/** Assigns the request's mission for a dispatcher or the platform, and returns it. */
export function assignMission(context) {
	const { company, user, body } = context;
	const mission = getMission(context);
	const assignee = getAssignee(company, body.assigneeId);
	if (mission.status === "assigned" && mission.assigneeId === assignee.id) {
		return mission;
	}
	if (!["assigned", "refused"].includes(mission.status)) {
		requireOpen(mission);
		const code = mission.status === "transferring" ? "transfer_pending" : "invalid_transition";
		throw new Problem(code, `a mission that is ${mission.status} cannot be assigned`);
	}
	changeMission(company, mission, () => {
		setAssignee(mission, assignee);
		moveMission(mission, "assigned", { targetName: assignee.displayName }, user);
	});
	return mission;
}

/** `roadDistance` is null, as it is on a server without OSRM. */
export function listTechnicians({ company }) {
	const technicians = sortByName(company.internal.users)
		.filter((user) => user.isActive && user.role === "technician")
		.map(({ id, displayName, availability, lastLocation, internal }) => ({
			id,
			displayName,
			availability,
			lastLocation,
			lastOnlineAt: internal.lastOnlineAt,
			roadDistance: null,
		}));
	return { technicians };
}

export const dispatchHandlers = {
	assignMission(context) {
		requireDispatcher(context);
		assignMission(context);
	},

	listTechnicians(context) {
		requireModule(context, "dispatch");
		return listTechnicians(context);
	},
};
