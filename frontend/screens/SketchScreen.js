import { useRef, useState } from "react";
import { DiscardSheet } from "../components/DiscardSheet.js";
import { DrawingEditor } from "../components/drawing/DrawingEditor.js";
import { Paper } from "../components/drawing/Paper.js";
import { useDrawing } from "../components/drawing/useDrawing.js";
import { useLeaveGuard } from "../components/useLeaveGuard.js";
import { VehicleDiagram } from "../components/vehicle/VehicleDiagram.js";
import { useServices } from "../context/ServicesContext.js";
import { useUserServices } from "../context/SessionContext.js";
import { useToast } from "../context/ToastContext.js";
import { SKETCH_SIZE } from "../domain/drawing/drawing.js";
import { MEDIA_CATEGORY_LABELS } from "../domain/labels.js";
import { useAction } from "../hooks/useAction.js";
import { INK_COLORS } from "../theme/drawing.js";
import { MissionLoader } from "./shared/MissionLoader.js";

const TOOLS = ["pen", "arrow", "circle", "text", "eraser"];
const PAPER_INK_COLORS = Object.values(INK_COLORS).filter((color) => color !== INK_COLORS.white);

/** Edits the sketch `mediaId`, or starts one of `category`: "blank" or "vehicleOutline". */
export function SketchScreen({ route }) {
	const { missionId, mediaId, category = "vehicleOutline" } = route.params;
	return (
		<MissionLoader missionId={missionId} title="Sketch">
			{({ mission }) => (
				<SketchEditor
					missionId={missionId}
					initialSketch={
						mission.media.find(({ id }) => id === mediaId) ?? { category, annotations: [] }
					}
				/>
			)}
		</MissionLoader>
	);
}

function SketchEditor({ missionId, initialSketch }) {
	const { viewCapture } = useServices().adapters;
	const { media } = useUserServices();
	const { showToast } = useToast();
	const captureRef = useRef(null);
	// A stored file never changes: saving replaces the record while this screen is still open.
	const [{ id: replacesId, category, annotations }] = useState(initialSketch);
	const drawing = useDrawing({
		imageSize: SKETCH_SIZE,
		savedShapes: annotations,
		initialTool: "pen",
	});
	const guard = useLeaveGuard(drawing.isDirty);
	const save = useAction(async () => {
		if (drawing.isDirty) {
			const uri = await viewCapture.capturePng(captureRef, SKETCH_SIZE);
			const sketch = { uri, category, ...SKETCH_SIZE, annotations: drawing.shapes };
			await media.addSketch(missionId, sketch, { replacesId });
			showToast("Sketch saved");
		}
		guard.leave();
	});

	return (
		<>
			<DrawingEditor
				title={MEDIA_CATEGORY_LABELS[category]}
				drawing={drawing}
				tools={TOOLS}
				inkColors={PAPER_INK_COLORS}
				background={<Paper>{category === "vehicleOutline" && <VehicleDiagram />}</Paper>}
				captureRef={captureRef}
				save={{
					label: "Save",
					isDisabled: drawing.shapes.length === 0,
					isLoading: save.isRunning,
					onPress: save.run,
				}}
			/>
			<DiscardSheet guard={guard} noun="sketch" />
		</>
	);
}
