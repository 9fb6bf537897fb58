import { getMission } from "../database/missions.js";
import { confirmUpload, getUpload, saveUpload } from "../database/uploads.js";
import { AppError } from "../domain/errors.js";
import { DOCUMENT_LABELS } from "../domain/labels.js";
import { isClosed } from "../domain/status.js";
import { enqueueMissionUpdate } from "./missions.js";

/** Queues one send. Without a `path`, the PDF is built from the mission as it is now. */
export async function queueDocument(writer, adapters, { id, kind, recipients, state, path }) {
	const mission = await writer.requireMission();
	await saveUpload(writer.connection, {
		id,
		missionId: mission.id,
		entity: "document",
		kind,
		state,
		path,
		recipients,
		sendId: adapters.createUuid(),
		snapshot: path ? null : mission,
		createdAt: new Date(adapters.clock.now()).toISOString(),
	});
	await writer.refresh();
}

export function createDocumentService({ adapters, api, database, store, sync, filePaths }) {
	const { files } = adapters;

	/** Returns the path of the document's latest PDF, building or downloading it when needed. */
	async function getPdfPath({ id, missionId }) {
		await sync.requestBuilds();
		const [upload, mission] = await database.read(async (connection) => [
			await getUpload(connection, id),
			await getMission(connection, missionId),
		]);
		const document = mission?.documents.find((candidate) => candidate.id === id);
		if (!document) {
			throw new AppError("not_found", `mission ${missionId} no longer has document ${id}`);
		}
		const isLocalCurrent =
			upload && (document.upload || !document.sendId || document.sendId === upload.sendId);
		if (isLocalCurrent && upload.path) {
			return upload.path;
		}
		if (isLocalCurrent || !document.remoteKey) {
			throw new AppError(upload?.error?.code ?? "file_not_ready", `document ${id} has no PDF yet`);
		}
		const path = filePaths.getDocumentPath(mission, document);
		if (!(await files.exists(path))) {
			await api.downloadFile(document.remoteKey, path);
		}
		return path;
	}

	const getPdfUri = async (document) => files.getUri(await getPdfPath(document));

	return {
		view: async (document) => adapters.printing.viewPdf(await getPdfUri(document)),
		share: async (document) =>
			adapters.sharing.sharePdf(await getPdfUri(document), {
				title: DOCUMENT_LABELS[document.kind],
			}),

		/** Releases the pickup record to `email` and the platform, or with null to the platform only. */
		confirmPickup: ({ id, missionId, kind }, email) =>
			store.writeMission(missionId, async (writer) => {
				const upload = await getUpload(writer.connection, id);
				if (upload?.state !== "unconfirmed") {
					return;
				}
				const { member } = await writer.requireMission();
				if (email && email !== member.email) {
					// The PDF prints the address, so a correction builds it again.
					await enqueueMissionUpdate(writer, { member: { email } });
					await queueDocument(writer, adapters, {
						id,
						kind,
						recipients: [email],
						state: "pending",
					});
					return;
				}
				await confirmUpload(writer.connection, upload, email ? [email] : []);
				await writer.refresh();
			}),

		/**
		 * Sends the document to `recipients` and the platform. An open mission takes `patch`, the
		 * corrected addresses, and rebuilds the PDF; a closed one sends the same file.
		 */
		async resend({ id, missionId, kind }, { recipients, patch }) {
			const mission = await database.read((connection) => getMission(connection, missionId));
			const path = mission && isClosed(mission) ? await getPdfPath({ id, missionId }) : undefined;
			await store.writeMission(missionId, async (writer) => {
				if (!path) {
					await enqueueMissionUpdate(writer, patch);
				}
				await queueDocument(writer, adapters, { id, kind, recipients, state: "pending", path });
			});
		},
	};
}
