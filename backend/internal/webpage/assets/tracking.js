const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15000;

let shownHtml = null;
let isPolling = true;

function showContent(html) {
	const content = new DOMParser().parseFromString(html, "text/html").querySelector("main");
	const title = content.querySelector("h1").textContent;
	if (title !== document.querySelector("h1").textContent) {
		document.getElementById("announcement").textContent = title;
	}
	document.querySelector("main").replaceWith(content);
}

/** Resolves to whether the server answered with a page. A 404 is the page of an ended link. */
async function refreshPage() {
	try {
		const response = await fetch(location.pathname, {
			signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
		});
		if (!response.ok && response.status !== 404) {
			return false;
		}
		const html = await response.text();
		// Replacing an unchanged page would move the keyboard focus for nothing.
		if (html !== shownHtml) {
			showContent(html);
			shownHtml = html;
		}
		isPolling = response.ok;
		return true;
	} catch {
		return false;
	}
}

function waitForNextPoll() {
	return new Promise((resolve) => {
		setTimeout(resolve, POLL_INTERVAL_MS);
		document.onvisibilitychange = resolve;
		window.ononline = resolve;
	});
}

while (isPolling) {
	if (!document.hidden) {
		document.body.classList.toggle("disconnected", !(await refreshPage()));
	}
	await waitForNextPoll();
}
