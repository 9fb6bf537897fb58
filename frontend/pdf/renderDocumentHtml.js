import { DOCUMENT_LABELS } from "../domain/labels.js";
import { formatCount } from "../utils/text.js";
import { CONTENT_STYLES } from "./contentStyles.js";
import { getDocumentMedia, getPhotos, getSketches } from "./documentMedia.js";
import { renderDropOff } from "./dropOff.js";
import { renderFigureRows } from "./figures.js";
import { renderPayments, renderSignatures, renderTimeline } from "./history.js";
import { html } from "./html.js";
import { renderNotice, renderSection } from "./layout.js";
import {
	renderAddresses,
	renderClosingNote,
	renderLetterhead,
	renderNotes,
	renderParties,
	renderSummary,
} from "./overview.js";
import { renderPickupReadings, renderStepDetails } from "./stepDetails.js";
import { renderStyles } from "./styles.js";

function renderPickupSections(mission, company, images) {
	const blocks = [
		renderPickupReadings(mission, company),
		...renderFigureRows(getDocumentMedia("pickup", mission), images),
	];
	const emptyNotice = renderNotice(
		"No condition has been recorded yet. The technician photographs the vehicle during the job, and the photos are in the final report.",
	);
	return renderSection("Vehicle condition", blocks.some(Boolean) ? blocks : [emptyNotice]);
}

function renderReportSections(mission, company, images) {
	const photos = getPhotos(mission);
	return [
		renderStepDetails(mission, company),
		renderDropOff(mission),
		renderTimeline(mission),
		renderSection("Photos", renderFigureRows(photos, images), formatCount(photos.length, "photo")),
		renderSection("Sketches", renderFigureRows(getSketches(mission), images)),
		renderPayments(mission, company, images),
		renderSignatures(mission, images),
	];
}

/**
 * Returns the pickup record or the report as self-contained HTML for A4. `images` maps
 * the ID of each item of `getDocumentMedia` to a data URI; an item without one is shown as absent.
 */
export function renderDocumentHtml({ kind, mission, company, images, generatedAt }) {
	const renderSections = kind === "report" ? renderReportSections : renderPickupSections;
	return String(
		html`<!doctype html>
			<html lang="en-GB">
				<head>
					<meta charset="utf-8" />
					<meta name="viewport" content="width=device-width, initial-scale=1" />
					<meta
						http-equiv="Content-Security-Policy"
						content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
					/>
					<title>${DOCUMENT_LABELS[kind]} ${mission.reference}</title>
					${renderStyles(mission.reference)} ${CONTENT_STYLES}
				</head>
				<body>
					${[
						renderLetterhead(mission, company),
						renderSummary(kind, mission),
						renderParties(mission),
						renderAddresses(mission),
						renderNotes(mission),
						renderSections(mission, company, images),
						renderClosingNote(mission, company, generatedAt),
					]}
				</body>
			</html>`,
	);
}
