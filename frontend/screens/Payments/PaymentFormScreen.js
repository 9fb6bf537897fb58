import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chip, ChipGroup } from "../../components/Chip.js";
import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { FormField } from "../../components/FormField.js";
import { IconButton } from "../../components/IconButton.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { PickerField } from "../../components/PickerField.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Screen } from "../../components/Screen.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { describeError } from "../../domain/errors.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { formatDecimal } from "../../domain/money.js";
import {
	createPaymentSchema,
	EMPTY_PAYMENT_FORM,
	isBlankPaymentForm,
	PAYMENT_REASONS,
} from "../../domain/paymentForm.js";
import { useAction } from "../../hooks/useAction.js";
import { useAutosave } from "../../hooks/useAutosave.js";
import { useCardRestriction, usePayments } from "../../hooks/usePayments.js";
import { TYPOGRAPHY } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { UnresolvedNotice } from "./UnresolvedNotice.js";

const TITLE = "New payment";
const MAX_AMOUNT_LENGTH = 20;

const METHOD_OPTIONS = Object.entries(PAYMENT_METHOD_LABELS).map(([value, option]) => ({
	value,
	...option,
}));

export function PaymentFormScreen({ route }) {
	return (
		<MissionLoader missionId={route.params.missionId} title={TITLE}>
			{({ mission }) => <DraftLoader mission={mission} />}
		</MissionLoader>
	);
}

function DraftLoader({ mission }) {
	const { draft, unresolvedPayment, isLoading } = usePayments(mission);
	return isLoading ? (
		<Screen title={TITLE} />
	) : (
		<PaymentForm mission={mission} draft={draft} unresolvedPayment={unresolvedPayment} />
	);
}

function PaymentForm({ mission, draft, unresolvedPayment }) {
	const navigation = useNavigation();
	const { company } = useSession();
	const service = useUserServices().payments;
	const cardRestriction = useCardRestriction();
	const { schedule, flush, stop, error: saveError } = useAutosave();
	const [isDiscarding, setIsDiscarding] = useState(false);
	const { control, handleSubmit, setValue, subscribe } = useForm({
		resolver: zodResolver(createPaymentSchema(company, cardRestriction)),
		defaultValues: draft ?? EMPTY_PAYMENT_FORM,
	});
	const values = useWatch({ control });

	useEffect(
		() =>
			subscribe({
				formState: { values: true },
				callback: (state) => schedule(() => service.saveDraft(mission.id, state.values)),
			}),
		[subscribe, schedule, service, mission.id],
	);

	const discard = useAction(async () => {
		stop();
		await service.removeDraft(mission.id);
		setIsDiscarding(false);
		navigation.goBack();
	});
	const review = handleSubmit(async (terms) => {
		// Validation deletes the draft, so no save may still be pending by then.
		const error = await flush();
		if (!error) {
			navigation.navigate("PaymentReview", { missionId: mission.id, terms });
		}
	});

	return (
		<Screen
			title={TITLE}
			subtitle={joinDetails(mission.vehicle.plate, mission.member.name)}
			trailing={
				!isBlankPaymentForm(values) && (
					<IconButton
						icon="trash-outline"
						label="Discard draft"
						onPress={() => setIsDiscarding(true)}
					/>
				)
			}
			footer={
				<Button
					label="Review with the member"
					isDisabled={unresolvedPayment !== null}
					onPress={review}
				/>
			}
		>
			{unresolvedPayment && <UnresolvedNotice payment={unresolvedPayment} />}
			{saveError && (
				<Notice tone="danger" title="Draft not saved" message={describeError(saveError)} />
			)}
			<Card>
				<FormField
					control={control}
					name="amount"
					label="Amount"
					suffix={company.currency}
					placeholder={formatDecimal(0, company.currencyDigits)}
					inputMode={company.currencyDigits > 0 ? "decimal" : "numeric"}
					maxLength={MAX_AMOUNT_LENGTH}
					autoComplete="off"
					inputStyle={styles.amount}
				/>
			</Card>
			<Controller
				control={control}
				name="method"
				render={({ field, fieldState }) => (
					<PickerField
						label="Payment method"
						icon="wallet"
						options={METHOD_OPTIONS.filter(
							({ value }) => value !== "card" || !cardRestriction || field.value === "card",
						)}
						value={field.value}
						onChange={field.onChange}
						error={fieldState.error?.message}
					/>
				)}
			/>
			{/* A system picker cannot disable one option, so this row stands in for it. */}
			{cardRestriction && (
				<RowGroup>
					<ListRow
						accessible
						aria-disabled
						isDisabled
						icon={PAYMENT_METHOD_LABELS.card.icon}
						title="Card unavailable"
						subtitle={cardRestriction}
					/>
				</RowGroup>
			)}
			<Card>
				<FormField
					control={control}
					name="reason"
					label="Reason"
					autoCapitalize="sentences"
					returnKeyType="done"
				/>
				<ChipGroup>
					{PAYMENT_REASONS.map((reason) => (
						<Chip
							key={reason}
							label={reason}
							isSelected={values.reason === reason}
							onPress={() => setValue("reason", reason, { shouldValidate: true })}
						/>
					))}
				</ChipGroup>
			</Card>
			<ConfirmSheet
				isOpen={isDiscarding}
				icon="trash-outline"
				title="Discard this draft?"
				subtitle="Nothing has been collected."
				confirmLabel="Discard"
				cancelLabel="Keep it"
				isDestructive
				onConfirm={discard.run}
				onClose={() => setIsDiscarding(false)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	amount: { ...TYPOGRAPHY.display, minHeight: 64 },
});
