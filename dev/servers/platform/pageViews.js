import { AVAILABILITY_LABELS } from "../../../frontend/domain/labels.js";
import { formatDayAndTime, formatTimeAgo } from "../../../frontend/utils/time.js";
import { html, renderPage } from "../page.js";
import { renderMissionForm } from "./missionForm.js";
import { renderBadge } from "./missionViews.js";

const MAX_LISTED_WEBHOOKS = 30;

/** The page's frame. The browser script fills each `data-fragment` element. */
export function renderPlatformPage() {
	return renderPage({
		title: "Dispatch platform",
		body: html`<link rel="stylesheet" href="/platform.css" />
			<header>
				<span id="connection" class="badge neutral" role="status">Connecting</span>
				<button id="open-dialog" class="primary">New mission</button>
			</header>
			<main>
				<section class="list">
					<h3>Missions</h3>
					<div data-fragment="missions"></div>
				</section>
				<section data-fragment="detail"></section>
				<aside>
					<section class="list">
						<h3>Technicians</h3>
						<div data-fragment="technicians"></div>
					</section>
					<section class="list">
						<h3>Verified webhooks</h3>
						<div data-fragment="webhooks"></div>
					</section>
				</aside>
			</main>
			<dialog>${renderMissionForm()}</dialog>
			<script type="module" src="/browser.js"></script>`,
	});
}

function renderTechnician({ displayName, availability, lastOnlineAt }) {
	const presence = lastOnlineAt
		? `Online ${formatTimeAgo(lastOnlineAt, Date.now())}`
		: "Not seen online yet";
	return html`<div class="row">
		<div><strong>${displayName}</strong><small>${presence}</small></div>
		${renderBadge(AVAILABILITY_LABELS[availability])}
	</div>`;
}

export function renderTechnicians(technicians) {
	return technicians.length === 0
		? html`<p class="empty">The company has no technicians yet.</p>`
		: html`${technicians.map(renderTechnician)}`;
}

function renderWebhook({ type, timestamp, data }) {
	return html`<a class="row" href="#${data.mission.id}">
		<div><code>${type}</code><small>${data.mission.reference} · ${data.mission.status}</small></div>
		<time>${formatDayAndTime(timestamp, Date.now())}</time>
	</a>`;
}

export function renderWebhooks(webhooks) {
	return webhooks.length === 0
		? html`<p class="empty">Each change to a mission appears here.</p>`
		: html`${webhooks.slice(-MAX_LISTED_WEBHOOKS).reverse().map(renderWebhook)}`;
}
