import {
	DOCUMENT_LABELS,
	formatAddress,
	formatCoordinates,
	formatVehicle,
	TYPE_LABELS,
} from "../domain/labels.js";
import { findStatusEvent } from "../domain/status.js";
import { joinDetails } from "../utils/text.js";
import { html } from "./html.js";
import {
	formatDate,
	formatInstant,
	formatZonedTime,
	renderCards,
	renderLine,
	renderParagraph,
} from "./layout.js";

const SOURCE_NOTES = {
	platform: "Sent by the platform",
	phone: "Requested by phone",
	road: "Requested on the road",
};

export function renderLetterhead(mission, { name, contact }) {
	return html`<header class="keep letterhead">
		<div class="columns">
			<div>
				${renderLine(name, "company")} ${renderLine(contact.address, "small muted")}
				${renderLine(joinDetails(contact.phone, contact.email), "small muted")}
			</div>
			<div class="end">
				<div class="label">Reference</div>
				${renderLine(mission.reference, "lead")}
			</div>
		</div>
	</header>`;
}

function describeOutcome({ type, typeData, dropOff }) {
	if (type === "repair") {
		return typeData.isFixed
			? "The vehicle was repaired on site."
			: "The vehicle was attended on site and could not be repaired there.";
	}
	if (dropOff) {
		return `The vehicle was ${type === "tow" ? "towed" : "delivered"} and left at the garage out of hours.`;
	}
	return type === "tow"
		? "The vehicle was towed and handed over to the garage."
		: "The vehicle was delivered and handed over.";
}

export function renderSummary(kind, mission) {
	const arrival = findStatusEvent(mission, "on_site");
	const finish = kind === "report" ? findStatusEvent(mission, "finished") : null;
	const facts = [
		["Service", TYPE_LABELS[mission.type].label, SOURCE_NOTES[mission.source]],
		["Technician", (finish ?? arrival)?.userName ?? mission.assigneeName],
		["Arrived", arrival && formatZonedTime(arrival.at), arrival && formatDate(arrival.at)],
		["Finished", finish && formatZonedTime(finish.at), finish && formatDate(finish.at)],
	].filter(([, value]) => value);
	const sentence =
		kind === "report"
			? describeOutcome(mission)
			: "Our technician has reached your vehicle. Please keep this record.";
	return html`<div class="keep summary">
		<div class="headline">
			<h1>${DOCUMENT_LABELS[kind]}</h1>
			<p>${sentence}</p>
		</div>
		<div class="columns facts">
			${facts.map(
				([label, value, note]) =>
					html`<div>
						<div class="label">${label}</div>
						${renderLine(value, "lead")} ${renderLine(note, "small")}
					</div>`,
			)}
		</div>
	</div>`;
}

export function renderParties({ member, vehicle }) {
	return renderCards([
		{
			label: "Member",
			content: [
				renderLine(member.name, "lead"),
				renderLine(member.phone),
				renderLine(member.email),
			],
		},
		{
			label: "Vehicle",
			content: [
				renderLine(vehicle.plate, "plate"),
				renderLine(formatVehicle(vehicle)),
				renderLine(vehicle.vin && `VIN ${vehicle.vin}`, "small muted"),
			],
		},
	]);
}

export function renderAddresses(mission) {
	const { pickup, destination } = mission;
	const arrival = findStatusEvent(mission, "on_site");
	const arrivalPosition = arrival?.lat == null ? "not recorded" : formatCoordinates(arrival);
	const pickupCard = {
		label: "Pickup",
		content: [
			renderLine(formatAddress(pickup), "lead"),
			renderLine(`Position on arrival: ${arrivalPosition}`, "small muted"),
		],
	};
	const destinationCard = destination && {
		label: "Destination",
		content: [
			renderLine(destination.garageName, "lead"),
			renderLine(formatAddress(destination)),
			renderLine(destination.email),
		],
	};
	return renderCards([pickupCard, destinationCard].filter(Boolean));
}

export function renderNotes({ notes }) {
	return notes && renderParagraph("Notes", notes);
}

export function renderClosingNote(mission, { name, contact }, generatedAt) {
	const channels = [contact.phone, contact.email].filter(Boolean).join(" or ");
	return html`<footer class="keep notice">
		<div>
			<span class="strong">Any questions?</span> Contact ${name}${channels && ` on ${channels}`} and
			quote <span class="strong unbroken">${mission.reference}</span>.
		</div>
		${renderLine(`Issued ${formatInstant(generatedAt)} with Layby.`, "small muted")}
	</footer>`;
}
