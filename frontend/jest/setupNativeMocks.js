import "react-native-gesture-handler/jestSetup.js";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock.js"));
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock.js"),
	useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock.js"),
	...require("./bottomSheetMock.js"),
}));

// The real icon loads its font after the first render, which updates state outside act().
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

// The test renderer has no layout, and FlashList renders no rows in a zero-sized viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const viewport = { x: 0, y: 0, width: 400, height: 900 };
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: () => viewport,
		measureFirstChildLayout: () => viewport,
		measureItemLayout: () => ({ ...viewport, height: 60 }),
	};
});
