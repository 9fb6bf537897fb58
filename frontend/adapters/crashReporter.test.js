import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "./crashReporter.js";

const PERSONAL_VALUES = [
	"Amelia Hart",
	"07700 900412",
	"amelia.hart@example.com",
	"KX21 RPL",
	"14 Kirkstall Lane",
	"eyJhbGciOiJIUzI1NiJ9.e30.signature",
];
const PERSONAL_TEXT = PERSONAL_VALUES.join(", ");

// The real client and event pipeline run; only the native layer and the transport are replaced.
const mockSentEnvelopes = [];
jest.mock("@sentry/react-native", () => {
	const core = jest.requireActual("@sentry/core");
	const browser = jest.requireActual("@sentry/browser");
	return {
		addBreadcrumb: core.addBreadcrumb,
		captureException: core.captureException,
		flush: core.flush,
		getIsolationScope: core.getIsolationScope,
		init: jest.fn((options) =>
			core.initAndBind(browser.BrowserClient, {
				...options,
				integrations: [browser.linkedErrorsIntegration()],
				stackParser: browser.defaultStackParser,
				transport: () => ({
					send: async (envelope) => mockSentEnvelopes.push(envelope),
					flush: async () => true,
				}),
			}),
		),
	};
});

async function reportError(crashReporter, error) {
	crashReporter.captureError(error);
	await Sentry.flush();
	const [, [[, event]]] = mockSentEnvelopes.at(-1);
	return event;
}

beforeEach(() => {
	jest.clearAllMocks();
	mockSentEnvelopes.length = 0;
	Sentry.getIsolationScope().clear();
});

test("does not start Sentry without a DSN", () => {
	createCrashReporter(undefined).captureError(new Error("failure"));
	expect(Sentry.init).not.toHaveBeenCalled();
});

describe("with a DSN", () => {
	let crashReporter;

	beforeEach(() => {
		crashReporter = createCrashReporter("https://key@sentry.example/1");
	});

	test.each([
		["an error's message and cause", new Error(PERSONAL_TEXT, { cause: new Error(PERSONAL_TEXT) })],
		["an error's code", Object.assign(new Error("failure"), { code: "Amelia Hart" })],
		["a thrown object", { member: PERSONAL_TEXT }],
		["a thrown string", PERSONAL_TEXT],
	])("sends no personal data from %s or from a breadcrumb", async (_description, error) => {
		Sentry.addBreadcrumb({
			category: "xhr",
			data: { url: `/geo/search?address=${PERSONAL_TEXT}` },
		});
		Sentry.addBreadcrumb({ category: "console", message: PERSONAL_TEXT });
		crashReporter.addBreadcrumb({ category: "sync", data: { payload: PERSONAL_TEXT } });

		await reportError(crashReporter, error);

		const sentText = JSON.stringify(mockSentEnvelopes);
		expect(PERSONAL_VALUES.filter((value) => sentText.includes(value))).toEqual([]);
	});

	test("keeps a failed sync's breadcrumb", async () => {
		const data = { code: "internal_error", status: 500 };
		crashReporter.addBreadcrumb({ category: "sync", message: "push failed", data });

		const event = await reportError(crashReporter, new Error("failure"));

		expect(event.breadcrumbs).toMatchObject([{ message: "push failed", data }]);
	});

	test("keeps an error's type, code and stack trace", async () => {
		const error = Object.assign(new RangeError("failure"), { code: "storage_full" });

		const [exception] = (await reportError(crashReporter, error)).exception.values;

		expect(exception).toMatchObject({ type: "RangeError", value: "storage_full" });
		expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
	});
});
