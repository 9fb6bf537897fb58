import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { DiscardSheet } from "../../components/DiscardSheet.js";
import { Icon } from "../../components/Icon.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { Text } from "../../components/Text.js";
import { useLeaveGuard } from "../../components/useLeaveGuard.js";
import { describeError } from "../../domain/errors.js";
import {
	formatStepValue,
	getStepSections,
	isAnswered,
	STEP_FIELDS,
} from "../../domain/stepFields.js";
import { parseStepFormValue } from "../../domain/stepForm.js";
import { getStepSuggestions } from "../../domain/stepSuggestions.js";
import { useAction } from "../../hooks/useAction.js";
import { SPACING } from "../../theme/tokens.js";
import { TowOffer } from "../LinkedTow/TowOffer.js";
import { GarageCard } from "./GarageCard.js";
import { StepField } from "./StepField.js";
import { useStepForm } from "./useStepForm.js";

const SAVE_BADGES = {
	saving: { label: "Saving", icon: "ellipsis-horizontal", tone: "neutral" },
	saved: { label: "Saved", icon: "checkmark", tone: "success" },
	failed: { label: "Not saved", icon: "alert-circle", tone: "danger" },
};

export function StepForm({ mission, distanceUnit, title, subtitle }) {
	const { form, autosave, recordEdit, saveNow } = useStepForm(mission);
	const values = useWatch({ control: form.control });
	const fields = STEP_FIELDS[mission.type];
	const hasInvalidValue = fields.some(
		(field) => parseStepFormValue(field, values[field.name]).message,
	);
	const guard = useLeaveGuard(hasInvalidValue || autosave.status === "failed");
	const isErrorShown = Object.keys(form.formState.errors).length > 0;
	const badge = SAVE_BADGES[isErrorShown ? "failed" : autosave.status];

	const scrollRef = useRef(null);
	// The offer of a tow appears below the last field, where the footer would hide it.
	const revealOffer = () =>
		form.getFieldState("isFixed").isDirty && scrollRef.current?.scrollToEnd();

	const finishEditing = useAction(
		form.handleSubmit(async () => {
			const error = await saveNow();
			if (error) {
				throw error;
			}
			guard.leave();
		}),
	);

	return (
		<Screen
			scrollRef={scrollRef}
			title={title}
			subtitle={subtitle}
			trailing={badge && <Badge {...badge} />}
			footer={
				<>
					{autosave.error && (
						<Notice
							tone="danger"
							message={describeError(autosave.error)}
							action={{ label: "Try again", onPress: autosave.flush }}
						/>
					)}
					<Button label="Done" onPress={finishEditing.run} />
				</>
			}
		>
			{getStepSections(mission.type).map((section) => (
				<Card
					key={section.title}
					title={section.title}
					trailing={<SectionProgress fields={section.fields} values={values} />}
				>
					{section.fields.map((field) => (
						<StepField
							key={field.name}
							field={field}
							control={form.control}
							distanceUnit={distanceUnit}
							suggestions={getStepSuggestions(field, mission, values)}
							onEdit={recordEdit}
							onSubmit={() => form.setFocus(fields[fields.indexOf(field) + 1].name)}
						/>
					))}
				</Card>
			))}
			{mission.type === "tow" && <GarageCard mission={mission} isEditable />}
			{mission.type === "repair" && (
				<TowOffer
					repair={mission}
					isFixed={values.isFixed}
					onOpen={autosave.flush}
					onOfferLayout={revealOffer}
				/>
			)}
			<DiscardSheet guard={guard} noun={hasInvalidValue ? "reading" : "change"} />
		</Screen>
	);
}

function SectionProgress({ fields, values }) {
	const [firstField] = fields;
	if (!firstField.isRequired) {
		return <Text variant="secondary">Optional</Text>;
	}
	const isComplete = fields.every((field) =>
		isAnswered(field, parseStepFormValue(field, values[field.name]).value),
	);
	return (
		<View style={styles.progress}>
			{firstField.control === "checklist" && (
				<Text variant="secondary" tone={isComplete ? "success" : undefined}>
					{formatStepValue(firstField, values[firstField.name])}
				</Text>
			)}
			{isComplete && (
				<View accessible role="img" aria-label="Complete">
					<Icon name="checkmark-circle" tone="success" size={18} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	progress: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, minHeight: 20 },
});
