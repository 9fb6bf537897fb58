import { html } from "./html.js";
import { formatInstant, renderCards, renderLine, renderSection } from "./layout.js";

export function renderDropOff({ dropOff }) {
	if (!dropOff) {
		return null;
	}
	const cards = [
		{ label: "Vehicle left", content: renderLine(dropOff.vehicleLocation, "strong") },
		{ label: "Keys left", content: renderLine(dropOff.keyLocation, "strong") },
	];
	if (dropOff.signedAt) {
		cards.push({
			label: "Garage signed online",
			content: html`${renderLine(formatInstant(dropOff.signedAt), "strong")}
			${renderLine(dropOff.delivery.recipient, "small muted")}`,
		});
	}
	return renderSection("Night drop-off", [renderCards(cards)], formatInstant(dropOff.at));
}
