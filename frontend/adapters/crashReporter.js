import * as Sentry from "@sentry/react-native";

const CATEGORY_PREFIX = "layby.";
const BREADCRUMB_DATA_KEYS = ["attempts", "code", "entity", "missionId", "op", "status"];
const CODE_PATTERN = /^([a-z]+(_[a-z]+)*|[A-Z]+(_[A-Z]+)*)$/;

/** Hermes messages that can quote nothing but an identifier. */
const ENGINE_MESSAGE_PATTERN =
	/^(Cannot (read|set) property '\w+' of (undefined|null)|Property '\w+' doesn't exist|undefined is not a function)$/;

/** Drops the SDK's own breadcrumbs: request URLs, console output and touch labels hold user data. */
function scrubBreadcrumb(breadcrumb) {
	if (!breadcrumb.category?.startsWith(CATEGORY_PREFIX)) {
		return null;
	}
	const entries = Object.entries(breadcrumb.data ?? {});
	const data = Object.fromEntries(entries.filter(([key]) => BREADCRUMB_DATA_KEYS.includes(key)));
	return { ...breadcrumb, data };
}

/**
 * No pattern recognises a name or an address inside an error message, so messages are withheld.
 * The error's type, code and stack trace identify the fault.
 */
function scrubEvent({ extra, logentry, message, request, user, ...event }, hint) {
	const code = hint?.originalException?.code;
	const replacement = CODE_PATTERN.test(code ?? "") ? code : "Message withheld";
	const values = event.exception?.values?.map((exception) => ({
		...exception,
		value: ENGINE_MESSAGE_PATTERN.test(exception.value) ? exception.value : replacement,
	}));
	return {
		...event,
		exception: values && { values },
		breadcrumbs: event.breadcrumbs?.map(scrubBreadcrumb).filter(Boolean),
	};
}

/** Without a `dsn`, Sentry is not started and nothing is recorded. */
export function createCrashReporter(dsn) {
	if (!dsn) {
		return { captureError() {}, addBreadcrumb() {} };
	}
	Sentry.init({
		dsn,
		sendDefaultPii: false,
		beforeBreadcrumb: scrubBreadcrumb,
		beforeSend: scrubEvent,
		// A native crash bypasses both callbacks, so the iOS SDK must collect no breadcrumb itself.
		enableAutoBreadcrumbTracking: false,
		enableNetworkBreadcrumbs: false,
	});
	return {
		captureError: (error) => void Sentry.captureException(error),
		addBreadcrumb({ category, message, data }) {
			Sentry.addBreadcrumb({ category: CATEGORY_PREFIX + category, message, data });
		},
	};
}
