import { AppError } from "../../../frontend/domain/errors.js";
import { getEffectiveModules, isDispatcher } from "../../../frontend/domain/modules.js";
import { getPermissions } from "../../../frontend/domain/permissions.js";
import { createActivity } from "./activity.js";
import { createCompany } from "./company.js";
import { OTHER_ACTIONS, PHONE_COUNT, USER_ACTIONS } from "./history.js";
import { createLedger } from "./ledger.js";
import { createPhone, listShownMissions } from "./phone.js";
import { createPlatformMission } from "./platformActions.js";
import { createTerminals } from "./terminals.js";

/** Returns `pick(items)`, which selects with each of `choices` in turn. */
function createPicker(choices) {
	let index = 0;
	return (items) => items[choices[index++ % choices.length] % items.length];
}

/**
 * Creates a company with three signed-in phones and one assigned mission.
 *
 * @param {boolean} [options.hasOutages] Whether the server or its database may be down.
 */
export async function createWorld(stack, history, { counters, hasOutages = false }) {
	const company = await createCompany(stack);
	const activity = createActivity();
	const [firstTechnician] = company.technicians;
	const thirdUser = history.thirdPhone === "dispatcher" ? company.dispatcher : firstTechnician;
	const apiUrl = stack.server.url;
	const phones = [...company.technicians, thirdUser].map((user) =>
		createPhone({ apiUrl, company, user, hasSocket: history.hasSockets, activity, counters }),
	);
	const [ledger, terminals] = [createLedger(), createTerminals(stack, company, counters)];
	const world = { stack, company, phones, terminals, activity, counters, hasOutages, ledger };
	const context = { ...world, pick: createPicker(history.choices) };
	await tolerateOutage(world, async () => {
		await createPlatformMission(context, firstTechnician);
		await Promise.all(phones.map((phone) => phone.signIn()));
	});
	await activity.waitUntilIdle();
	return world;
}

export function closeWorld({ phones }) {
	phones.forEach((phone) => phone.device.shutDown());
}

export async function runStep(world, step) {
	const context = { ...world, pick: createPicker(step.choices) };
	if (USER_ACTIONS[step.action]) {
		await runUserAction(context, step);
	} else {
		const phone = world.phones[step.phoneIndex];
		phone.network.planFaults(step.faults);
		await tolerateOutage(world, async () => OTHER_ACTIONS[step.action].run({ ...context, phone }));
		world.counters.add(`actions: ${step.action}`);
	}
	if (!step.isOverlapped) {
		await world.activity.waitUntilIdle();
	}
}

/** A 409 means that a phone changed the mission after the platform read it. */
async function tolerateOutage({ hasOutages, counters }, task) {
	try {
		await task();
	} catch (error) {
		const isOutage = hasOutages && !(error.status < 500);
		if (!isOutage && error.status !== 409 && error.status !== 401) {
			throw error;
		}
		counters.add(`refused actions: platform ${isOutage ? "outage" : error.code}`);
	}
}

async function listOfferedMissions(services, action) {
	const { user, company } = services.profile.get();
	const modules = getEffectiveModules(company, user);
	const session = { user, modules, isDispatcher: isDispatcher(company, user) };
	const missions = await listShownMissions(services);
	return missions.filter((mission) =>
		action.isOffered(mission, getPermissions(mission, session), user),
	);
}

/** Runs the action on the first phone that offers it, starting at the step's `phoneIndex`. */
async function runUserAction(context, step) {
	const action = USER_ACTIONS[step.action];
	for (let offset = 0; offset < PHONE_COUNT; offset += 1) {
		const phone = context.phones[(step.phoneIndex + offset) % PHONE_COUNT];
		const { services, network } = phone;
		if (!services) {
			continue;
		}
		const runAttempt = () =>
			phone.runUntilKilled(() => attemptAction({ ...context, phone, services }, step));
		const isOffered = await (action.needsResponses
			? network.runWithoutHolding(runAttempt)
			: runAttempt());
		if (isOffered !== false) {
			return;
		}
	}
}

async function attemptAction(context, step) {
	const { phone, services, counters, pick } = context;
	const action = USER_ACTIONS[step.action];
	try {
		const mission = action.isOffered && pick(await listOfferedMissions(services, action));
		if (action.isOffered && !mission) {
			return false;
		}
		if (mission) {
			context.ledger.recordActor(mission.id, phone);
		}
		phone.network.planFaults(step.faults);
		await action.run({ ...context, mission });
		counters.add(`actions: ${step.action}`);
	} catch (error) {
		// A 401 closes the database under a running action, as it unmounts the screen.
		const hasSessionEnded = phone.services !== services;
		if (!(error instanceof AppError) && !hasSessionEnded) {
			throw error;
		}
		counters.add(`refused actions: ${hasSessionEnded ? "session ended" : error.code}`);
	}
	return true;
}
