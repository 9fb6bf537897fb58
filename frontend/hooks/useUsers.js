import { useQueryClient } from "@tanstack/react-query";
import { useUserServices } from "../context/SessionContext.js";
import { useOnlineQuery } from "./useOnlineQuery.js";

const QUERY_KEY = ["users"];

/** Returns the query of `{users, invitations}`, which loads again when the connection returns. */
export function useUsers() {
	const { administration } = useUserServices();
	return useOnlineQuery(QUERY_KEY, administration.listUsers);
}

/** Returns the administration service's writes, each of which also updates what `useUsers` shows. */
export function useUserChanges() {
	const { administration } = useUserServices();
	const queryClient = useQueryClient();

	async function replaceRecord(listName, id, record) {
		await queryClient.cancelQueries({ queryKey: QUERY_KEY });
		queryClient.setQueryData(
			QUERY_KEY,
			(lists) =>
				lists && {
					...lists,
					[listName]: [...lists[listName].filter((other) => other.id !== id), record]
						.filter(Boolean)
						.sort((first, second) => first.displayName.localeCompare(second.displayName)),
				},
		);
	}

	// An invitation that was accepted or revoked elsewhere is still in this phone's list.
	function reloadAndThrow(error) {
		queryClient.invalidateQueries({ queryKey: QUERY_KEY });
		throw error;
	}

	return {
		async updateUser(id, changes) {
			await replaceRecord("users", id, await administration.updateUser(id, changes));
		},
		async invite(input) {
			const invitation = await administration.invite(input);
			await replaceRecord("invitations", invitation.id, invitation);
		},
		async resendInvitation(id) {
			const invitation = await administration.resendInvitation(id).catch(reloadAndThrow);
			await replaceRecord("invitations", id, invitation);
		},
		async revokeInvitation(id) {
			await administration.revokeInvitation(id).catch(reloadAndThrow);
			await replaceRecord("invitations", id, null);
		},
	};
}
