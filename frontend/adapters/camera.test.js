import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { camera } from "./camera.js";

jest.mock("expo-file-system", () => ({ Paths: { availableDiskSpace: 1e9 } }));
jest.mock("expo-camera", () => ({ Camera: {}, CameraView: "CameraView" }));

test("takes a picture through its ref", async () => {
	const ref = createRef();
	const takePictureAsync = async () => ({ uri: "file:///cache/photo.jpg", width: 4000 });
	render(<camera.View ref={ref} />, { createNodeMock: () => ({ takePictureAsync }) });

	expect(await ref.current.takePicture()).toEqual({ uri: "file:///cache/photo.jpg" });
});

test("passes a mount failure on as an Error", () => {
	const onError = jest.fn();
	render(<camera.View onError={onError} />);

	screen.root.props.onMountError({ message: "Camera in use" });

	expect(onError).toHaveBeenCalledWith(new Error("Camera in use"));
});
