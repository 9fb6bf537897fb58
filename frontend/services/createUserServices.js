import { createAccountService } from "./accounts.js";
import { createAdministrationService } from "./administration.js";
import { createAvailabilityService } from "./availability.js";
import { createCollectionService } from "./collections.js";
import { createDispatchService } from "./dispatch.js";
import { createDocumentService } from "./documents.js";
import { createDraftService } from "./drafts.js";
import { createDutyService } from "./duty.js";
import { createGeoService } from "./geo.js";
import { createLinkedTowService } from "./linkedTows.js";
import { createLinkService } from "./links.js";
import { createMediaService } from "./media.js";
import { createMediaFiles } from "./mediaFiles.js";
import { createMissionService } from "./missions.js";
import { createPaymentService } from "./payments.js";
import { createPositionService } from "./position.js";
import { createQueueService } from "./queue.js";
import { createSearchService } from "./search.js";
import { createSocketService } from "./socket.js";
import { createStepService } from "./steps.js";
import { createStore } from "./store.js";
import { createSyncEngine } from "./sync/syncEngine.js";

/** In dependency order: each factory receives the services above it. */
const SERVICE_FACTORIES = {
	store: createStore,
	mediaFiles: createMediaFiles,
	sync: createSyncEngine,
	socket: createSocketService,
	position: createPositionService,
	drafts: createDraftService,
	queue: createQueueService,
	availability: createAvailabilityService,
	missions: createMissionService,
	linkedTows: createLinkedTowService,
	search: createSearchService,
	steps: createStepService,
	media: createMediaService,
	documents: createDocumentService,
	payments: createPaymentService,
	collections: createCollectionService,
	links: createLinkService,
	geo: createGeoService,
	dispatch: createDispatchService,
	duty: createDutyService,
	account: createAccountService,
	administration: createAdministrationService,
};

/**
 * Creates and starts the services of one signed-in user. A service with `start` and `stop` methods
 * runs for as long as the session.
 *
 * @param dependencies `{adapters, api, database, profile, filePaths, getToken, renewSession}`
 */
export async function createUserServices(dependencies) {
	const services = { ...dependencies };
	for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
		services[name] = await createService(services);
	}
	const createdServices = Object.keys(SERVICE_FACTORIES).map((name) => services[name]);
	createdServices.forEach((service) => service.start?.());
	return {
		...services,
		stop: () => Promise.all(createdServices.map((service) => service.stop?.())),
	};
}
