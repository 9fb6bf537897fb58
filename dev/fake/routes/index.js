import { accountHandlers } from "./accounts.js";
import { administrationHandlers } from "./administration.js";
import { cardHandlers } from "./cards.js";
import { collectionHandlers } from "./collections.js";
import { dispatchHandlers } from "./dispatch.js";
import { documentHandlers } from "./documents.js";
import { fileHandlers } from "./files.js";
import { geoHandlers } from "./geo.js";
import { linkHandlers } from "./links.js";
import { paymentHandlers } from "./payments.js";
import { platformHandlers } from "./platform.js";
import { syncHandlers } from "./sync.js";
import { transferHandlers } from "./transfers.js";

/** The handlers by the `operationId` of the OpenAPI file. */
export const HANDLERS = {
	getHealth() {},
	getReadiness() {},
	...accountHandlers,
	...administrationHandlers,
	...cardHandlers,
	...collectionHandlers,
	...dispatchHandlers,
	...documentHandlers,
	...fileHandlers,
	...geoHandlers,
	...linkHandlers,
	...paymentHandlers,
	...platformHandlers,
	...syncHandlers,
	...transferHandlers,
};
