import { CHECKLIST_ITEMS } from "../../frontend/domain/stepFields.js";

/** Answers every step field of each mission type. */
export const COMPLETE_TYPE_DATA = {
	repair: {
		diagnosis: "Flat battery",
		actionTaken: "Replaced the battery and tested the charging system",
		parts: [{ name: "Battery 70 Ah", quantity: 1 }],
		isFixed: true,
	},
	tow: {
		pickupOdometer: 48210,
		fuelLevel: 5,
		loadingChecklist: Object.fromEntries(CHECKLIST_ITEMS.map(({ name }) => [name, "done"])),
	},
	redelivery: {
		deliveryAddress: "22 Stainbeck Lane, Leeds",
		recipientName: "Joan Price",
		deliveryOdometer: 31544,
	},
};

export function getDefaultDetails(domain) {
	return {
		member: { name: "Amelia Hart", phone: "07700 900412", email: `amelia.hart@${domain}` },
		vehicle: { plate: "KX21 RPL", make: "VW", model: "Golf" },
		pickup: { address: "A61 Harrogate Road, near Harewood", lat: 53.8712, lng: -1.5268 },
		destination: {
			garageName: "Calder Motors",
			address: "Dewsbury Road, Leeds",
			lat: 53.7746,
			lng: -1.5489,
			email: `calder.motors@${domain}`,
		},
	};
}
