import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { withStorageErrors } from "./errors.js";
import { createPermission } from "./permission.js";

function NativeCameraView({ ref, style, isTorchOn, onReady, onError }) {
	const cameraRef = useRef(null);

	useImperativeHandle(ref, () => ({
		takePicture: withStorageErrors(async () => {
			const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
			return { uri };
		}),
	}));

	// The app is locked to portrait, but a vehicle's side is photographed with the phone turned.
	return (
		<CameraView
			ref={cameraRef}
			style={style}
			facing="back"
			enableTorch={isTorchOn}
			responsiveOrientationWhenOrientationLocked
			onCameraReady={onReady}
			onMountError={({ message }) => onError(new Error(message))}
		/>
	);
}

export const camera = {
	...createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
	View: NativeCameraView,
};
