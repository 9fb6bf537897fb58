import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useSession, useUserServices } from "../context/SessionContext.js";
import {
	applyCardRequests,
	describeCardRestriction,
	formatCollectedTotal,
	getPaymentWarnings,
	isUnresolved,
} from "../domain/payments.js";
import { joinDetails } from "../utils/text.js";
import { SECOND_MS } from "../utils/time.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { useIsOnline } from "./useSyncStatus.js";

const CARD_POLL_INTERVAL_MS = 3 * SECOND_MS;

function getWarningRoute(missionId, { paymentId }) {
	return paymentId
		? { name: "PaymentDetail", params: { missionId, paymentId } }
		: { name: "PaymentForm", params: { missionId } };
}

/**
 * Returns the mission's `payments`, its `draft` and `unresolvedPayment` (or null), a one-line
 * `summary`, and the `warnings` for Finish, each `{key, title, subtitle, route}`.
 */
export function usePayments(mission) {
	const service = useUserServices().payments;
	const { modules } = useSession();
	const query = useLocalQuery(["payments", mission.id], async () => ({
		draft: await service.getDraft(mission.id),
		requestedIds: await service.listCardRequests(),
	}));
	const { draft = null, requestedIds = [] } = query.data ?? {};
	const payments = applyCardRequests(mission.payments, requestedIds);
	const warnings = modules.payments ? getPaymentWarnings(payments, draft) : [];
	const total = formatCollectedTotal(payments);

	return {
		payments,
		draft,
		unresolvedPayment: payments.find(isUnresolved) ?? null,
		summary:
			joinDetails(
				total && `${total} collected`,
				warnings.length > 0 && `${warnings.length} to complete`,
			) || "None taken",
		warnings: warnings.map((warning) => ({
			...warning,
			route: getWarningRoute(mission.id, warning),
		})),
		isLoading: query.isPending,
	};
}

/** Returns why the user cannot charge a card now, or null when they can. */
export function useCardRestriction() {
	return describeCardRestriction(useSession().user, useIsOnline());
}

/** Pulls often while the terminal is busy, in case the socket is down. */
export function useCardResultPolling(isEnabled) {
	const { clock } = useServices().adapters;
	const { sync } = useUserServices();
	useEffect(() => {
		if (!isEnabled) {
			return undefined;
		}
		let timerId = clock.setTimeout(pollResult, CARD_POLL_INTERVAL_MS);
		function pollResult() {
			sync.requestCycle();
			timerId = clock.setTimeout(pollResult, CARD_POLL_INTERVAL_MS);
		}
		return () => clock.clearTimeout(timerId);
	}, [clock, sync, isEnabled]);
}

/** Returns the query of the card attempts that wait for an administrator. */
export function useUnknownCardAttempts() {
	const { api } = useUserServices();
	return useQuery({
		queryKey: ["unknownCardAttempts"],
		queryFn: async () => (await api.listUnknownCardAttempts()).attempts,
	});
}
