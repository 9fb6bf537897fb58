import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useSession } from "../../context/SessionContext.js";
import { hasRoomForMedia } from "../../domain/media.js";

const ROWS = [
	{
		kind: "photo",
		category: "damage",
		title: "Damage",
		subtitle: "Photograph and mark it",
		icon: "warning-outline",
		tone: "warning",
	},
	{
		kind: "photo",
		category: "other",
		title: "Other photo",
		subtitle: "Scene, dashboard or belongings",
		icon: "images-outline",
	},
	{
		kind: "sketch",
		module: "sketches",
		title: "Sketch",
		subtitle: "Blank or vehicle outline",
		icon: "brush-outline",
	},
	{
		kind: "paperForm",
		category: "paperForm",
		module: "paperForm",
		title: "Send paper form",
		subtitle: "To the platform, for regularisation",
		icon: "document-text-outline",
	},
];

export function AddMediaRows({ mission, canCapture, onCapture, onSketch }) {
	const { modules } = useSession();
	return (
		<RowGroup title="Add more">
			{ROWS.filter((row) => !row.module || modules[row.module]).map(
				({ kind, category, title, subtitle, icon, tone }) => (
					<ListRow
						key={title}
						title={title}
						subtitle={subtitle}
						icon={icon}
						tone={tone}
						isDisabled={
							(kind !== "sketch" && !canCapture) || !hasRoomForMedia(mission, { kind, category })
						}
						onPress={kind === "sketch" ? onSketch : () => onCapture(category)}
					/>
				),
			)}
		</RowGroup>
	);
}
