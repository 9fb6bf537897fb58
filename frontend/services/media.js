import { deleteOperations, listMissionOperations } from "../database/operations.js";
import { deleteUpload, saveUpload } from "../database/uploads.js";
import { isWithinSizeLimit } from "../domain/drawing/drawing.js";
import { AppError } from "../domain/errors.js";
import { LIMITS } from "../domain/limits.js";
import { findSignature, hasRoomForMedia } from "../domain/media.js";

const PHOTO_SIZE = { maxEdge: 1600, quality: 0.7 };

export function createMediaService({ adapters, store, profile, filePaths, mediaFiles }) {
	const { files, images } = adapters;

	/** Evidence is accepted on a mission that was cancelled or left, but not after the user's Finish. */
	async function requireEditableMission(writer) {
		const mission = await writer.requireMission();
		if (mission.status === "finished" && mission.assigneeId === profile.get().user.id) {
			throw new AppError("mission_closed", `mission ${mission.id} is finished`);
		}
		return mission;
	}

	/** Returns whether the server never heard of the record, so that its file can go at once. */
	async function writeDeletion(writer, { id, missionId }) {
		const queuedOperations = await listMissionOperations(writer.connection, [missionId]);
		const operations = queuedOperations.filter((operation) => operation.entityId === id);
		const creation = operations.find((operation) => operation.op === "create" && !operation.isSent);
		if (!creation || isRequiredByQueue(creation, queuedOperations)) {
			await writer.enqueue({ entity: "media", entityId: id, op: "delete", payload: { missionId } });
			return false;
		}
		await deleteOperations(
			writer.connection,
			operations.map((operation) => operation.id),
		);
		await deleteUpload(writer.connection, id);
		await writer.refresh();
		return true;
	}

	async function writeCreation(writer, { id, ...payload }) {
		if (!hasRoomForMedia(await writer.requireMission(), payload)) {
			throw new AppError("media_limit_reached", `mission ${payload.missionId} has no room`);
		}
		await saveUpload(writer.connection, {
			...payload,
			id,
			entity: "media",
			state: "pending",
			path: filePaths.getMediaPath({ id, ...payload }),
			sendId: id,
		});
		await writer.enqueue({ entity: "media", entityId: id, op: "create", payload });
	}

	/** The file is stored before its record, and removed again if the record is refused. */
	async function add(missionId, { uri, ...fields }, { replacesId, writeAlso } = {}) {
		const media = {
			id: adapters.createUuid(),
			missionId,
			annotations: [],
			signer: null,
			signerName: null,
			createdAt: new Date(adapters.clock.now()).toISOString(),
			...fields,
		};
		checkAnnotationSize(media.annotations);
		let unsentMedia;
		try {
			await files.store(uri, filePaths.getMediaPath(media));
			unsentMedia = await store.writeMission(missionId, async (writer) => {
				const replaced = findReplacedMedia(await requireEditableMission(writer), media, replacesId);
				const isReplacedUnsent = replaced && (await writeDeletion(writer, replaced));
				await writeCreation(writer, media);
				await writeAlso?.(writer, media.id);
				return isReplacedUnsent ? replaced : null;
			});
		} catch (error) {
			await files.remove(filePaths.getMediaDirectory(media));
			throw error;
		}
		if (unsentMedia) {
			await files.remove(filePaths.getMediaDirectory(unsentMedia));
		}
		return media.id;
	}

	return {
		getUri: mediaFiles.getUri,
		getThumbnailUri: mediaFiles.getThumbnailUri,

		/** Stores a camera picture, upright and reduced, and returns the media ID. */
		async addPhoto(missionId, { uri, category }, options) {
			const photo = await images.resize(uri, PHOTO_SIZE);
			const kind = category === "paperForm" ? "paperForm" : "photo";
			const fields = { uri: photo.uri, width: photo.width, height: photo.height, kind, category };
			const id = await add(missionId, fields, options);
			await files.removeTemporary(uri);
			return id;
		},

		/** `sketch` is `{uri, category, width, height, annotations}`; `options` is `{replacesId}`. */
		addSketch: (missionId, sketch, options) =>
			add(missionId, { ...sketch, kind: "sketch" }, options),

		/**
		 * `signature` is `{uri, width, height, annotations, signer, signerName}`, with `category:
		 * "payment"` for a payment's. A mission signature replaces the signer's previous one.
		 * `options.writeAlso(writer, mediaId)` runs in the same transaction.
		 */
		addSignature: (missionId, signature, options) =>
			add(missionId, { category: "mission", ...signature, kind: "signature" }, options),

		async saveAnnotations({ id, missionId }, annotations) {
			checkAnnotationSize(annotations);
			await store.writeMission(missionId, async (writer) => {
				await requireEditableMission(writer);
				const payload = { missionId, annotations };
				await writer.enqueue({ entity: "media", entityId: id, op: "update", payload });
			});
		},

		async remove(media) {
			const isUnsent = await store.writeMission(media.missionId, async (writer) => {
				await requireEditableMission(writer);
				return writeDeletion(writer, media);
			});
			if (isUnsent) {
				await files.remove(filePaths.getMediaDirectory(media));
			}
		},
	};
}

/** The server refuses a drop-off that arrives before any photo of it. */
function isRequiredByQueue(creation, queuedOperations) {
	return (
		creation.payload.category === "dropOff" &&
		queuedOperations.some(({ entity, op }) => entity === "dropOff" && op === "create")
	);
}

function findReplacedMedia(mission, media, replacesId) {
	return media.category === "mission"
		? findSignature(mission, media.signer)
		: mission.media.find(({ id }) => id === replacesId);
}

function checkAnnotationSize(annotations) {
	if (!isWithinSizeLimit(annotations)) {
		throw new AppError(
			"annotations_too_large",
			`annotations exceed ${LIMITS.annotationBytes} bytes`,
		);
	}
}
