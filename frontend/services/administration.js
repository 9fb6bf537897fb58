import { getEntry } from "../database/entries.js";
import { saveProfile } from "./profile.js";

/** Company settings, users and invitations. Every call needs a connection. */
export function createAdministrationService({ api, database, profile, sync }) {
	async function updateProfile(changes) {
		await database.write(async (connection) =>
			saveProfile(connection, { ...(await getEntry(connection, "profile")), ...changes }),
		);
		// A pull that started before the change would otherwise put the old profile back.
		await sync.requestCycle();
	}

	return {
		listUsers: api.listUsers,
		invite: api.createInvitation,
		resendInvitation: api.resendInvitation,
		revokeInvitation: api.revokeInvitation,
		async updateCompany(changes) {
			await updateProfile({ company: await api.updateCompany(changes) });
		},
		async updateUser(userId, changes) {
			const user = await api.updateUser(userId, changes);
			if (user.id === profile.get().user.id) {
				await updateProfile({ user });
			}
			return user;
		},
	};
}
