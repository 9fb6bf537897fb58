import { useEffect } from "react";
import { useObservable, useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { useToast } from "../context/ToastContext.js";

/** Opens the invitation screen for the link in an invitation e-mail. */
export function InvitationLinkListener({ navigationRef }) {
	const { accountAccess } = useServices();
	const link = useObservable(accountAccess.invitationLink);
	const isSignedIn = useSession().status === "signedIn";
	const { showToast } = useToast();

	useEffect(() => {
		if (!link) {
			return;
		}
		accountAccess.clearInvitationLink();
		if (isSignedIn) {
			showToast("You’re already signed in. To use this invitation, sign out first.", "info");
		} else {
			navigationRef.navigate("AcceptInvitation", link);
		}
	}, [link, isSignedIn, accountAccess, navigationRef, showToast]);

	return null;
}
