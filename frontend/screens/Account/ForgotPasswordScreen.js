import { useState } from "react";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { FormField } from "../../components/FormField.js";
import { Screen } from "../../components/Screen.js";
import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { useServices } from "../../context/ServicesContext.js";
import { useToast } from "../../context/ToastContext.js";
import { codeRedemptionSchema, resetRequestSchema } from "../../domain/accounts.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerForm } from "../../hooks/useServerForm.js";
import { SubmitFooter } from "../shared/SubmitFooter.js";
import { CodeField, describeCodeRefusal, NewPasswordField } from "./AccountFields.js";
import { FormIntroduction } from "./FormIntroduction.js";

const TITLE = "Reset password";

export function ForgotPasswordScreen({ route }) {
	const [email, setEmail] = useState(route.params?.email ?? "");
	const [hasCode, setHasCode] = useState(false);

	function showCodeStep(values) {
		setEmail(values.email);
		setHasCode(true);
	}

	return hasCode ? (
		<CodeStep email={email} onBack={() => setHasCode(false)} />
	) : (
		<EmailStep email={email} onNext={showCodeStep} />
	);
}

function EmailStep({ email, onNext }) {
	const { accountAccess } = useServices();
	const form = useServerForm({
		schema: resetRequestSchema,
		defaultValues: { email },
		async onSubmit(values) {
			await accountAccess.requestPasswordReset(values.email);
			onNext(values);
		},
	});

	return (
		<Screen
			title={TITLE}
			subtitle="Step 1 of 2"
			footer={<SubmitFooter form={form} label="Send code" icon="send" />}
		>
			<Card>
				<FormIntroduction
					icon="lock-open-outline"
					title="Forgotten your password?"
					message="Enter the e-mail you sign in with, and we’ll send you a code."
				/>
				<FormField
					control={form.control}
					name="email"
					label="E-mail"
					{...EMAIL_INPUT_PROPS}
					autoComplete="username"
					returnKeyType="send"
					onSubmitEditing={form.submit}
				/>
			</Card>
			<Button variant="text" label="I already have a code" onPress={form.handleSubmit(onNext)} />
		</Screen>
	);
}

function CodeStep({ email, onBack }) {
	const { accountAccess } = useServices();
	const { showToast } = useToast();
	const form = useServerForm({
		schema: codeRedemptionSchema,
		defaultValues: { email, code: "", password: "" },
		describeRefusal: describeCodeRefusal,
		async onSubmit(values) {
			await accountAccess.resetPassword(values);
			showToast("Password changed");
		},
	});
	const resend = useAction(async () => {
		await accountAccess.requestPasswordReset(email);
		showToast("Check your e-mail, and use the newest code.", "info");
	});

	return (
		<Screen
			title={TITLE}
			subtitle="Step 2 of 2"
			onBack={onBack}
			footer={<SubmitFooter form={form} label="Save and sign in" />}
		>
			<Card>
				<FormIntroduction
					icon="mail-unread-outline"
					tone="success"
					title="Check your e-mail"
					message={`If ${email} has an account, a code is on its way. It works for one hour.`}
				/>
				<CodeField form={form} />
				<NewPasswordField form={form} />
			</Card>
			<Button
				variant="text"
				label="Send a new code"
				isLoading={resend.isRunning}
				onPress={resend.run}
			/>
		</Screen>
	);
}
