import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";

test.each([
	{ step: "push", path: "/sync" },
	{ step: "pull", path: "/missions" },
	{ step: "upload", path: "/media" },
])(
	"records a failed $step as a breadcrumb with only its code and status",
	async ({ step, path }) => {
		const phone = await startPhone();
		const id = await phone.createMission();
		phone.server.intercept = (request) =>
			request.url === path ? createProblem(503, "service_unavailable") : null;

		await phone.addPhoto(id);
		await phone.settle();

		expect(phone.device.breadcrumbs).toContainEqual({
			category: "sync",
			message: `${step} failed`,
			data: { code: "service_unavailable", status: 503 },
		});
	},
);
