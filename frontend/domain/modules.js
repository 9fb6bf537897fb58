/** Returns each module's effective value: the user's override, or else the company's value. */
export function getEffectiveModules(company, user) {
	return { ...company.modules, ...user.moduleOverrides };
}

/** Whether the user sees and assigns every mission of the company. */
export function isDispatcher(company, user) {
	return user.role !== "technician" && getEffectiveModules(company, user).dispatch;
}
