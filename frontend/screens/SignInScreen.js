import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { FormField } from "../components/FormField.js";
import { Logo } from "../components/Logo.js";
import { Notice } from "../components/Notice.js";
import { PasswordField } from "../components/PasswordField.js";
import { Screen } from "../components/Screen.js";
import { Text } from "../components/Text.js";
import { EMAIL_INPUT_PROPS } from "../components/TextField.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { describeError } from "../domain/errors.js";
import { requiredEmailSchema } from "../domain/input.js";
import { useAction } from "../hooks/useAction.js";
import { SPACING } from "../theme/tokens.js";

const signInSchema = z.object({
	email: requiredEmailSchema,
	password: z.string().min(1, "Enter your password."),
});

export function SignInScreen({ navigation }) {
	const insets = useSafeAreaInsets();
	const { hasExpired } = useSession();
	const [refusal, setRefusal] = useState(null);
	const signIn = useAction(useServices().session.signIn, { onError: setRefusal });
	const { control, handleSubmit, setFocus, getValues } = useForm({
		resolver: zodResolver(signInSchema),
		defaultValues: { email: "", password: "" },
	});
	const submit = handleSubmit((credentials) => {
		setRefusal(null);
		return signIn.run(credentials);
	});

	return (
		<Screen header={<View style={{ height: insets.top }} />} contentStyle={styles.content}>
			<View style={styles.brand}>
				<Logo />
				<Text variant="display" role="heading" style={styles.name}>
					Layby
				</Text>
				<Text tone="neutral" style={styles.tagline}>
					Every mission, from call-out to signature
				</Text>
			</View>
			<Card style={styles.form}>
				{hasExpired && !refusal && (
					<Notice
						tone="warning"
						icon="time"
						title="Your session has ended"
						message="Sign in again. Anything unsent is still on this phone."
					/>
				)}
				<FormField
					control={control}
					name="email"
					label="E-mail"
					{...EMAIL_INPUT_PROPS}
					autoComplete="username"
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => setFocus("password")}
				/>
				<FormField
					control={control}
					name="password"
					label="Password"
					component={PasswordField}
					returnKeyType="go"
					onSubmitEditing={() => submit()}
				/>
				{refusal && <Notice tone="danger" message={describeError(refusal)} />}
				<View>
					<Button label="Sign in" isLoading={signIn.isRunning} onPress={submit} />
					<Button
						variant="text"
						label="Forgotten your password?"
						style={styles.forgottenPassword}
						onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
					/>
				</View>
			</Card>
			<Button
				variant="text"
				icon="mail-open-outline"
				label="I have an invitation"
				onPress={() => navigation.navigate("AcceptInvitation")}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { justifyContent: "center", gap: SPACING.sm },
	brand: { alignItems: "center", marginBottom: SPACING.md },
	name: { marginTop: SPACING.md, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
	tagline: { textAlign: "center" },
	form: { gap: SPACING.lg, padding: 20, paddingBottom: SPACING.sm },
	forgottenPassword: { marginTop: SPACING.sm },
});
