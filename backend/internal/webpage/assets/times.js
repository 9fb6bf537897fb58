const TIME_OPTIONS = { hour: "2-digit", minute: "2-digit" };
const DAY_AND_TIME_OPTIONS = { weekday: "short", day: "numeric", month: "short", ...TIME_OPTIONS };

function localizeTimes() {
	for (const element of document.querySelectorAll("time")) {
		const instant = new Date(element.dateTime);
		const isToday = instant.toDateString() === new Date().toDateString();
		const hasDay = !isToday && !element.closest(".arrival");
		element.textContent = instant.toLocaleString([], hasDay ? DAY_AND_TIME_OPTIONS : TIME_OPTIONS);
	}
}

localizeTimes();
new MutationObserver(localizeTimes).observe(document.body, { childList: true });
