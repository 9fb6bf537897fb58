import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword,
} from "react-native-keychain";

const service = "layby.session";

export const tokenStorage = {
	/** Rejects while the keychain is locked, which does not mean that the user is signed out. */
	async read() {
		const credentials = await getGenericPassword({ service });
		return credentials ? credentials.password : null;
	},
	async write(value) {
		// Background location syncs while the screen is locked, so the token must be readable then.
		const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
		if (!(await setGenericPassword("session", value, { service, accessible }))) {
			throw new Error(`setGenericPassword stored nothing for service ${service}`);
		}
	},
	async clear() {
		await resetGenericPassword({ service });
	},
};
