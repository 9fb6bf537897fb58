import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

/** The state that a Viewfinder shares with the controls around it. */
export function useCamera() {
	const cameraRef = useRef(null);
	const [status, setStatus] = useState("starting");
	const [isTorchOn, setIsTorchOn] = useState(false);

	// The Viewfinder releases the camera while another screen covers it.
	useFocusEffect(useCallback(() => () => setStatus("starting"), []));

	return {
		viewfinderProps: { cameraRef, status, isTorchOn, onStatusChange: setStatus },
		torchProps: { isOn: isTorchOn, isDisabled: status !== "ready", onChange: setIsTorchOn },
		isReady: status === "ready",
		takePicture: () => cameraRef.current.takePicture(),
	};
}
