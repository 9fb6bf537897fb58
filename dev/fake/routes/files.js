import { randomUUID } from "node:crypto";
import { isVisible } from "../access.js";
import { createMissionMessage } from "../mail.js";
import { changeMission } from "../missions.js";
import { findMedia } from "../operations/media.js";
import { Problem, requireFound } from "../problem.js";

const FILE_SIGNATURES = { jpg: "ffd8ff", png: "89504e47", pdf: "255044462d" };
export const IMAGE_LIMITS = { extensions: ["jpg", "png"], maxMebibytes: 8 };

/** Stores the request's file, whose type is read from its first bytes, and returns its key. */
export function storeFile({ company, file }, mission, { extensions, maxMebibytes }) {
	if (file.buffer.length > maxMebibytes * 1024 * 1024) {
		throw new Problem("payload_too_large", `file exceeds the limit of ${maxMebibytes} MiB`);
	}
	const header = file.buffer.toString("hex", 0, 8);
	const extension = extensions.find((name) => header.startsWith(FILE_SIGNATURES[name]));
	if (!extension) {
		throw new Problem("unsupported_file_type", `file must be ${extensions.join(" or ")}`);
	}
	const remoteKey = randomUUID();
	company.internal.filesByKey.set(remoteKey, { mission, extension, content: file.buffer });
	return remoteKey;
}

function sendPaperForm({ state, company }, mission, media) {
	state.sendMail(
		createMissionMessage(mission, {
			to: company.platformEmail,
			heading: "Paper form for regularisation",
			isLate: media.isLate,
			file: company.internal.filesByKey.get(media.remoteKey),
		}),
	);
}

export const fileHandlers = {
	uploadMedia(context) {
		const { company, user, body } = context;
		const missions = [...company.internal.missions.values()];
		const mission = missions.find((record) => findMedia(record, body.mediaId));
		const media = findMedia(requireFound(mission, "media"), body.mediaId);
		if (media.createdBy !== user.id) {
			requireFound(isVisible(mission, context), "media");
			throw new Problem("forbidden", "only the creator of a media record can upload its file");
		}
		if (!media.remoteKey) {
			changeMission(company, mission, () => {
				media.remoteKey = storeFile(context, mission, IMAGE_LIMITS);
				media.uploadState = "uploaded";
			});
			if (media.kind === "paperForm") {
				sendPaperForm(context, mission, media);
			}
		}
		return { remoteKey: media.remoteKey };
	},

	downloadFile(context) {
		const file = context.company.internal.filesByKey.get(context.parameters.remoteKey);
		requireFound(file && isVisible(file.mission, context), "file");
		context.response.type(file.extension).send(file.content);
	},
};
