import { fireEvent, screen } from "@testing-library/react-native";
import { drawStroke, setCanvasSize } from "../jest/drawStroke.js";
import { pressControl } from "../jest/formActions.js";
import { renderMissionScreen } from "../jest/renderMissionScreen.js";
import { INK_COLORS } from "../theme/drawing.js";
import { AnnotationScreen } from "./AnnotationScreen.js";

const DIAGONAL = [
	[20, 20],
	[200, 150],
];

async function renderEditor(annotations = []) {
	const editor = await renderMissionScreen(AnnotationScreen, {
		async prepare(phone, missionId) {
			const id = await phone.addPhoto(missionId);
			await phone.services.media.saveAnnotations({ id, missionId }, annotations);
			return { mediaId: id };
		},
	});
	await setCanvasSize(400, 400);
	return editor;
}

test("saves a shape in the chosen tool and colour", async () => {
	const { press, listMedia, hasGoneBack } = await renderEditor();
	await press("Circle", "radio");
	await press("Colour: Red");
	await press("Yellow", "radio");
	await drawStroke(DIAGONAL);

	await press("Save");

	const [{ annotations }] = await listMedia();
	expect(annotations).toMatchObject([{ tool: "circle", color: INK_COLORS.yellow }]);
	expect(hasGoneBack()).toBe(true);
});

test("saves markup in a label as text", async () => {
	const { press, listMedia } = await renderEditor();
	await press("Text", "radio");
	await drawStroke([[100, 100]]);
	fireEvent.changeText(screen.getByLabelText("Label"), " <b>Dent</b> ");
	await press("Add label");

	await press("Save");

	expect((await listMedia())[0].annotations).toMatchObject([{ tool: "text", text: "<b>Dent</b>" }]);
});

test("asks before leaving with an unsaved shape", async () => {
	const { press, hasGoneBack } = await renderEditor();
	await drawStroke(DIAGONAL);

	await press("Back");

	expect(screen.getByText("Discard this drawing?")).toBeOnTheScreen();
	expect(hasGoneBack()).toBe(false);
});

test("leaves without asking once the change is undone", async () => {
	const { press, hasGoneBack } = await renderEditor();
	await drawStroke(DIAGONAL);
	await press("Undo");

	await press("Back");

	expect(hasGoneBack()).toBe(true);
});

test("blocks Save while the drawing exceeds 256 KiB", async () => {
	const path = `M0 0${"L1 1".repeat(65_510)}`;
	const { press } = await renderEditor([{ tool: "pen", color: INK_COLORS.red, size: 11, path }]);

	await drawStroke(DIAGONAL);
	expect(screen.getByText(/too detailed to save/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

	await press("Undo");
	expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("opens the photo full screen", async () => {
	const { press, openedRoutes } = await renderEditor();
	await press("Full screen");
	expect(openedRoutes).toMatchObject([{ name: "PhotoViewer" }]);
});

test("deletes the photo and leaves without asking about an unsaved shape", async () => {
	const { press, phone, listMedia, hasGoneBack } = await renderEditor();
	await drawStroke(DIAGONAL);

	await press("Delete");
	await pressControl(phone, "Delete");

	expect(await listMedia()).toEqual([]);
	expect(hasGoneBack()).toBe(true);
});
