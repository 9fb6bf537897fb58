import { useNavigation } from "@react-navigation/native";
import { Icon } from "../../components/Icon.js";
import { useUserServices } from "../../context/SessionContext.js";
import { findDropOffPhoto } from "../../domain/dropOff.js";
import { useAction } from "../../hooks/useAction.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { DarkScreen } from "../shared/DarkScreen.js";
import { ShutterRow, TorchSwitch } from "./CameraControls.js";
import { useCamera } from "./useCamera.js";
import { Viewfinder } from "./Viewfinder.js";

/** Takes the one photo of a night drop-off, in place of any earlier one. */
export function DropOffCamera({ mission }) {
	const navigation = useNavigation();
	const { media } = useUserServices();
	const camera = useCamera();
	const capture = useAction(async () => {
		const { uri } = await camera.takePicture();
		const replacesId = findDropOffPhoto(mission)?.id;
		await media.addPhoto(mission.id, { uri, category: "dropOff" }, { replacesId });
		if (navigation.isFocused()) {
			navigation.goBack();
		}
	});

	return (
		<DarkScreen
			title="Drop-off photo"
			subtitle={mission.vehicle.plate}
			trailing={<TorchSwitch {...camera.torchProps} />}
			footer={
				<ShutterRow isReady={camera.isReady} isBusy={capture.isRunning} onPress={capture.run} />
			}
		>
			<Viewfinder
				{...camera.viewfinderProps}
				subject="dropOff"
				symbol={<Icon name="moon" size={28} color={OVERLAY_COLORS.active} />}
				title="Show where it’s parked"
				hint="Include the bay or the building"
			/>
		</DarkScreen>
	);
}
