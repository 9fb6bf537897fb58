import { screen } from "@testing-library/react-native";
import { getServerInstant, scriptServer } from "../../jest/dispatchSamples.js";
import { renderMissionScreen } from "../../jest/renderMissionScreen.js";
import { createProblem } from "../../jest/scriptedServer.js";
import { PhotosScreen } from "./PhotosScreen.js";

function renderPhotos(prepare) {
	return renderMissionScreen(PhotosScreen, {
		async prepare(phone, missionId) {
			await prepare(phone, missionId);
			await phone.settle();
		},
	});
}

test("opens the camera on the first missing side", async () => {
	const { press, openedRoutes } = await renderPhotos((phone, id) => phone.addPhoto(id, "front"));

	await press("Take left photo");

	expect(openedRoutes).toMatchObject([{ name: "Camera", params: { category: "left" } }]);
});

test("counts damage photos towards the required four", async () => {
	await renderPhotos(async (phone, id) => {
		for (const category of ["front", "damage", "damage", "damage"]) {
			await phone.addPhoto(id, category);
		}
	});
	expect(screen.getByText("4 of 4")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
});

test("shows a failed upload on its tile", async () => {
	await renderPhotos((phone, id) => {
		scriptServer(phone, { responses: { "/media": createProblem(500, "internal_error") } });
		return phone.addPhoto(id, "damage");
	});
	expect(screen.getByRole("button", { name: "Damage photo, Upload failed" })).toBeOnTheScreen();
});

test.each([
	["sketches", "Sketch"],
	["paperForm", "Send paper form"],
])("hides the row of the disabled %s module", async (module, title) => {
	await renderPhotos((phone) =>
		scriptServer(phone, { user: { moduleOverrides: { [module]: false } } }),
	);
	expect(screen.getByText("Other photo")).toBeOnTheScreen();
	expect(screen.queryByText(title)).toBeNull();
});

test("keeps sketches available when the camera is refused", async () => {
	await renderPhotos((phone) => phone.device.setPermission("camera", "denied"));
	expect(screen.getByRole("button", { name: /^Damage/ })).toBeDisabled();
	expect(screen.getByRole("button", { name: /^Sketch/ })).toBeEnabled();
});

test("offers no capture on a cancelled mission", async () => {
	const cancellation = { status: "cancelled", closedAt: getServerInstant() };
	await renderPhotos((phone, id) => phone.server.updateMission(id, cancellation));
	expect(screen.getByRole("button", { name: "No front photo" })).toBeDisabled();
	expect(screen.queryByText("Add more")).toBeNull();
});

test("opens the annotation editor from a photo", async () => {
	const { press, openedRoutes } = await renderPhotos((phone, id) => phone.addPhoto(id, "front"));
	await press(/^Front photo,/);
	expect(openedRoutes).toMatchObject([{ name: "Annotation" }]);
});

test("opens the viewer from a photo of a closed mission", async () => {
	const { press, openedRoutes } = await renderPhotos(async (phone, id) => {
		await phone.addPhoto(id, "front");
		await phone.settle();
		phone.server.updateMission(id, { status: "cancelled", closedAt: getServerInstant() });
	});
	await press(/^Front photo,/);
	expect(openedRoutes).toMatchObject([{ name: "PhotoViewer" }]);
});
