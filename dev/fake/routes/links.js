import { randomUUID } from "node:crypto";
import { SIGNATURE_SIZE } from "../../../frontend/domain/drawing/signature.js";
import { STATUS_LABELS } from "../../../frontend/domain/labels.js";
import { isDispatcher } from "../../../frontend/domain/modules.js";
import { readSampleFile } from "../../seed/evidence.js";
import { html, renderPage } from "../../servers/page.js";
import { getMission, isVisible, requireOpen } from "../access.js";
import { getLink, issueLink } from "../links.js";
import { addEvent, changeMission, getTimestamp } from "../missions.js";
import { lacksGarageSignature } from "../operations/dropOff.js";
import { Problem, requireFound, requireLine } from "../problem.js";
import { IMAGE_LIMITS, storeFile } from "./files.js";

const SAMPLE_SIGNATURE = Buffer.from(await (await readSampleFile("signature.png")).arrayBuffer());

const SIGNING_FORM = html`<form>
		<label>Your name <input name="signerName" required /></label>
		<button class="primary">Sign with a sample signature</button>
	</form>
	<script>
		document.forms[0].onsubmit = async (event) => {
			event.preventDefault();
			const { ok } = await fetch(location.href, {
				method: "POST",
				headers: { "Content-Type": "application/json" },
				body: JSON.stringify({ signerName: event.target.signerName.value, strokes: [] }),
			});
			event.target.textContent = ok ? "Signed." : "That didn’t work. Reload the page.";
		};
	</script>`;

function getSigningLink(context) {
	const link = getLink(context, "sign");
	const { mission, recipient } = link;
	requireFound(mission.dropOff.delivery.recipient === recipient, "link");
	requireFound(!mission.dropOff.signedAt && lacksGarageSignature(mission), "link");
	return link;
}

/** The real pages are the Go server's. These show only enough to follow a link from the app. */
export const linkHandlers = {
	createTrackingLink(context) {
		const { company, user } = context;
		const mission = getMission(context);
		requireFound(isVisible(mission, context), "mission");
		if (mission.assigneeId !== user.id && !isDispatcher(company, user)) {
			throw new Problem("forbidden", "only the assignee or a dispatcher shares a mission");
		}
		if (mission.status !== "finished") {
			requireOpen(mission);
		}
		return issueLink(context, mission, "track");
	},

	getTrackingPage(context) {
		const { company, mission } = getLink(context, "track");
		const body = html`<section>
			${mission.reference}: ${STATUS_LABELS[mission.status].label}
		</section>`;
		context.response.send(renderPage({ title: company.name, body, refreshSeconds: 5 }));
	},

	getSigningPage(context) {
		const title = `Sign for ${getSigningLink(context).mission.vehicle.plate}`;
		context.response.send(renderPage({ title, body: html`<section>${SIGNING_FORM}</section>` }));
	},

	signDropOff(context) {
		const { company, mission } = getSigningLink(context);
		const signerName = requireLine(context.body.signerName, "signerName");
		const file = { buffer: SAMPLE_SIGNATURE };
		changeMission(company, mission, () => {
			mission.media.push({
				id: randomUUID(),
				missionId: mission.id,
				kind: "signature",
				category: "mission",
				...SIGNATURE_SIZE,
				annotations: [],
				signer: "garage",
				signerName,
				createdAt: getTimestamp(),
				remoteKey: storeFile({ company, file }, mission, IMAGE_LIMITS),
				uploadState: "uploaded",
				createdBy: null,
				isLate: false,
			});
			mission.dropOff.signedAt = getTimestamp();
			addEvent(mission, { type: "dropOffSigned", signerName });
		});
	},
};
