import { openMission, test as baseTest } from "./fixtures.js";

export const test = baseTest.extend({
	/** `openWork(seedOptions, switches)` opens a mission in progress on the technician's phone. */
	openWork: ({ company, seedMission, openApp }, provide) =>
		provide(async (seedOptions, switches) => {
			const mission = await seedMission({ status: "in_progress", ...seedOptions });
			const phone = await openApp(company.technician, switches);
			await openMission(phone.page, mission, mission.closedAt ? "Done" : "In progress");
			return { mission, ...phone };
		}),
});
