import { createContext, useContext, useSyncExternalStore } from "react";

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
	return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns `{adapters, api, session, preferences}`. */
export function useServices() {
	return useContext(ServicesContext);
}

/** Returns the current value of an observable and renders again when it changes. */
export function useObservable(observable) {
	return useSyncExternalStore(observable.subscribe, observable.get);
}
