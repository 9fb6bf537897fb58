import { Card } from "../../components/Card.js";
import { FormField } from "../../components/FormField.js";
import { PasswordField } from "../../components/PasswordField.js";
import { Screen } from "../../components/Screen.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { passwordChangeSchema } from "../../domain/accounts.js";
import { useServerForm } from "../../hooks/useServerForm.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { OfflineSettingsNotice } from "../shared/SettingsState.js";
import { SubmitFooter } from "../shared/SubmitFooter.js";
import { NewPasswordField } from "./AccountFields.js";
import { FormIntroduction } from "./FormIntroduction.js";

export function ChangePasswordScreen({ navigation }) {
	const { user } = useSession();
	const { account } = useUserServices();
	const { showToast } = useToast();
	const isOnline = useIsOnline();
	const form = useServerForm({
		schema: passwordChangeSchema,
		defaultValues: { currentPassword: "", password: "" },
		describeRefusal,
		async onSubmit(passwords) {
			await account.changePassword(passwords);
			showToast("Password changed");
			if (navigation.isFocused()) {
				navigation.goBack();
			}
		},
	});

	return (
		<Screen
			title="Change password"
			subtitle={user.email}
			footer={<SubmitFooter form={form} label="Save password" />}
		>
			{!isOnline && <OfflineSettingsNotice />}
			<Card>
				<FormIntroduction
					icon="shield-checkmark-outline"
					title="Choose a new password"
					message="You stay signed in here. Any other phone is signed out."
				/>
				<FormField
					control={form.control}
					name="currentPassword"
					label="Current password"
					component={PasswordField}
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("password")}
				/>
				<NewPasswordField form={form} />
			</Card>
		</Screen>
	);
}

function describeRefusal(error) {
	return error.fieldErrors?.[0]?.field === "currentPassword"
		? { name: "currentPassword", message: "That isn’t your current password." }
		: null;
}
