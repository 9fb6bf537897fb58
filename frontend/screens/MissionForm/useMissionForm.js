import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { get, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { useServices } from "../../context/ServicesContext.js";
import { createMissionFormSchema, needsGarage } from "../../domain/missionForm.js";
import { usePickupLocator } from "./usePickupLocator.js";

const SECTION_FIELDS = {
	member: ["member.name", "member.phone", "member.email"],
	vehicle: ["vehicle.plate", "vehicle.make", "vehicle.model"],
	pickup: ["pickup.address"],
	garage: ["destination.garageName", "destination.address", "destination.email"],
	notes: ["notes"],
};

/** On the road the pickup comes first, where the user sees the position arrive. */
function getSectionNames({ source, type }) {
	const firstNames =
		source === "road" ? ["pickup", "member", "vehicle"] : ["member", "vehicle", "pickup"];
	return [...firstNames, ...(needsGarage(type) ? ["garage"] : []), "notes"];
}

/**
 * The react-hook-form instance of New mission and Edit details, with the order of its sections and
 * fields. `storedValues` are the values of the mission being edited.
 */
export function useMissionForm({ defaultValues, storedValues }) {
	const { haptics } = useServices().adapters;
	const scrollRef = useRef(null);
	const form = useForm({
		defaultValues,
		shouldFocusError: false,
		resolver: (values, context, options) =>
			zodResolver(createMissionFormSchema(values, storedValues), undefined, { raw: true })(
				values,
				context,
				options,
			),
	});
	const [source, type] = useWatch({ control: form.control, name: ["source", "type"] });
	const locator = usePickupLocator(form);
	const sectionNames = getSectionNames({ source, type });
	const fieldNames = sectionNames.flatMap((name) => SECTION_FIELDS[name]);

	// react-hook-form would focus in the order of registration, and cannot focus the type picker.
	function showFirstError(errors) {
		haptics.notifyError();
		const fieldName = fieldNames.find((name) => get(errors, name));
		if (errors.type || !fieldName) {
			Keyboard.dismiss();
			scrollRef.current?.scrollTo({ y: 0 });
		} else {
			form.setFocus(fieldName);
			scrollRef.current?.assureFocusedInputVisible?.();
		}
	}

	return {
		form,
		locator,
		scrollRef,
		sectionNames,
		/** Validates the form, then calls `onValid(values)` or shows the first error. */
		submit: (onValid) => form.handleSubmit(onValid, showFirstError)(),
		focusNextField: (name) => form.setFocus(fieldNames[fieldNames.indexOf(name) + 1]),
	};
}
