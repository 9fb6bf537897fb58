import { fireEvent, screen } from "@testing-library/react-native";
import { drawStroke, setCanvasSize } from "../jest/drawStroke.js";
import { renderMissionScreen } from "../jest/renderMissionScreen.js";
import { SignaturePadScreen } from "./SignaturePadScreen.js";

async function renderSignedPad() {
	const pad = await renderMissionScreen(SignaturePadScreen, { params: { signer: "member" } });
	await setCanvasSize(300, 200);
	await drawStroke([
		[20, 150],
		[80, 40],
		[200, 140],
	]);
	return pad;
}

test("shows what is being signed", async () => {
	await renderSignedPad();
	expect(screen.getByText(/on-site repair of the VW Golf KX21\sRPL/)).toBeOnTheScreen();
});

test("stores the strokes under the member's name", async () => {
	const { press, listMedia } = await renderSignedPad();

	await press("Confirm signature");

	expect(await listMedia()).toMatchObject([
		{
			kind: "signature",
			signer: "member",
			signerName: "Amelia Hart",
			annotations: [{ tool: "pen" }],
		},
	]);
});

test("refuses a blank name", async () => {
	const { press, listMedia } = await renderSignedPad();
	fireEvent.changeText(screen.getByLabelText("Full name"), "   ");

	await press("Confirm signature");

	expect(screen.getByText("Enter the signer’s name.")).toBeOnTheScreen();
	expect(await listMedia()).toEqual([]);
});

test("refuses a cleared pad", async () => {
	const { press, listMedia } = await renderSignedPad();
	await press("Clear");

	await press("Confirm signature");

	expect(screen.getByText("Sign in the box first.")).toBeOnTheScreen();
	expect(await listMedia()).toEqual([]);
});
