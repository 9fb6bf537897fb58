import { useState } from "react";
import { Button } from "./Button.js";
import { Chip, ChipGroup } from "./Chip.js";
import { Sheet } from "./Sheet.js";
import { Text } from "./Text.js";
import { TextField } from "./TextField.js";

/**
 * Asks before an action. With `reasonLabel` it requires a reason, offers `reasonSuggestions` and
 * passes the trimmed text to `onConfirm`. The caller closes it once the action has succeeded.
 */
export function ConfirmSheet({ isOpen, title, subtitle, icon, tone, ...formProps }) {
	return (
		<Sheet
			isOpen={isOpen}
			onClose={formProps.onClose}
			title={title}
			subtitle={subtitle}
			icon={icon}
			tone={tone ?? (formProps.isDestructive ? "danger" : "info")}
		>
			<ConfirmForm {...formProps} />
		</Sheet>
	);
}

function ConfirmForm({
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	isDestructive = false,
	isLoading = false,
	reasonLabel,
	reasonSuggestions = [],
	missingReasonMessage = "Give a reason.",
	onConfirm,
	onClose,
	children,
}) {
	const [reason, setReason] = useState("");
	const [isSubmitted, setIsSubmitted] = useState(false);
	const isReasonMissing = Boolean(reasonLabel) && reason.trim() === "";

	function handleConfirm() {
		setIsSubmitted(true);
		if (!isReasonMissing) {
			onConfirm(reasonLabel ? reason.trim() : undefined);
		}
	}

	return (
		<>
			{message ? <Text>{message}</Text> : null}
			{children}
			{reasonSuggestions.length > 0 && (
				<ChipGroup>
					{reasonSuggestions.map((suggestion) => (
						<Chip
							key={suggestion}
							label={suggestion}
							isSelected={suggestion === reason}
							onPress={() => setReason(suggestion)}
						/>
					))}
				</ChipGroup>
			)}
			{reasonLabel && (
				<TextField
					label={reasonLabel}
					value={reason}
					onChangeText={setReason}
					returnKeyType="done"
					error={isSubmitted && isReasonMissing ? missingReasonMessage : undefined}
				/>
			)}
			<Button
				label={confirmLabel}
				variant={isDestructive ? "danger" : "primary"}
				isLoading={isLoading}
				onPress={handleConfirm}
			/>
			<Button label={cancelLabel} variant="secondary" onPress={onClose} />
		</>
	);
}
