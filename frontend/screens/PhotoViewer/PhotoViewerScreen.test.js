import { act, fireEvent, screen } from "@testing-library/react-native";
import { scriptServer } from "../../jest/dispatchSamples.js";
import { renderMissionScreen } from "../../jest/renderMissionScreen.js";
import { createProblem } from "../../jest/scriptedServer.js";
import { PhotoViewerScreen } from "./PhotoViewerScreen.js";

/** Opens the viewer on the photo of the last category. */
function renderViewer(categories, responses) {
	return renderMissionScreen(PhotoViewerScreen, {
		async prepare(phone, missionId) {
			scriptServer(phone, { responses });
			let mediaId;
			for (const category of categories) {
				mediaId = await phone.addPhoto(missionId, category);
			}
			await phone.settle();
			return { mediaId };
		},
	});
}

async function deleteCurrentPhoto({ press, phone }) {
	await press("Delete");
	fireEvent.press(screen.getByText("Delete"));
	await act(phone.settle);
}

test("shows the next photo after a deletion", async () => {
	await deleteCurrentPhoto(await renderViewer(["front", "rear", "left"]));
	expect(screen.getByText("Rear photo")).toBeOnTheScreen();
});

test("closes after the only photo is deleted", async () => {
	const viewer = await renderViewer(["front"]);
	await deleteCurrentPhoto(viewer);
	expect(viewer.hasGoneBack()).toBe(true);
});

test("leads from a failed upload to the sync queue", async () => {
	const responses = { "/media": createProblem(500, "internal_error") };
	const { press, openedRoutes } = await renderViewer(["front"], responses);

	await press("Upload failed: see why");

	expect(openedRoutes).toMatchObject([{ name: "SyncQueue" }]);
});
