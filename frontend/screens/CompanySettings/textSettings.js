import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { UNKNOWN_CURRENCY_MESSAGE } from "../../domain/administration.js";

/** Keyed like `companySettingSchemas`. `refusal` words the server's refusal of a well-formed value. */
export const TEXT_SETTINGS = {
	name: {
		label: "Company name",
		purpose: "Heads your PDFs and e-mails.",
		inputProps: { icon: "business-outline", autoCapitalize: "words" },
	},
	address: {
		label: "Address",
		purpose: "Printed on your PDFs and e-mails.",
		inputProps: { icon: "location-outline", autoCapitalize: "words" },
	},
	phone: {
		label: "Phone",
		purpose: "Printed on your PDFs and e-mails.",
		inputProps: { icon: "call-outline", inputMode: "tel" },
	},
	email: {
		label: "Contact e-mail",
		purpose: "Members’ and garages’ replies go here.",
		inputProps: EMAIL_INPUT_PROPS,
	},
	platformEmail: {
		label: "Platform e-mail",
		purpose: "Receives every record, report and paper form.",
		inputProps: { ...EMAIL_INPUT_PROPS, icon: "paper-plane-outline" },
	},
	currency: {
		label: "Currency",
		purpose: "For new payments. Earlier ones keep theirs.",
		inputProps: { icon: "cash-outline", autoCapitalize: "characters", autoCorrect: false },
		suggestions: ["GBP", "EUR", "CHF", "USD"],
		refusal: UNKNOWN_CURRENCY_MESSAGE,
	},
};
