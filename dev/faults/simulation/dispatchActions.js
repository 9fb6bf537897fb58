import { isIncomingTransfer } from "../../../frontend/domain/status.js";

export const DISPATCH_ACTIONS = {
	assign: {
		weight: 2,
		needsResponses: true,
		isOffered: (mission, permissions) => permissions.canAssign,
		run: ({ services, mission, company, pick }) =>
			services.dispatch.assign(mission.id, pick(company.technicians).id),
	},
	requestTransfer: {
		weight: 6,
		needsResponses: true,
		isOffered: (mission, permissions) => permissions.canTransfer,
		async run({ services, mission, company, phones, pick, activity }) {
			const target = company.technicians.find(({ id }) => id !== mission.assigneeId);
			const transfer = { toUserId: target.id, reason: "Needs a flatbed" };
			await services.dispatch.requestTransfer(mission.id, transfer);
			if (pick([true, true, false])) {
				phones.find(({ user }) => user === target).services?.sync.requestCycle();
				await activity.waitUntilIdle();
			}
		},
	},
	answerTransfer: {
		weight: 14,
		needsResponses: true,
		isOffered: (mission, permissions, user) => isIncomingTransfer(mission, user.id),
		run: ({ services: { dispatch }, mission, pick }) =>
			pick([dispatch.acceptTransfer, dispatch.acceptTransfer, dispatch.declineTransfer])(mission),
	},
};
