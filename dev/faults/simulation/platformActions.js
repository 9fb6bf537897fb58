import { waitUntil } from "../../stack/waitUntil.js";
import { createMissionInput, DETAIL_PATHS, recordEdit } from "./fields.js";

export const JOB_TIMEOUT_MS = 180_000;

/** Returns an action that runs on one of the company's missions with a status in `isEligible`. */
function selectMission(isEligible, run) {
	return async (context) => {
		const missions = await context.company.platform.listMissions();
		const mission = context.pick(missions.filter(({ status }) => isEligible(status)));
		if (mission) {
			context.ledger.recordActor(mission.id, null);
			await run({ ...context, mission, phone: null });
		}
	};
}

const isOpen = (status) => status !== "finished" && status !== "cancelled";

export function createPlatformMission(context, assignee) {
	const { ledger, company } = context;
	const input = {
		...createMissionInput(context),
		reference: `P-${ledger.createUniqueNumber()}`,
		assigneeId: assignee?.id ?? null,
	};
	return ledger.recordWrite({ kind: "creation", phone: null }, async () => ({
		missionId: (await company.platform.createMission(input)).id,
	}));
}

/** What the platform, an administrator and the server's clock do. */
export const PLATFORM_ACTIONS = {
	platformCreate: {
		weight: 1,
		run: (context) =>
			createPlatformMission(context, context.pick([...context.company.technicians, null])),
	},
	platformEdit: {
		weight: 4,
		run: selectMission(isOpen, (context) =>
			recordEdit(context, context.pick(DETAIL_PATHS), (patch) =>
				context.company.platform.updateMission(context.mission.id, patch),
			),
		),
	},
	platformAssign: {
		weight: 4,
		run: selectMission(
			(status) => status === "assigned" || status === "refused",
			({ company, mission, pick }) =>
				company.platform.assignMission(mission.id, pick(company.technicians).id),
		),
	},
	platformCancel: {
		weight: 2,
		run: selectMission(isOpen, ({ ledger, company, mission }) =>
			ledger.recordWrite({ kind: "cancellation", missionId: mission.id }, async () => {
				await company.platform.cancelMission(mission.id, "Member cancelled");
			}),
		),
	},
	reachTransferDeadline: {
		weight: 1,
		run: selectMission(
			(status) => status === "transferring",
			async ({ company, hasOutages }) => {
				await company.selectRows(
					"UPDATE jobs SET run_at = now() WHERE kind = 'transfer.expire' AND payload ->> 'companyId' = $1",
				);
				if (!hasOutages) {
					await waitUntil(
						"the transfer expires",
						() => company.hasRunDueJobs("transfer."),
						JOB_TIMEOUT_MS,
					);
				}
			},
		),
	},
	revokeSessions: { weight: 2, run: ({ company, phone }) => company.revokeSessions(phone.user) },
	// The dispatcher's scope changes, which resets their cursor.
	toggleDispatchModule: {
		weight: 1,
		run: ({ company }) => company.toggleDispatchModule(company.dispatcher),
	},
};
