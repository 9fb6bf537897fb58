const REFRESH_INTERVAL_MS = 1000;

const dialog = document.querySelector("dialog");
const missionForm = document.querySelector("#mission-form");
const connectionBadge = document.querySelector("#connection");
const renderedMarkup = new Map();

async function requestJson(path, options) {
	const response = await fetch(path, options);
	const body = await response.json();
	if (!response.ok) {
		throw Object.assign(new Error(body.detail), { fieldErrors: body.errors ?? [] });
	}
	return body;
}

function showConnectionState(text, tone) {
	connectionBadge.textContent = text;
	connectionBadge.className = `badge ${tone}`;
}

/** Replaces the element's content, keeping the values and focus of fields that still exist. */
function replaceMarkup(element, markup) {
	const fields = [...element.querySelectorAll("input, select")].map((field) => ({
		selector: `form[action="${field.form.getAttribute("action")}"] [name="${field.name}"]`,
		value: field.value,
		hasFocus: field === document.activeElement,
	}));
	element.innerHTML = markup;
	for (const { selector, value, hasFocus } of fields) {
		const field = element.querySelector(selector);
		if (field) {
			field.value = value;
		}
		if (hasFocus) {
			field?.focus();
		}
	}
}

async function refreshFragments() {
	const missionId = location.hash.slice(1);
	try {
		const fragments = await requestJson(`/fragments?${new URLSearchParams({ missionId })}`);
		if (missionId !== location.hash.slice(1)) {
			return;
		}
		for (const [name, markup] of Object.entries(fragments)) {
			if (renderedMarkup.get(name) !== markup) {
				renderedMarkup.set(name, markup);
				replaceMarkup(document.querySelector(`[data-fragment="${name}"]`), markup);
			}
		}
		showConnectionState("Live", "success");
	} catch (error) {
		showConnectionState(error.message, "danger");
	}
}

function showFormError(form, error) {
	const fieldErrors = error?.fieldErrors ?? [];
	for (const field of form.querySelectorAll("input, select")) {
		field.ariaInvalid = String(fieldErrors.some(({ field: name }) => name === field.name));
	}
	form.querySelector(".form-error").textContent =
		fieldErrors.map(({ field, message }) => `${field}: ${message}`).join("\n") ||
		(error?.message ?? "");
}

async function openMissionForm() {
	showFormError(missionForm, null);
	try {
		const { fields, technicians } = await requestJson("/sample");
		for (const [name, value] of Object.entries(fields)) {
			missionForm.elements[name].value = value;
		}
		missionForm.elements.assigneeId.replaceChildren(
			...technicians.map(({ id, displayName }) => new Option(displayName, id)),
			new Option("Leave to the dispatcher", ""),
		);
	} catch (error) {
		showFormError(missionForm, error);
	}
	dialog.showModal();
}

async function submitForm(event) {
	event.preventDefault();
	const form = event.target;
	try {
		const mission = await requestJson(form.getAttribute("action"), {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify(Object.fromEntries(new FormData(form))),
		});
		showFormError(form, null);
		dialog.close();
		location.hash = mission.id;
		await refreshFragments();
	} catch (error) {
		showFormError(form, error);
	}
}

async function pollFragments() {
	await refreshFragments();
	setTimeout(pollFragments, REFRESH_INTERVAL_MS);
}

document.querySelector("#open-dialog").addEventListener("click", openMissionForm);
document.querySelector("#close-dialog").addEventListener("click", () => dialog.close());
document.addEventListener("submit", submitForm);
window.addEventListener("hashchange", refreshFragments);
pollFragments();
