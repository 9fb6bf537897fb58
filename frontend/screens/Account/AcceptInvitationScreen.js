import { useEffect } from "react";
import { Card } from "../../components/Card.js";
import { FormField } from "../../components/FormField.js";
import { Screen } from "../../components/Screen.js";
import { Text } from "../../components/Text.js";
import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { useServices } from "../../context/ServicesContext.js";
import { useToast } from "../../context/ToastContext.js";
import { codeRedemptionSchema } from "../../domain/accounts.js";
import { useServerForm } from "../../hooks/useServerForm.js";
import { SubmitFooter } from "../shared/SubmitFooter.js";
import { CodeField, describeCodeRefusal, NewPasswordField } from "./AccountFields.js";
import { FormIntroduction } from "./FormIntroduction.js";

/** The route's params are the `{email, code}` of an invitation link, when one opened the screen. */
export function AcceptInvitationScreen({ route }) {
	const link = route.params;
	const { accountAccess } = useServices();
	const { showToast } = useToast();
	const form = useServerForm({
		schema: codeRedemptionSchema,
		defaultValues: { email: "", code: "", password: "", ...link },
		describeRefusal: describeCodeRefusal,
		async onSubmit(values) {
			await accountAccess.acceptInvitation(values);
			showToast("Welcome to Layby");
		},
	});
	const { reset } = form;

	// A link that arrives while the screen is open leaves the typed password in place.
	useEffect(() => {
		if (link) {
			reset((values) => ({ ...values, ...link }));
		}
	}, [link, reset]);

	return (
		<Screen
			title="Accept invitation"
			footer={<SubmitFooter form={form} label="Join and sign in" />}
		>
			<Card>
				<FormIntroduction
					icon="people-outline"
					title="Join your team"
					message={
						link
							? "Your invitation is filled in. Choose a password to finish."
							: "Enter the code that you were sent, and choose a password."
					}
				/>
				<FormField
					control={form.control}
					name="email"
					label="E-mail that was invited"
					{...EMAIL_INPUT_PROPS}
					autoComplete="username"
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("code")}
				/>
				<CodeField form={form} />
				<NewPasswordField form={form} label="Choose a password" />
			</Card>
			<Text variant="secondary">No code, or has it expired? Your administrator can resend it.</Text>
		</Screen>
	);
}
