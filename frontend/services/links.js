import { toEmailPatch } from "../domain/documents.js";
import { canRecordDropOff } from "../domain/dropOff.js";
import { AppError } from "../domain/errors.js";
import { enqueueMissionUpdate } from "./missions.js";

/** The night drop-off with its signing link, and the link to the member's live page. */
export function createLinkService({ adapters, api, store, sync, profile, position }) {
	/** The address also becomes the garage's own, so that the report reaches it. */
	async function enqueueWithEmail(writer, mission, operation) {
		await enqueueMissionUpdate(writer, toEmailPatch(mission, { garage: operation.payload.email }));
		await writer.enqueue({ entity: "dropOff", ...operation });
	}

	return {
		/** `details` is `{vehicleLocation, keyLocation, email}`. A repeated call changes nothing. */
		recordDropOff: (missionId, details) =>
			store.writeMission(missionId, async (writer) => {
				const mission = await writer.requireMission();
				if (mission.dropOff) {
					return;
				}
				// On a mission that was cancelled or has left, the server keeps it as late evidence.
				if (mission.status === "delivered" && !canRecordDropOff(mission)) {
					throw new AppError("invalid_transition", `mission ${missionId} has a garage signature`);
				}
				await enqueueWithEmail(writer, mission, {
					op: "create",
					entityId: adapters.createUuid(),
					payload: { missionId, ...details, ...position.getEventStamp() },
				});
			}),

		resendSigningLink: (missionId, email) =>
			store.writeMission(missionId, async (writer) =>
				enqueueWithEmail(writer, await writer.requireMission(), {
					op: "resend",
					payload: { missionId, email },
				}),
			),

		/** Needs a connection. The phone keeps no copy of the link. */
		async shareTrackingLink(missionId) {
			const { url } = await sync.runOnline(missionId, () => api.createTrackingLink(missionId));
			await adapters.sharing.shareText(
				`${profile.get().company.name}: follow your roadside assistance live at ${url}`,
				{ title: "Share the live page" },
			);
		},
	};
}
