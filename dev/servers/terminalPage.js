import { html, renderPage } from "./page.js";
import { OUTCOMES } from "./terminal.js";

function renderAnswerForm(terminalPath) {
	const buttons = Object.entries(OUTCOMES)
		.filter(([outcome]) => outcome !== "hang")
		.map(
			([outcome, { label }], index) =>
				html`<button name="outcome" value="${outcome}" class="${index === 0 && "primary"}">
					${label}
				</button>`,
		);
	return html`<form method="post" action="${terminalPath}/answer">${buttons}</form>`;
}

function renderPaymentRow({ amount, currency, result, providerRef }) {
	return html`<tr>
		<td>${amount} ${currency}</td>
		<td>${result}</td>
		<td class="muted">${providerRef}</td>
	</tr>`;
}

function renderTerminal({ terminalId, defaultOutcome, isWaiting, chargeCount, payments }) {
	const terminalPath = `/terminals/${encodeURIComponent(terminalId)}`;
	const options = Object.entries(OUTCOMES).map(
		([outcome, { label }]) =>
			html`<option value="${outcome}" ${outcome === defaultOutcome && "selected"}>
				${label}
			</option>`,
	);
	return html`<section>
		<h2>${terminalId} <span class="muted">· charges: ${chargeCount}</span></h2>
		${isWaiting && renderAnswerForm(terminalPath)}
		<table>
			<tr>
				<th>Amount</th>
				<th>Result</th>
				<th>Reference</th>
			</tr>
			${payments.toReversed().map(renderPaymentRow)}
		</table>
		<form method="post" action="${terminalPath}/default-outcome">
			<label
				>Next payments
				<select name="outcome">
					${options}
				</select></label
			>
			<button>Save</button>
		</form>
	</section>`;
}

export function renderTerminalPage(states) {
	const emptyNotice = html`<section class="muted">
		A terminal appears here when the app starts a card payment.
	</section>`;
	return renderPage({
		title: "Card terminals",
		refreshSeconds: 2,
		body: states.length > 0 ? states.map(renderTerminal) : emptyNotice,
	});
}
