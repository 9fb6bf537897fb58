import { screen } from "@testing-library/react-native";
import { useEffect, useEffectEvent } from "react";
import { scriptServer } from "../../jest/dispatchSamples.js";
import { renderMissionScreen } from "../../jest/renderMissionScreen.js";
import { CameraScreen } from "./CameraScreen.js";

function renderCamera(category, options) {
	return renderMissionScreen(CameraScreen, { params: { category }, ...options });
}

function renderWithCameraView(View) {
	return renderCamera("front", {
		prepare(phone) {
			phone.app.adapters.camera.View = View;
		},
	});
}

test("walks round the four sides, then offers damage, without closing", async () => {
	const { press, listMedia, hasGoneBack } = await renderCamera("front");

	for (let count = 0; count < 5; count += 1) {
		await press("Take photo");
	}

	const actual = (await listMedia()).map(({ category }) => category);
	expect(actual).toEqual(["front", "left", "rear", "right", "damage"]);
	expect(hasGoneBack()).toBe(false);
});

test("keeps the last photo when a retake is cancelled", async () => {
	const { press, listMedia } = await renderCamera("front");
	await press("Take photo");

	await press("Retake front photo");
	await press("Keep front photo");
	await press("Take photo");

	expect(await listMedia()).toMatchObject([{ category: "front" }, { category: "left" }]);
});

test("switches the torch on", async () => {
	const { press } = await renderCamera("front");
	await press("Torch", "switch");
	expect(screen.getByTestId("camera").props.isTorchOn).toBe(true);
});

test("disables the shutter until the camera is ready", async () => {
	await renderWithCameraView(() => null);
	expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("explains a camera that fails to start", async () => {
	await renderWithCameraView(function FailingCamera({ onError }) {
		const reportError = useEffectEvent(onError);
		useEffect(() => reportError(new Error("camera in use")), []);
		return null;
	});
	expect(screen.getByText("The camera didn’t start")).toBeOnTheScreen();
});

test("requests an undetermined permission once", async () => {
	const phoneOptions = { permissions: { camera: "undetermined" } };
	const { phone } = await renderCamera("front", { phoneOptions });
	expect(phone.device.permissionRequests).toEqual(["camera"]);
	expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});

test("stores no paper form before the user sends it", async () => {
	const { press, listMedia } = await renderCamera("paperForm");

	await press("Take photo");
	await press("Retake");
	await press("Take photo");
	expect(await listMedia()).toEqual([]);

	await press("Send to platform");
	expect(await listMedia()).toMatchObject([{ kind: "paperForm" }]);
});

test("closes the paper form camera when its module is switched off", async () => {
	await renderMissionScreen(CameraScreen, {
		params: { category: "paperForm" },
		prepare: (phone) => scriptServer(phone, { user: { moduleOverrides: { paperForm: false } } }),
	});
	expect(screen.getByText("Paper forms are off")).toBeOnTheScreen();
});
