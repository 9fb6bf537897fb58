import createConfig from "./app.config.js";

jest.mock("expo/config-plugins.js", () => ({}));

function createConfigWith(environment) {
	jest.replaceProperty(process, "env", environment);
	try {
		return createConfig();
	} finally {
		jest.restoreAllMocks();
	}
}

describe.each([
	["an EAS production build", { EAS_BUILD_PROFILE: "production" }],
	["an EAS preview build", { EAS_BUILD_PROFILE: "preview" }],
	["a local release bundle", { NODE_ENV: "production" }],
])("%s", (_description, release) => {
	test.each([undefined, "", "http://api.example.com", "api.example.com", "https://"])(
		"refuses the API address %p",
		(apiUrl) => {
			expect(() => createConfigWith({ ...release, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
				"EXPO_PUBLIC_API_URL",
			);
		},
	);

	test("accepts an HTTPS address", () => {
		const config = createConfigWith({ ...release, EXPO_PUBLIC_API_URL: "https://api.example.com" });
		expect(config.name).toBe("Layby");
	});
});

test("accepts a cleartext address in development", () => {
	expect(createConfigWith({ EXPO_PUBLIC_API_URL: "http://192.168.1.20:8080" }).name).toBe("Layby");
});

test("tells the app whether Android has a Google Maps key", () => {
	expect(createConfigWith({}).extra.hasAndroidMapsKey).toBe(false);
	expect(createConfigWith({ GOOGLE_MAPS_ANDROID_API_KEY: "key" }).extra.hasAndroidMapsKey).toBe(
		true,
	);
});
