import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useMemo } from "react";
import { getEffectiveModules, isDispatcher } from "../domain/modules.js";
import { useObservable, useServices } from "./ServicesContext.js";

export const LOCAL_QUERY_KEY = "local";

const NO_PROFILE = { get: () => null, subscribe: () => () => {} };

const SessionContext = createContext(null);

// Requests report their own failure, and SQLite needs no network, so nothing is ever paused.
const QUERY_DEFAULTS = {
	queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
	mutations: { networkMode: "always" },
};

export function SessionProvider({ children }) {
	const state = useObservable(useServices().session);
	const profile = useObservable(state.userServices?.profile ?? NO_PROFILE);
	const value = useMemo(
		() => ({
			...state,
			...profile,
			modules: profile && getEffectiveModules(profile.company, profile.user),
			isDispatcher: profile !== null && isDispatcher(profile.company, profile.user),
		}),
		[state, profile],
	);

	// The key drops every view and cached query of one account before the next is shown.
	return (
		<SessionContext value={value}>
			<QueryProvider key={profile?.user.id} database={state.userServices?.database}>
				{children}
			</QueryProvider>
		</SessionContext>
	);
}

function QueryProvider({ database, children }) {
	const { appState } = useServices().adapters;
	const queryClient = useMemo(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }), []);
	useEffect(
		() => database?.subscribe(() => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] })),
		[database, queryClient],
	);
	// Background location keeps the app running, and polling queries should rest meanwhile.
	useEffect(() => appState.subscribe((isActive) => focusManager.setFocused(isActive)), [appState]);
	useEffect(() => () => queryClient.clear(), [queryClient]);
	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/**
 * Returns `{status, hasExpired, error}`, and once signed in `{user, company, modules, isDispatcher}`.
 * `status` is "loading", "failed", "signedOut" or "signedIn".
 */
export function useSession() {
	return useContext(SessionContext);
}

/** Returns the services of the signed-in user, as `createUserServices` lists them. */
export function useUserServices() {
	return useSession().userServices;
}
