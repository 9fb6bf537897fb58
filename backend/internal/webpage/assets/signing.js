const SVG_NAMESPACE = "http://www.w3.org/2000/svg";
const MIN_POINT_DISTANCE = 5;
// A point takes at most 9 bytes of JSON, and the server reads 16 KiB without a session.
const MAX_POINT_COUNT = 1400;
const REQUEST_TIMEOUT_MS = 30000;

const TOO_LARGE_MESSAGE = "That’s too much to save. Clear it and sign again.";
const INK_MESSAGES = {
	signature_missing: "That’s too small for a signature. Sign in full.",
	validation_failed: TOO_LARGE_MESSAGE,
	payload_too_large: TOO_LARGE_MESSAGE,
};
const SEND_MESSAGES = {
	not_found: "This link no longer works. The vehicle may already have been signed for.",
	rate_limited: "Too many attempts. Wait a few minutes and try again.",
};

const form = document.querySelector("form");
const nameInput = document.getElementById("signer-name");
const pad = document.getElementById("pad");
const confirmButton = document.getElementById("confirm");
const viewer = document.getElementById("viewer");

let strokes = [];
let activePointerId = null;

function showError(id, message) {
	document.getElementById(id).textContent = message;
	document.querySelector(`[aria-describedby="${id}"]`)?.classList.toggle("invalid", message !== "");
}

/** Returns `[x, y]` in the pad's own pixels, so strokes keep their shape when the page is resized. */
function getPadPoint({ clientX, clientY }) {
	const bounds = pad.getBoundingClientRect();
	const { width, height } = pad.viewBox.baseVal;
	const scale = (ratio, size) => Math.round(Math.min(1, Math.max(0, ratio)) * size);
	return [
		scale((clientX - bounds.left) / bounds.width, width),
		scale((clientY - bounds.top) / bounds.height, height),
	];
}

function drawLastStroke() {
	const points = strokes.at(-1);
	const curves = points.map(([x, y], index) => {
		const [nextX, nextY] = points[index + 1] ?? [x + 0.2, y];
		return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
	});
	pad.lastElementChild.setAttribute("d", `M${points[0].join(" ")}${curves.join("")}`);
}

function startStroke(event) {
	if (!event.isPrimary || event.button !== 0) {
		return;
	}
	event.preventDefault();
	nameInput.blur();
	activePointerId = event.pointerId;
	pad.setPointerCapture(activePointerId);
	pad.append(document.createElementNS(SVG_NAMESPACE, "path"));
	strokes.push([getPadPoint(event)]);
	drawLastStroke();
	showError("ink-error", "");
}

function extendStroke(event) {
	if (event.pointerId !== activePointerId) {
		return;
	}
	const points = strokes.at(-1);
	const [x, y] = getPadPoint(event);
	const [lastX, lastY] = points.at(-1);
	if (Math.hypot(x - lastX, y - lastY) >= MIN_POINT_DISTANCE) {
		points.push([x, y]);
		drawLastStroke();
	}
}

function clearPad() {
	strokes = [];
	activePointerId = null;
	pad.replaceChildren();
	showError("ink-error", "");
}

/** A slow hand makes more points than a request holds, so only every nth is sent. */
function encodeStrokes() {
	const stride = Math.ceil(strokes.flat().length / MAX_POINT_COUNT);
	return strokes.map((points) =>
		points.filter((_, index) => index % stride === 0 || index === points.length - 1).flat(),
	);
}

/** Resolves to null, or to the code of the refusal or failure. */
async function sendSignature() {
	try {
		const response = await fetch(location.pathname, {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ signerName: nameInput.value, strokes: encodeStrokes() }),
			signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
		});
		return response.status === 204 ? null : (await response.json()).code;
	} catch {
		return "network_unreachable";
	}
}

async function submitForm(event) {
	event.preventDefault();
	const hasName = nameInput.value.trim() !== "";
	showError("name-error", hasName ? "" : "Enter your name.");
	showError("ink-error", strokes.length > 0 ? "" : "Sign in the box first.");
	showError("send-error", "");
	if (!hasName) {
		nameInput.focus();
	}
	if (!hasName || strokes.length === 0) {
		return;
	}

	confirmButton.disabled = true;
	const errorCode = await sendSignature();
	confirmButton.disabled = false;
	if (errorCode === null) {
		document.querySelector("main").replaceWith(document.getElementById("signed").content);
		document.querySelector("h1").focus();
	} else if (errorCode in INK_MESSAGES) {
		showError("ink-error", INK_MESSAGES[errorCode]);
	} else {
		showError(
			"send-error",
			SEND_MESSAGES[errorCode] ?? "It couldn’t be sent. Check your connection and try again.",
		);
	}
}

function openViewer({ currentTarget: photo }) {
	document.getElementById("viewer-title").textContent = photo.dataset.label;
	document.getElementById("viewer-frame").replaceChildren(photo.firstElementChild.cloneNode(true));
	viewer.showModal();
}

pad.addEventListener("pointerdown", startStroke);
pad.addEventListener("pointermove", extendStroke);
pad.addEventListener("lostpointercapture", () => (activePointerId = null));
nameInput.addEventListener("input", () => showError("name-error", ""));
form.addEventListener("submit", submitForm);
viewer.addEventListener("click", () => viewer.close());
document.getElementById("clear").addEventListener("click", clearPad);
document.querySelectorAll(".photo").forEach((photo) => photo.addEventListener("click", openViewer));
