import { STATUS_CODES } from "node:http";
import express from "express";
import { html, renderPage } from "../servers/page.js";
import { Problem } from "./problem.js";
import { DEFAULT_SWITCHES, FAILURE_CODES, updateSwitches } from "./switches.js";

function describeFailure(code) {
	const { status } = new Problem(code);
	return `${status} ${STATUS_CODES[status]}`;
}

/** The label and the `[value, label]` options of each switch. */
const CONTROLS = {
	isOffline: {
		label: "Connection",
		options: [
			[false, "Online"],
			[true, "Offline: drops requests and sockets"],
		],
	},
	delayMs: {
		label: "Speed",
		options: [
			[0, "Immediate"],
			[3000, "Slow: 3 s"],
			[30_000, "Past the app’s timeout: 30 s"],
		],
	},
	failureCode: {
		label: "Answer",
		options: [["", "Normal"], ...FAILURE_CODES.map((code) => [code, describeFailure(code)])],
	},
	pathPrefix: {
		label: "Speed and answer apply to",
		options: [
			["/", "Every route"],
			...["/auth", "/sync", "/missions", "/media", "/documents", "/payments", "/geo"].map(
				(prefix) => [prefix, prefix],
			),
		],
	},
	cardOutcome: {
		label: "Card terminal",
		options: [
			["approved", "Approves"],
			["declined", "Declines"],
			["unknown", "Can’t tell"],
		],
	},
};

function renderControl([name, { label, options }], switches) {
	return html`<tr>
		<td><label for="${name}">${label}</label></td>
		<td>
			<select id="${name}" name="${name}" onchange="form.submit()">
				${options.map(
					([value, text]) =>
						html`<option value="${String(value)}" ${value === switches[name] && "selected"}>
							${text}
						</option>`,
				)}
			</select>
		</td>
	</tr>`;
}

/** A missing or unknown value gives the switch its default. */
function parseSwitches(fields = {}) {
	return Object.fromEntries(
		Object.entries(CONTROLS).map(([name, { options }]) => [
			name,
			options.find(([value]) => String(value) === fields[name])?.[0] ?? DEFAULT_SWITCHES[name],
		]),
	);
}

/** The page has its own port, so it still answers while the API is offline. */
export function createControlApp(state) {
	const app = express();
	app.get("/", (request, response) => {
		const body = html`<section>
			<p class="muted">A change applies at once. All data is lost when the server stops.</p>
			<form method="post">
				<table>
					${Object.entries(CONTROLS).map((control) => renderControl(control, state.switches))}
				</table>
			</form>
			<form method="post"><button>Reset</button></form>
		</section>`;
		response.send(renderPage({ title: "Fake server", body }));
	});
	app.post("/", express.urlencoded(), (request, response) => {
		updateSwitches(state, parseSwitches(request.body));
		response.redirect(303, "/");
	});
	return app;
}
