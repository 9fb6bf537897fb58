import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { FormField } from "../../components/FormField.js";
import { EMAIL_INPUT_PROPS } from "../../components/TextField.js";
import { normalizePlate } from "../../domain/input.js";
import { SPACING } from "../../theme/tokens.js";
import { GarageSuggestions } from "./GarageSuggestions.js";
import { KnownPlate } from "./KnownPlate.js";
import { MissionField } from "./MissionField.js";
import { clearCoordinates, PickupSection } from "./PickupSection.js";

const SECTIONS = {
	member: MemberSection,
	vehicle: VehicleSection,
	pickup: PickupSection,
	garage: GarageSection,
	notes: NotesSection,
};

/** The cards that New mission and Edit details share. */
export function MissionSections({ missionForm, hasVin = false, hasPlateLookup = false }) {
	return missionForm.sectionNames.map((name) => {
		const Section = SECTIONS[name];
		return (
			<Section
				key={name}
				missionForm={missionForm}
				hasVin={hasVin}
				hasPlateLookup={hasPlateLookup}
			/>
		);
	});
}

function MemberSection({ missionForm }) {
	return (
		<Card title="Member">
			<MissionField
				missionForm={missionForm}
				name="member.name"
				label="Name"
				aria-label="Member’s name"
				icon="person-outline"
			/>
			<MissionField
				missionForm={missionForm}
				name="member.phone"
				label="Phone (optional)"
				aria-label="Member’s phone (optional)"
				icon="call-outline"
				inputMode="tel"
			/>
			<MissionField
				missionForm={missionForm}
				name="member.email"
				label="E-mail (optional)"
				aria-label="Member’s e-mail (optional)"
				placeholder="For the pickup record"
				{...EMAIL_INPUT_PROPS}
			/>
		</Card>
	);
}

function VehicleSection({ missionForm, hasVin, hasPlateLookup }) {
	const { getValues, setValue } = missionForm.form;
	return (
		<Card title="Vehicle">
			<MissionField
				missionForm={missionForm}
				name="vehicle.plate"
				label="Plate"
				autoCapitalize="characters"
				inputStyle={styles.plate}
				onBlur={() => setValue("vehicle.plate", normalizePlate(getValues("vehicle.plate")))}
			/>
			{hasPlateLookup && <KnownPlate form={missionForm.form} />}
			<View style={styles.row}>
				<MissionField
					missionForm={missionForm}
					name="vehicle.make"
					label="Make (optional)"
					style={styles.half}
				/>
				<MissionField
					missionForm={missionForm}
					name="vehicle.model"
					label="Model (optional)"
					style={styles.half}
				/>
			</View>
			{hasVin && (
				<MissionField
					missionForm={missionForm}
					name="vehicle.vin"
					label="VIN (optional)"
					autoCapitalize="characters"
					returnKeyType="done"
					submitBehavior="blurAndSubmit"
					onSubmitEditing={undefined}
				/>
			)}
		</Card>
	);
}

function GarageSection({ missionForm }) {
	return (
		<Card title="Destination garage">
			<MissionField
				missionForm={missionForm}
				name="destination.garageName"
				label="Name"
				aria-label="Garage’s name"
				icon="business-outline"
			/>
			<GarageSuggestions form={missionForm.form} />
			<MissionField
				missionForm={missionForm}
				name="destination.address"
				label="Address (optional)"
				aria-label="Garage’s address (optional)"
				icon="location-outline"
				onChangeText={() => clearCoordinates(missionForm.form, "destination")}
			/>
			<MissionField
				missionForm={missionForm}
				name="destination.email"
				label="E-mail (optional)"
				aria-label="Garage’s e-mail (optional)"
				placeholder="For the report"
				{...EMAIL_INPUT_PROPS}
			/>
		</Card>
	);
}

function NotesSection({ missionForm }) {
	return (
		<Card title="Notes" trailing="Optional">
			<FormField
				multiline
				isLabelHidden
				control={missionForm.form.control}
				name="notes"
				label="Notes"
				placeholder="The fault, access, passengers…"
				hint="Printed on the member’s documents."
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	plate: { fontSize: 18, fontWeight: "800", letterSpacing: 1 },
	row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
	half: { flex: 1 },
});
