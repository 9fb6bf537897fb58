import { useEffect, useState, useSyncExternalStore } from "react";
import { PHONE_SIZES, PhoneFrame } from "./PhoneFrame.js";
import { SelectRow, SwitchPanel } from "./SwitchPanel.js";
import "./preview.css";

const SIZE_LABELS = Object.fromEntries(Object.keys(PHONE_SIZES).map((name) => [name, name]));

const HAND_OFF_DESCRIPTIONS = {
	openedUrls: (url) => `Opened ${url}`,
	navigationTargets: ({ address, lat, lng }) => `Navigating to ${address || `${lat}, ${lng}`}`,
	viewedPdfs: () => "Opened a PDF in a new tab",
	sharedPdfs: ({ title }) => `Shared ${title}`,
	sharedTexts: ({ text }) => `Shared “${text}”`,
};

function subscribeToDevice(listener) {
	window.addEventListener("laybydevice", listener);
	return () => window.removeEventListener("laybydevice", listener);
}

function HandOffLog({ device }) {
	const [entries, setEntries] = useState([]);

	useEffect(
		() =>
			device.subscribeToHandOffs(({ recordName, value }) =>
				setEntries((previous) => [HAND_OFF_DESCRIPTIONS[recordName](value), ...previous]),
			),
		[device],
	);

	return (
		<section>
			<h2>Passed to other apps</h2>
			<p>{entries[0] ?? "Calls, directions and shared files appear here."}</p>
		</section>
	);
}

/** The app in a phone frame, beside the switches of the simulated device. */
export function PreviewPage() {
	const device = useSyncExternalStore(subscribeToDevice, () => window.laybyDevice);
	const [sizeName, setSizeName] = useState("390 × 800");

	return (
		<main className="preview">
			<PhoneFrame device={device} size={PHONE_SIZES[sizeName]} />
			<aside className="panel" aria-label="Simulated device">
				<h1>Layby preview</h1>
				<p>These switches stand in for the phone. They are not part of the app.</p>
				<section>
					<h2>Display</h2>
					<SelectRow label="Screen" options={SIZE_LABELS} value={sizeName} onChange={setSizeName} />
				</section>
				{device && <SwitchPanel device={device} />}
				{device && <HandOffLog device={device} />}
			</aside>
		</main>
	);
}
