import { html } from "./html.js";
import { formatInstant, renderCards, renderLine, renderSection } from "./layout.js";

export function renderDropOff({ dropOff, events }) {
	if (!dropOff) {
		return null;
	}
	const cards = [
		{ label: "Vehicle location", content: renderLine(dropOff.vehicleLocation, "strong") },
		{ label: "Key location", content: renderLine(dropOff.keyLocation, "strong") },
	];
	if (dropOff.signedAt) {
		const signingEvent = events.findLast(({ type }) => type === "dropOffSigned");
		cards.push({
			label: "Garage signed online",
			content: html`${renderLine(signingEvent?.signerName, "strong")}
			${renderLine(formatInstant(dropOff.signedAt))}
			${renderLine(dropOff.delivery.recipient, "small muted")}`,
		});
	}
	return renderSection("Night drop-off", [renderCards(cards)], formatInstant(dropOff.at));
}
