import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { DiscardSheet } from "../components/DiscardSheet.js";
import { DrawingEditor } from "../components/drawing/DrawingEditor.js";
import { useDrawing } from "../components/drawing/useDrawing.js";
import { IconButton } from "../components/IconButton.js";
import { useLeaveGuard } from "../components/useLeaveGuard.js";
import { useUserServices } from "../context/SessionContext.js";
import { getMediaTitle } from "../domain/gallery.js";
import { useAction } from "../hooks/useAction.js";
import { INK_COLORS } from "../theme/drawing.js";
import { DeleteMediaSheet } from "./shared/DeleteMediaSheet.js";
import { MediaImage } from "./shared/MediaImage.js";
import { MissionLoader } from "./shared/MissionLoader.js";
import { UnavailableScreen } from "./shared/UnavailableScreen.js";

const TOOLS = ["arrow", "circle", "pen", "text", "eraser"];

export function AnnotationScreen({ route }) {
	const { missionId, mediaId } = route.params;
	return (
		<MissionLoader missionId={missionId} title="Annotate">
			{({ mission }) => {
				const photo = mission.media.find(({ id }) => id === mediaId);
				return photo ? (
					<AnnotationEditor photo={photo} />
				) : (
					<UnavailableScreen
						title="Annotate"
						icon="image-outline"
						heading="This photo has been deleted"
					/>
				);
			}}
		</MissionLoader>
	);
}

function AnnotationEditor({ photo }) {
	const navigation = useNavigation();
	const { media } = useUserServices();
	const [isDeleting, setIsDeleting] = useState(false);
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

	function openViewer() {
		navigation.replace("PhotoViewer", { missionId: photo.missionId, mediaId: photo.id });
	}

	return (
		<>
			<DrawingEditor
				title={getMediaTitle(photo)}
				trailing={
					<>
						<IconButton icon="expand-outline" label="Full screen" onPress={openViewer} />
						<IconButton icon="trash-outline" label="Delete" onPress={() => setIsDeleting(true)} />
					</>
				}
				drawing={drawing}
				tools={TOOLS}
				inkColors={Object.values(INK_COLORS)}
				background={<MediaImage media={photo} hasAnnotations={false} />}
				save={{ label: "Save", isLoading: save.isRunning, onPress: save.run }}
			/>
			{isDeleting && (
				<DeleteMediaSheet
					media={photo}
					onDeleted={guard.leave}
					onClose={() => setIsDeleting(false)}
				/>
			)}
			<DiscardSheet guard={guard} noun="drawing" />
		</>
	);
}
