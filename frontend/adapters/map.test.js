import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { map } from "./map.js";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasAndroidMapsKey: false } } }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));

const TECHNICIAN = { id: "sam", kind: "technician", label: "Sam", lat: 53.8, lng: -1.5 };

/** Renders the map, moves its marker, and returns the mock of the native fit call. */
function moveMarker(props) {
	const animateToRegion = jest.fn();
	const createNodeMock = () => ({ animateToRegion });
	render(<map.View markers={[TECHNICIAN]} {...props} />, { createNodeMock });
	fireEvent(screen.UNSAFE_getByType("MapView"), "mapReady");
	animateToRegion.mockClear();
	screen.rerender(<map.View markers={[{ ...TECHNICIAN, lat: 54 }]} {...props} />);
	return animateToRegion;
}

test("is unavailable on Android without a Google Maps key", () => {
	expect(map.isAvailable).toBe(Platform.OS === "ios");
});

test("follows a moving marker when the user cannot pan", () => {
	const [region] = moveMarker({ isInteractive: false }).mock.lastCall;
	expect(region.latitude).toBeCloseTo(54);
});

test("keeps the user's view when a marker moves on an interactive map", () => {
	expect(moveMarker({ isInteractive: true })).not.toHaveBeenCalled();
});
