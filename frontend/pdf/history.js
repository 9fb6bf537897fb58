import { PAYMENT_METHOD_LABELS, PAYMENT_STATE_LABELS, SIGNER_LABELS } from "../domain/labels.js";
import { findSignature, getRequiredSigners } from "../domain/media.js";
import { formatMoney } from "../domain/money.js";
import { describeEvent } from "../domain/timeline.js";
import { joinDetails } from "../utils/text.js";
import { findPaymentSignature, getReportedPayments } from "./documentMedia.js";
import { renderFrame } from "./figures.js";
import { html } from "./html.js";
import { formatInstant, renderBadge, renderCards, renderLine, renderSection } from "./layout.js";

const SIGNATURE_ASPECT_RATIO = 2;
// The timeline of a mission without transfers or problems stays on one page.
const UNBROKEN_EVENT_COUNT = 8;

function renderEvent(event, mission) {
	const { title, detail, tone } = describeEvent(event, mission);
	return html`<div class="keep">
		<div class="columns event">
			<time>${formatInstant(event.at)}</time>
			<div class="description">
				<i class="${tone} dot"></i><span class="strong">${title}</span>
				${detail && html`<span class="muted">· ${detail}</span>`}
			</div>
		</div>
	</div>`;
}

export function renderTimeline(mission) {
	const rows = mission.events.map((event) => renderEvent(event, mission));
	return renderSection("Timeline", [
		rows.length > 0 && html`<div class="block">${rows.slice(0, UNBROKEN_EVENT_COUNT)}</div>`,
		...rows.slice(UNBROKEN_EVENT_COUNT),
	]);
}

function renderPayment(payment, mission, company, images) {
	const signature = findPaymentSignature(mission, payment);
	const digits = payment.currencyDigits ?? company.currencyDigits;
	const isVoided = payment.state === "voided";
	return html`<div class="keep row payment">
		<div class="columns">
			<div>
				${renderLine(payment.reason, "strong")}
				${renderLine(
					joinDetails(
						PAYMENT_METHOD_LABELS[payment.method].label,
						formatInstant(payment.createdAt),
						payment.providerRef && `Card reference ${payment.providerRef}`,
					),
					"small muted",
				)}
				${
					signature &&
					renderLine(
						`Signed by ${signature.signerName}, ${formatInstant(signature.createdAt)}`,
						"small muted",
					)
				}
				${isVoided && renderLine(payment.voidReason && `Voided: ${payment.voidReason}`, "small")}
			</div>
			<div class="signed">
				${signature && renderFrame(signature, images, SIGNATURE_ASPECT_RATIO)}
			</div>
			<div class="end">
				${renderLine(
					formatMoney(payment.amountMinor, payment.currency, digits),
					isVoided ? "lead voided" : "lead",
				)}
				${renderBadge(PAYMENT_STATE_LABELS[payment.state])}
			</div>
		</div>
	</div>`;
}

export function renderPayments(mission, company, images) {
	return renderSection(
		"Payments",
		getReportedPayments(mission).map((payment) => renderPayment(payment, mission, company, images)),
	);
}

export function renderSignatures(mission, images) {
	const cards = getRequiredSigners(mission.type).map((signer) => {
		const signature = findSignature(mission, signer);
		return {
			label: SIGNER_LABELS[signer],
			content: signature
				? html`<div class="signature">
							${renderFrame(signature, images, SIGNATURE_ASPECT_RATIO)}
						</div>
						${renderLine(signature.signerName, "strong")}
						${renderLine(formatInstant(signature.createdAt), "small muted")}`
				: renderLine("Not signed", "muted"),
		};
	});
	return renderSection("Signatures", [renderCards(cards)]);
}
