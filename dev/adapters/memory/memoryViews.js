import { createElement, useEffect, useEffectEvent, useImperativeHandle } from "react";

// Host element names instead of react-native components keep this file loadable in plain Node.

export function createCameraView(takePicture) {
	return function CameraView({ ref, subject, isTorchOn, onReady }) {
		const notifyReady = useEffectEvent(() => onReady?.());
		useImperativeHandle(ref, () => ({ takePicture: () => takePicture() }));
		useEffect(() => void notifyReady(), []);
		return createElement("View", { testID: "camera", subject, isTorchOn });
	};
}

export function MapView({ markers, path, onMarkerPress }) {
	return createElement(
		"View",
		{ testID: "map", markers, path },
		markers.map((marker) =>
			createElement("View", {
				key: marker.id,
				testID: `marker-${marker.id}`,
				onPress: () => onMarkerPress?.(marker),
			}),
		),
	);
}
