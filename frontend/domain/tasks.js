import { formatCount } from "../utils/text.js";
import { SIGNER_LABELS, TYPE_LABELS } from "./labels.js";
import {
	findSignature,
	getMissingSides,
	getMissingSigners,
	getRequiredSigners,
	getVehiclePhotos,
	REQUIRED_PHOTO_COUNT,
} from "./media.js";
import { getExpectedSignerName } from "./signers.js";
import { getMissingStepFields } from "./stepFields.js";

/** Returns "a", "a or b" or "a, b or c". */
function formatAlternatives(words) {
	return [words.slice(0, -1).join(", "), words.at(-1)].filter(Boolean).join(" or ");
}

function capitalize(text) {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

function getPhotoTask(mission) {
	const count = getVehiclePhotos(mission).length;
	const isComplete = count >= REQUIRED_PHOTO_COUNT;
	return {
		id: "photos",
		icon: "camera-outline",
		title: "Photos",
		detail: isComplete
			? formatCount(count, "vehicle photo")
			: `${count} of ${REQUIRED_PHOTO_COUNT} required`,
		isComplete,
	};
}

function getStepTask(mission) {
	const missingLabels = getMissingStepFields(mission).map((field) => field.label.toLowerCase());
	return {
		id: "stepDetails",
		icon: "clipboard-outline",
		title: TYPE_LABELS[mission.type].detailsTitle,
		detail: missingLabels.length === 0 ? "Complete" : capitalize(missingLabels.join(", ")),
		isComplete: missingLabels.length === 0,
	};
}

function getSignatureTask(mission) {
	const requiredCount = getRequiredSigners(mission.type).length;
	const missingCount = getMissingSigners(mission).length;
	return {
		id: "signatures",
		icon: "create-outline",
		title: "Signatures",
		detail: `${requiredCount - missingCount} of ${requiredCount}`,
		isComplete: missingCount === 0,
	};
}

function describeMissingSignature(mission, signer) {
	const name = getExpectedSignerName(mission, signer);
	return signer === "garage" && mission.dropOff ? `Waiting for ${name} to sign online` : name;
}

/** Returns the three tasks of a mission, each `{id, icon, title, detail, isComplete}`. */
export function getTasks(mission) {
	return [getPhotoTask(mission), getStepTask(mission), getSignatureTask(mission)];
}

/** Returns the tasks as Finish lists them: each signature apart, and what is missing first. */
export function getFinishChecklist(mission) {
	const photoTask = { ...getPhotoTask(mission), title: "Vehicle photos" };
	if (!photoTask.isComplete) {
		const count = getVehiclePhotos(mission).length;
		const sides = formatAlternatives(getMissingSides(mission));
		photoTask.detail = `${count} of ${REQUIRED_PHOTO_COUNT} · no ${sides} yet`;
	}
	const signatureTasks = getRequiredSigners(mission.type).map((signer) => {
		const signature = findSignature(mission, signer);
		return {
			id: `${signer}Signature`,
			signer,
			icon: "create-outline",
			title: `${SIGNER_LABELS[signer]} signature`,
			detail: signature
				? `Signed by ${signature.signerName}`
				: describeMissingSignature(mission, signer),
			isComplete: signature !== null,
		};
	});
	const tasks = [photoTask, getStepTask(mission), ...signatureTasks];
	return [...tasks.filter((task) => !task.isComplete), ...tasks.filter((task) => task.isComplete)];
}
