import { useController } from "react-hook-form";
import { FieldMessage } from "../../components/FieldMessage.js";
import { FormField } from "../../components/FormField.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { Sheet } from "../../components/Sheet.js";
import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { useToast } from "../../context/ToastContext.js";
import { invitationSchema, ROLE_SUMMARIES } from "../../domain/administration.js";
import { describeError } from "../../domain/errors.js";
import { ROLE_LABELS } from "../../domain/labels.js";
import { useServerForm } from "../../hooks/useServerForm.js";
import { useUserChanges } from "../../hooks/useUsers.js";
import { SubmitFooter } from "../shared/SubmitFooter.js";

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

/** The form lives outside the sheet, so that dismissing it by accident loses nothing. */
export function InviteSheet({ isOpen, onClose }) {
	const { invite } = useUserChanges();
	const { showToast } = useToast();
	const form = useServerForm({
		schema: invitationSchema,
		defaultValues: { displayName: "", email: "", role: "technician" },
		describeRefusal: (error) =>
			error.code === "already_in_company" ? { name: "email", message: describeError(error) } : null,
		async onSubmit(values) {
			await invite(values);
			showToast(`Invitation sent to ${values.email}`);
			onClose();
			form.reset();
		},
	});
	const role = useController({ control: form.control, name: "role" }).field;

	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			icon="person-add-outline"
			title="Invite someone"
			subtitle="They get a code by e-mail."
		>
			<FormField
				control={form.control}
				name="displayName"
				label="Name"
				icon="person-outline"
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("email")}
			/>
			<FormField
				control={form.control}
				name="email"
				label="E-mail"
				{...EMAIL_INPUT_PROPS}
				autoComplete="off"
				returnKeyType="done"
			/>
			<SegmentedControl
				label="Role"
				options={ROLE_OPTIONS}
				value={role.value}
				onChange={role.onChange}
			/>
			<FieldMessage hint={ROLE_SUMMARIES[role.value]} />
			<SubmitFooter form={form} label="Send invitation" icon="send" />
		</Sheet>
	);
}
