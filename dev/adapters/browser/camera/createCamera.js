import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { drawScene } from "./drawScene.js";

const VIEWFINDER_SIZE = { width: 750, height: 1000 };
const SENSOR_SIZE = { width: 2400, height: 3200 };

/** The camera photographs a drawn scene, or returns the file given to `setFile`. */
export function createCamera(fileSystem) {
	const scenePhotos = new Map();
	let chosenFile = null;

	function photographScene(subject) {
		if (!scenePhotos.has(subject)) {
			const canvas = new OffscreenCanvas(SENSOR_SIZE.width, SENSOR_SIZE.height);
			drawScene(canvas, subject);
			scenePhotos.set(subject, canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 }));
		}
		return scenePhotos.get(subject);
	}

	function CameraView({ ref, style, subject, isTorchOn, onReady }) {
		const canvasRef = useRef(null);
		const notifyReady = useEffectEvent(() => onReady?.());

		useEffect(() => drawScene(canvasRef.current, subject), [subject]);
		useEffect(() => void notifyReady(), []);
		useImperativeHandle(ref, () => ({
			async takePicture() {
				return { uri: fileSystem.writeTemporary(chosenFile ?? (await photographScene(subject))) };
			},
		}));

		return (
			<View style={style}>
				<canvas
					ref={canvasRef}
					{...VIEWFINDER_SIZE}
					style={{ ...canvasStyle, filter: isTorchOn ? "brightness(1.2)" : "none" }}
				/>
			</View>
		);
	}

	return {
		View: CameraView,
		/** Takes a Blob, `{base64, type}`, or null for the drawn scene. */
		setFile(file) {
			chosenFile = file?.base64
				? new Blob([Uint8Array.from(atob(file.base64), (character) => character.charCodeAt(0))], {
						type: file.type,
					})
				: file;
		},
	};
}

const canvasStyle = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };
