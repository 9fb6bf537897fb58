import { describeEvent } from "./timeline.js";

const mission = { source: "phone", type: "tow" };
const transfer = { fromStatus: "transferring", toStatus: "accepted", targetName: "Kim" };

test.each([
	[{ type: "created" }, "Created from a phone call", "Sam"],
	[{ toStatus: "on_site" }, "Arrived on site", "Sam"],
	[{ toStatus: "refused", reason: "Too far" }, "Mission refused", "Sam · Too far"],
	[
		{ toStatus: "assigned", targetName: "Kim", userName: null },
		"Assigned to Kim",
		"By the platform",
	],
	[{ toStatus: "transferring", targetName: "Kim" }, "Transfer offered to Kim", "Sam"],
	[{ ...transfer, transferState: "accepted" }, "Transfer accepted", "Kim"],
	[{ ...transfer, transferState: "declined" }, "Transfer declined", "Kim"],
	[{ ...transfer, transferState: "expired" }, "Transfer expired", "Not answered by Kim"],
	[
		{ ...transfer, transferState: "expired", toStatus: "cancelled", userName: null },
		"Cancelled by the platform",
		"",
	],
	[{ type: "problemReported", problem: "vehicleGone" }, "Problem reported: vehicle gone", "Sam"],
	[
		{ type: "rejectedTransition", toStatus: "loaded", isLate: true },
		"Vehicle loaded (not applied)",
		"Sam · Received late",
	],
	[
		{ type: "rejectedUpdate", changes: { notes: "", typeData: { fuelLevel: 0 } } },
		"Details changed (not applied)",
		"Sam · Notes, Fuel level",
	],
	[{ type: "fromNewerServer" }, "Mission updated", "Sam"],
])("words %j as %j", (fields, title, detail) => {
	const event = { type: "transition", userName: "Sam", ...fields };
	expect(describeEvent(event, mission)).toMatchObject({ title, detail });
});
