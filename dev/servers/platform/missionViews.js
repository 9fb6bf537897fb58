import {
	AVAILABILITY_LABELS,
	DOCUMENT_LABELS,
	formatAddress,
	formatVehicle,
	getStatusLabel,
	MEDIA_CATEGORY_LABELS,
	STATUS_LABELS,
	TYPE_LABELS,
} from "../../../frontend/domain/labels.js";
import { getProgress, STEPS_BY_TYPE } from "../../../frontend/domain/status.js";
import { describeEvent } from "../../../frontend/domain/timeline.js";
import { joinDetails } from "../../../frontend/utils/text.js";
import { formatDayAndTime } from "../../../frontend/utils/time.js";
import { html } from "../page.js";

export function renderBadge({ label, tone }) {
	return html`<span class="badge ${tone}">${label}</span>`;
}

function renderMissionRow(mission, isSelected) {
	return html`<a class="row" href="#${mission.id}" aria-current="${String(isSelected)}">
		<div>
			<strong>${mission.member.name}</strong>
			<small>${joinDetails(mission.reference, TYPE_LABELS[mission.type].label)}</small>
		</div>
		${renderBadge(getStatusLabel(mission))}
	</a>`;
}

export function renderMissionList(missions, selected) {
	return missions.length === 0
		? html`<p class="empty">No missions yet.</p>`
		: html`${missions.map((mission) => renderMissionRow(mission, mission === selected))}`;
}

function renderSteps(mission) {
	const { stepNumber } = getProgress(mission);
	const steps = STEPS_BY_TYPE[mission.type].map(
		(status, index) =>
			html`<li class="${index < stepNumber && "reached"}">${STATUS_LABELS[status].label}</li>`,
	);
	return html`<ol class="steps">
		${steps}
	</ol>`;
}

function renderFacts({ assigneeName, member, vehicle, pickup, destination, notes }) {
	const facts = [
		["Technician", assigneeName],
		["Contact", joinDetails(member.phone, member.email)],
		["Vehicle", joinDetails(vehicle.plate, formatVehicle(vehicle))],
		["Pickup", formatAddress(pickup)],
		["Garage", destination && joinDetails(destination.garageName, formatAddress(destination))],
		["Notes", notes],
	].filter(([, value]) => value);
	return html`<dl>
		${facts.map(
			([label, value]) =>
				html`<dt>${label}</dt>
					<dd>${value}</dd>`,
		)}
	</dl>`;
}

function renderAssignForm(mission, technicians) {
	const options = technicians
		.filter(({ id }) => mission.status === "refused" || id !== mission.assigneeId)
		.map(({ id, displayName, availability }) => {
			const label = joinDetails(displayName, AVAILABILITY_LABELS[availability].label);
			return html`<option value="${id}">${label}</option>`;
		});
	return html`<form action="/missions/${mission.id}/assign">
		<select name="assigneeId" aria-label="Technician" required>
			<option value="">Choose a technician</option>
			${options}
		</select>
		<button class="primary">Assign</button>
		<p class="form-error" role="alert"></p>
	</form>`;
}

function renderCancelForm(mission) {
	return html`<form action="/missions/${mission.id}/cancel">
		<input
			name="reason"
			aria-label="Reason for cancelling"
			placeholder="Reason for cancelling"
			required
		/>
		<button class="danger">Cancel mission</button>
		<p class="form-error" role="alert"></p>
	</form>`;
}

function renderEvent(event, mission) {
	const { title, detail, tone } = describeEvent(event, mission);
	return html`<li style="--marker: var(--${tone})">
		<div><strong>${title}</strong><small>${detail}</small></div>
		<time>${formatDayAndTime(event.at, Date.now())}</time>
	</li>`;
}

function renderFiles({ media, documents }) {
	const images = media
		.filter(({ remoteKey }) => remoteKey)
		.map(
			({ remoteKey, category }) =>
				html`<a href="/files/${remoteKey}" target="_blank">
					<img src="/files/${remoteKey}" alt="${MEDIA_CATEGORY_LABELS[category]}" />
				</a>`,
		);
	const links = documents
		.filter(({ remoteKey }) => remoteKey)
		.map(
			({ remoteKey, kind }) =>
				html`<a class="document" href="/files/${remoteKey}" target="_blank"
					>${DOCUMENT_LABELS[kind]}</a
				>`,
		);
	return images.length + links.length === 0
		? null
		: html`<h3>Files</h3>
				<div class="files">${images}${links}</div>`;
}

export function renderMissionDetail(mission, technicians) {
	if (!mission) {
		return html`<p class="empty">Choose New mission to send one to a technician.</p>`;
	}
	const isAssignable = ["assigned", "refused"].includes(mission.status);
	const isCancellable = !["finished", "cancelled"].includes(mission.status);
	return html`<div class="heading">
			<div>
				<h2>${mission.member.name}</h2>
				<small>${joinDetails(mission.reference, TYPE_LABELS[mission.type].label)}</small>
			</div>
			${renderBadge(getStatusLabel(mission))}
		</div>
		${mission.problemReportedAt && html`<p class="notice danger">The technician reported a problem and asks you to cancel this mission.</p>`}
		${renderSteps(mission)} ${renderFacts(mission)}
		${isAssignable && renderAssignForm(mission, technicians)}
		${isCancellable && renderCancelForm(mission)}
		<h3>Timeline</h3>
		<ol class="timeline">
			${mission.events.map((event) => renderEvent(event, mission))}
		</ol>
		${renderFiles(mission)}`;
}
