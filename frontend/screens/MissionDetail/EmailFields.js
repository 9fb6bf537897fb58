import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormField } from "../../components/FormField.js";
import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { getPartyEmails } from "../../domain/documents.js";
import { optionalEmailSchema } from "../../domain/input.js";

const LABELS = { member: "Member’s e-mail", garage: "Garage’s e-mail" };

/** A form of the `parties`' e-mail addresses, filled in from the mission. */
export function useEmailForm(mission, parties, emailSchema = optionalEmailSchema) {
	return useForm({
		defaultValues: getPartyEmails(mission),
		resolver: zodResolver(
			z.object(Object.fromEntries(parties.map((party) => [party, emailSchema]))),
		),
	});
}

export function EmailFields({ form, parties, ...fieldProps }) {
	return parties.map((party) => (
		<FormField
			key={party}
			control={form.control}
			name={party}
			label={LABELS[party]}
			placeholder="name@example.com"
			autoComplete="off"
			returnKeyType="done"
			{...EMAIL_INPUT_PROPS}
			{...fieldProps}
		/>
	));
}
