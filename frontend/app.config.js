import { withEntitlementsPlist, withInfoPlist } from "expo/config-plugins.js";

const APPLICATION_ID = process.env.LAYBY_APPLICATION_ID ?? "app.layby.technician";
const BRAND_COLOR = "#1663F0";

const CAMERA_REASON =
	"Layby uses the camera to photograph the vehicle’s condition and paper forms for the mission’s record.";
const LOCATION_REASON =
	"Layby records where each step of a mission happens and, while you are on duty, shares your position with your dispatch team.";

const COLLECTED_DATA_TYPES = [
	"Name",
	"EmailAddress",
	"PhoneNumber",
	"PhysicalAddress",
	"PreciseLocation",
	"PhotosorVideos",
	"OtherUserContent",
	"PurchaseHistory",
	"UserID",
];

/** The required-reason APIs that React Native, Expo, SQLite and Sentry call. */
const ACCESSED_API_REASONS = {
	UserDefaults: "CA92.1",
	FileTimestamp: "C617.1",
	SystemBootTime: "35F9.1",
	DiskSpace: "E174.1",
};

/** Permissions that the project template or a library declares, and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
	"android.permission.READ_EXTERNAL_STORAGE",
	"android.permission.WRITE_EXTERNAL_STORAGE",
	"android.permission.RECORD_AUDIO",
	"android.permission.SYSTEM_ALERT_WINDOW",
	"android.permission.USE_BIOMETRIC",
	"android.permission.USE_FINGERPRINT",
	"com.google.android.c2dm.permission.RECEIVE",
];

function assertReleaseApiUrl({ EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL = "", NODE_ENV }) {
	const isRelease = EAS_BUILD_PROFILE
		? EAS_BUILD_PROFILE !== "development"
		: NODE_ENV === "production";
	const isHttps = /^https:\/\/\S+$/.test(EXPO_PUBLIC_API_URL) && URL.canParse(EXPO_PUBLIC_API_URL);
	if (isRelease && !isHttps) {
		throw new Error(
			`A release build needs an https:// EXPO_PUBLIC_API_URL; it is "${EXPO_PUBLIC_API_URL}"`,
		);
	}
}

function describeCollectedData(type, isLinkedToUser) {
	return {
		NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
		NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
		NSPrivacyCollectedDataTypeTracking: false,
		NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
	};
}

/** Library plugins add remote push and background fetch, and the app uses neither. */
function withoutUnusedIosCapabilities(config) {
	const withoutPush = withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults["aps-environment"];
		return entitlements;
	});
	return withInfoPlist(withoutPush, (infoPlist) => {
		infoPlist.modResults.UIBackgroundModes = ["location"];
		return infoPlist;
	});
}

export default function createConfig() {
	assertReleaseApiUrl(process.env);
	const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

	return {
		name: "Layby",
		slug: "layby",
		version: "1.0.0",
		scheme: "layby",
		platforms: ["ios", "android"],
		orientation: "portrait",
		userInterfaceStyle: "automatic",
		icon: "./assets/icon.png",
		ios: {
			bundleIdentifier: APPLICATION_ID,
			config: { usesNonExemptEncryption: false },
			privacyManifests: {
				NSPrivacyTracking: false,
				NSPrivacyCollectedDataTypes: [
					...COLLECTED_DATA_TYPES.map((type) => describeCollectedData(type, true)),
					describeCollectedData("CrashData", false),
				],
				NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reason]) => ({
					NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
					NSPrivacyAccessedAPITypeReasons: [reason],
				})),
			},
		},
		android: {
			package: APPLICATION_ID,
			// A restored backup would copy members' data and replay another phone's sync queue.
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: "./assets/adaptive-icon.png",
				monochromeImage: "./assets/adaptive-icon.png",
				backgroundColor: BRAND_COLOR,
			},
			// The location task is a persisted job, which Android refuses without this permission.
			permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
			blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
		},
		plugins: [
			// Mods run in reverse order, so this one sees what the others added.
			withoutUnusedIosCapabilities,
			[
				"expo-splash-screen",
				{
					image: "./assets/mark.png",
					imageWidth: 112,
					backgroundColor: BRAND_COLOR,
					dark: { backgroundColor: "#060B18" },
				},
			],
			[
				"expo-camera",
				{
					cameraPermission: CAMERA_REASON,
					microphonePermission: false,
					recordAudioAndroid: false,
					barcodeScannerEnabled: false,
				},
			],
			[
				"expo-location",
				{
					locationWhenInUsePermission: LOCATION_REASON,
					locationAlwaysPermission: false,
					// App Store Connect requires these two texts because expo-location links their APIs.
					locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
					motionUsagePermission: "Layby does not use motion data, so you can refuse this.",
					isIosBackgroundLocationEnabled: true,
					isAndroidForegroundServiceEnabled: true,
					androidForegroundServiceIcon: "./assets/mark.png",
				},
			],
			["expo-notifications", { icon: "./assets/mark.png", color: BRAND_COLOR }],
			["react-native-maps", { androidGoogleMapsApiKey }],
			// The plugin's source map upload fails a build that has no Sentry account.
			...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ["@sentry/react-native/expo"] : []),
		],
		extra: {
			hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
			eas: { projectId: process.env.EAS_PROJECT_ID },
		},
	};
}
