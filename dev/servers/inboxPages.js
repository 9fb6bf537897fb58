import { html, renderPage } from "./page.js";

function renderMessageRow(message) {
	const links = message.attachments.map(
		({ path, filename }) => html`<a href="${path}" target="_blank" title="${filename}">Open</a> `,
	);
	return html`<tr>
		<td class="compact muted">${new Date(message.receivedAt).toLocaleTimeString("en-GB")}</td>
		<td>
			<a href="/messages/${message.id}">${message.subject || "No subject"}</a>
			<div class="muted">To ${message.to.join(", ")}</div>
		</td>
		<td class="compact">${links}</td>
	</tr>`;
}

function renderAttachmentLink({ path, filename, size }) {
	return html`<a href="${path}" target="_blank">${filename}</a>
		<span class="muted">${Math.ceil(size / 1024)} kB</span> `;
}

function renderRefusal([address, kind]) {
	return html`<form method="post" action="/refusals">
		<input type="hidden" name="address" value="${address}" />
		${address} <span class="muted">${kind}</span>
		<button>Accept again</button>
	</form>`;
}

export function renderInboxPage(messages, refusals) {
	const messageTable = html`<table>
		<tr>
			<th>Time</th>
			<th>Message</th>
			<th class="compact">Attachment</th>
		</tr>
		${messages.map(renderMessageRow)}
	</table>`;
	const emptyNotice = html`<p class="muted">
		No mail yet. Tap Arrived on a mission to send a pickup record.
	</p>`;
	return renderPage({
		title: "Inbox",
		refreshSeconds: 3,
		body: html`<section>${messages.length > 0 ? messageTable : emptyNotice}</section>
			<section>
				<h2>Refused addresses</h2>
				${[...refusals].map(renderRefusal)}
				<form method="post" action="/refusals">
					<input name="address" type="email" aria-label="Address" placeholder="Address" required />
					<button name="kind" value="permanent">Refuse permanently</button>
					<button name="kind" value="temporary">Refuse temporarily</button>
				</form>
			</section>`,
	});
}

export function renderMessagePage(message) {
	const content = message.html
		? html`<iframe title="Message" sandbox srcdoc="${message.html}"></iframe>`
		: html`<pre>${message.text}</pre>`;
	return renderPage({
		title: message.subject || "No subject",
		body: html`<p><a href="/">Back to the inbox</a></p>
			<section>
				<p class="muted">From ${message.from} to ${message.to.join(", ")}</p>
				<p>${message.attachments.map(renderAttachmentLink)}</p>
				${content}
			</section>`,
	});
}
