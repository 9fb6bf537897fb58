/** The first route of each list is the initial screen. */
export const SIGNED_OUT_ROUTES = [];

/**
 * Each route is `{name, component, options?, isAllowed?(session)}`. When `isAllowed` turns false,
 * as when a module is switched off, the navigator drops the screen even if it is open.
 */
export const SIGNED_IN_ROUTES = [];
