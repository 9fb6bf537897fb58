import { startPhone } from "../jest/startPhone.js";

test.each([
	["refresh", false],
	["locate", true],
])("%s reads the position with canPrompt %s", async (methodName, canPrompt) => {
	const phone = await startPhone();
	const getCurrent = jest.spyOn(phone.app.adapters.location, "getCurrent");

	await phone.services.position[methodName]();

	expect(getCurrent.mock.calls).toEqual([[{ canPrompt }]]);
});
