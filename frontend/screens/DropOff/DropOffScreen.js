import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { DiscardSheet } from "../../components/DiscardSheet.js";
import { FormField } from "../../components/FormField.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { useLeaveGuard } from "../../components/useLeaveGuard.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { dropOffSchema, findDropOffPhoto } from "../../domain/dropOff.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { SuggestionStrip } from "../StepCapture/SuggestionStrip.js";
import { DropOffPhoto } from "./DropOffPhoto.js";

const TITLE = "Night drop-off";
const VEHICLE_SUGGESTIONS = ["Forecourt", "Customer parking", "Locked yard", "Street outside"];
const KEY_SUGGESTIONS = ["Key drop box", "Letterbox", "With security", "With the member"];

export function DropOffScreen({ route }) {
	return (
		<MissionLoader missionId={route.params.missionId} title={TITLE}>
			{({ mission }) => <DropOffForm mission={mission} />}
		</MissionLoader>
	);
}

function DropOffForm({ mission }) {
	const navigation = useNavigation();
	const { links } = useUserServices();
	const { showToast } = useToast();
	const isOnline = useIsOnline();
	const photo = findDropOffPhoto(mission);
	const form = useForm({
		resolver: zodResolver(dropOffSchema),
		defaultValues: { vehicleLocation: "", keyLocation: "", email: mission.destination.email },
	});
	const { isDirty, isSubmitted } = form.formState;
	const guard = useLeaveGuard(isDirty);

	const save = useAction(async (details) => {
		if (!photo) {
			showToast("Add a photo of where the vehicle is parked.", "warning");
			return;
		}
		await links.recordDropOff(mission.id, details);
		showToast(
			isOnline
				? "Drop-off saved. You’re free for the next mission."
				: "Drop-off saved. The garage gets its link when you have signal.",
		);
		guard.leave();
	});

	return (
		<Screen
			title={TITLE}
			subtitle={joinDetails(mission.vehicle.plate, mission.destination.garageName)}
			footer={
				<Button
					label="Save drop-off"
					icon="moon"
					isLoading={save.isRunning}
					onPress={form.handleSubmit((details) => save.run(details))}
				/>
			}
		>
			<Notice
				icon="mail"
				message="The garage signs from an e-mailed link. You finish once it has."
			/>
			<DropOffPhoto
				photo={photo}
				error={isSubmitted && !photo ? "Take a photo of where it’s parked." : undefined}
				onCapture={() =>
					navigation.navigate("Camera", { missionId: mission.id, category: "dropOff" })
				}
			/>
			<Card>
				<LocationField
					form={form}
					name="vehicleLocation"
					label="Where is the vehicle?"
					icon="car-outline"
					suggestions={VEHICLE_SUGGESTIONS}
				/>
				<LocationField
					form={form}
					name="keyLocation"
					label="Where are the keys?"
					icon="key-outline"
					suggestions={KEY_SUGGESTIONS}
				/>
			</Card>
			<Card>
				<FormField
					control={form.control}
					name="email"
					label="Garage’s e-mail"
					placeholder="name@example.com"
					hint="Check it: the link shows where the keys are."
					autoComplete="off"
					returnKeyType="done"
					{...EMAIL_INPUT_PROPS}
				/>
			</Card>
			<DiscardSheet guard={guard} noun="drop-off" />
		</Screen>
	);
}

function LocationField({ form: { control, setValue }, name, suggestions, ...fieldProps }) {
	const value = useWatch({ control, name });
	return (
		<>
			<FormField control={control} name={name} returnKeyType="done" {...fieldProps} />
			<SuggestionStrip
				suggestions={suggestions}
				isSelected={(suggestion) => value === suggestion}
				onPress={(suggestion) =>
					setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })
				}
			/>
		</>
	);
}
