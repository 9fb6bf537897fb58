import { startPhone } from "../../jest/startPhone.js";

/** Returns an offline phone whose pickup record waits for a photo that another phone took. */
async function arriveWithRemotePhoto() {
	const phone = await startPhone();
	const id = await phone.createMission();
	const photo = { id: "photo-1", missionId: id, kind: "photo", category: "front" };
	const file = { remoteKey: "key-1", annotations: [], width: 1600, height: 1200 };
	phone.server.updateMission(id, { media: [{ ...photo, ...file }] });
	await phone.settle();
	await phone.setOnline(false);
	await phone.services.steps.arrive(id);
	const [pickup] = (await phone.getMission(id)).documents;
	await phone.services.documents.confirmPickup(pickup, null);
	await phone.settle();
	jest.spyOn(phone.app.adapters.files, "download").mockRejectedValue(new Error("status 404"));
	return { phone, id };
}

test.each([
	{ cause: "was deleted", change: (server, id) => server.updateMission(id, { media: [] }) },
	{
		cause: "left with its mission",
		change(server, id) {
			server.decide = () => ({ outcome: "rejected", code: "stale_assignment" });
			server.updateMission(id, { assigneeId: "user-sam" });
			server.nextPage = { removedIds: [id] };
		},
	},
])("sends a PDF without another phone's photo that $cause", async ({ change }) => {
	const { phone, id } = await arriveWithRemotePhoto();
	change(phone.server, id);
	await phone.setOnline(true);

	await phone.services.sync.syncNow();
	await phone.settle();

	expect(phone.server.listRequests("/documents")).toHaveLength(1);
});
