import { zodResolver } from "@hookform/resolvers/zod";
import { useImperativeHandle, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { z } from "zod";
import { useServices } from "../../context/ServicesContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { applyStroke, createBrush, isWithinSizeLimit } from "../../domain/drawing/drawing.js";
import { hasRealStrokes, SIGNATURE_SIZE } from "../../domain/drawing/signature.js";
import { createRequiredLineSchema } from "../../domain/input.js";
import { PAPER_COLORS } from "../../theme/drawing.js";
import { RADIUS, SPACING } from "../../theme/tokens.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { FieldMessage } from "../FieldMessage.js";
import { FormField } from "../FormField.js";
import { Icon } from "../Icon.js";
import { Text } from "../Text.js";
import { DrawingCanvas } from "./DrawingCanvas.js";
import { Paper } from "./Paper.js";

const BRUSH = createBrush("pen", PAPER_COLORS.signatureInk, SIGNATURE_SIZE);
const NAME_SCHEMA = z.object({ signerName: createRequiredLineSchema("Enter the signer’s name.") });

function describeInkError(shapes) {
	if (shapes.length === 0) {
		return "Sign in the box first.";
	}
	if (!hasRealStrokes(shapes)) {
		return "That’s too small for a signature. Sign in full.";
	}
	return isWithinSizeLimit(shapes) ? null : "That’s too much to save. Clear it and sign again.";
}

/**
 * What is being signed, the signer's name and the pad. `ref.exportSignature()` resolves to
 * `{uri, width, height, annotations, signerName}`, where `uri` is a temporary PNG, or shows what is
 * missing and resolves to null.
 */
export function SignaturePad({ ref, statement, defaultName = "", onDirtyChange }) {
	const { adapters } = useServices();
	const { colors, tones } = useTheme();
	const captureRef = useRef(null);
	const [shapes, setShapes] = useState([]);
	const [inkError, setInkError] = useState(null);
	const { control, trigger, getValues } = useForm({
		resolver: zodResolver(NAME_SCHEMA),
		mode: "onChange",
		defaultValues: { signerName: defaultName },
	});

	useImperativeHandle(ref, () => ({
		async exportSignature() {
			const error = describeInkError(shapes);
			setInkError(error);
			if (!(await trigger("signerName", { shouldFocus: true })) || error) {
				return null;
			}
			const { signerName } = NAME_SCHEMA.parse(getValues());
			const uri = await adapters.viewCapture.capturePng(captureRef, SIGNATURE_SIZE);
			return { uri, ...SIGNATURE_SIZE, annotations: shapes, signerName };
		},
	}));

	function addStroke(stroke) {
		Keyboard.dismiss();
		setShapes((currentShapes) => applyStroke(currentShapes, stroke));
		setInkError(null);
		onDirtyChange?.(true);
	}

	function clearPad() {
		setShapes([]);
		setInkError(null);
		onDirtyChange?.(false);
	}

	return (
		<>
			{statement ? (
				<Card style={styles.statement}>
					<Text>{statement}</Text>
				</Card>
			) : null}
			<FormField
				control={control}
				name="signerName"
				label="Full name"
				icon="person-outline"
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="done"
			/>
			<View style={styles.pad}>
				<View style={styles.padHeader}>
					<View style={styles.padLabel}>
						{inkError ? (
							<FieldMessage error={inkError} />
						) : (
							<Text variant="label" tone="neutral">
								Signature
							</Text>
						)}
					</View>
					<Button
						label="Clear"
						icon="refresh"
						variant="text"
						isDisabled={shapes.length === 0}
						onPress={clearPad}
					/>
				</View>
				<DrawingCanvas
					imageSize={SIGNATURE_SIZE}
					shapes={shapes}
					brush={BRUSH}
					onStroke={addStroke}
					background={<Paper />}
					overlay={<SignatureLine />}
					captureRef={captureRef}
					accessibilityLabel="Signature pad"
					style={styles.canvas}
					frameStyle={[
						styles.frame,
						{ outlineColor: inkError ? tones.danger.color : colors.inputBorder },
					]}
				/>
			</View>
		</>
	);
}

function SignatureLine() {
	return (
		<View style={styles.guide}>
			<Icon name="close" color={PAPER_COLORS.hint} />
			<View style={styles.rule} />
			<Text
				variant="secondary"
				color={PAPER_COLORS.hint}
				maxFontSizeMultiplier={1}
				selectable={false}
				style={styles.hint}
			>
				Sign above the line with your finger
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	statement: { paddingVertical: SPACING.md },
	pad: { marginTop: -SPACING.sm },
	padHeader: { flexDirection: "row", alignItems: "center" },
	padLabel: { flex: 1 },
	canvas: { width: "100%", aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height },
	// An outline takes no space, so the pad's touches and shapes share one origin.
	frame: { borderRadius: RADIUS.input, outlineStyle: "solid", outlineWidth: 1 },
	guide: { position: "absolute", left: SPACING.xl, right: SPACING.xl, bottom: SPACING.lg, gap: 6 },
	rule: { height: 1.5, backgroundColor: PAPER_COLORS.rule },
	hint: { textAlign: "center" },
});
