import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { describeError } from "../domain/errors.js";
import { useAction } from "./useAction.js";

/**
 * A react-hook-form form that only the server can accept. A refusal appears under the field that
 * `describeRefusal(error)` names as `{name, message}`; any other failure is `failureMessage`.
 */
export function useServerForm({ schema, defaultValues, onSubmit, describeRefusal }) {
	const form = useForm({ resolver: zodResolver(schema), defaultValues });
	const action = useAction(onSubmit, {
		onError(error) {
			const { name, message } = describeRefusal?.(error) ?? {
				name: "root",
				message: describeError(error),
			};
			form.setError(name, { message }, { shouldFocus: true });
		},
	});
	const handleSubmit = form.handleSubmit((values) => action.run(values));

	return {
		...form,
		submit: () => handleSubmit(),
		isSubmitting: action.isRunning,
		failureMessage: form.formState.errors.root?.message,
	};
}
