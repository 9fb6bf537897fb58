import { DiscardSheet } from "../components/DiscardSheet.js";
import { DrawingEditor } from "../components/drawing/DrawingEditor.js";
import { useDrawing } from "../components/drawing/useDrawing.js";
import { EmptyState } from "../components/EmptyState.js";
import { Screen } from "../components/Screen.js";
import { useLeaveGuard } from "../components/useLeaveGuard.js";
import { useUserServices } from "../context/SessionContext.js";
import { getMediaTitle } from "../domain/gallery.js";
import { useAction } from "../hooks/useAction.js";
import { INK_COLORS } from "../theme/drawing.js";
import { MediaImage } from "./shared/MediaImage.js";
import { MissionLoader } from "./shared/MissionLoader.js";

const TOOLS = ["arrow", "circle", "pen", "text", "eraser"];

export function AnnotationScreen({ route, navigation }) {
	const { missionId, mediaId } = route.params;
	return (
		<MissionLoader missionId={missionId} title="Annotate">
			{({ mission }) => {
				const photo = mission.media.find(({ id }) => id === mediaId);
				return photo ? (
					<AnnotationEditor photo={photo} />
				) : (
					<Screen title="Annotate">
						<EmptyState
							icon="image-outline"
							title="This photo has been deleted"
							action={{ label: "Go back", onPress: navigation.goBack }}
						/>
					</Screen>
				);
			}}
		</MissionLoader>
	);
}

function AnnotationEditor({ photo }) {
	const { media } = useUserServices();
	const title = getMediaTitle(photo);
	const drawing = useDrawing({
		imageSize: { width: photo.width, height: photo.height },
		savedShapes: photo.annotations,
		initialTool: "arrow",
	});
	const guard = useLeaveGuard(drawing.isDirty);
	const save = useAction(async () => {
		if (drawing.isDirty) {
			await media.saveAnnotations(photo, drawing.shapes);
		}
		guard.leave();
	});

	return (
		<>
			<DrawingEditor
				title={`Annotate ${title.toLowerCase()}`}
				drawing={drawing}
				tools={TOOLS}
				inkColors={Object.values(INK_COLORS)}
				background={<MediaImage media={photo} hasAnnotations={false} />}
				save={{ label: "Save", isLoading: save.isRunning, onPress: save.run }}
			/>
			<DiscardSheet guard={guard} noun="drawing" />
		</>
	);
}
