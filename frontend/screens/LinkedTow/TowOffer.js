import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { canCreateTow, isReplaceableTow } from "../../domain/linkedTow.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { LinkedMissionCard } from "./LinkedMissionCard.js";
import { TowSheet } from "./TowSheet.js";

/**
 * Shows a repair's tow, or offers one while `isFixed` is false. `isFixed` is a prop because Step
 * capture knows the answer before it is stored; `onOpen` lets that screen store it.
 */
export function TowOffer({ repair, isFixed, onOpen, onOfferLayout }) {
	const navigation = useNavigation();
	const { user } = useSession();
	const { linkedTows } = useUserServices();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { data: tow, isPending } = useLocalQuery(["linkedTow", repair.id], () =>
		linkedTows.getTow(repair.id),
	);
	const isOffered =
		!isPending &&
		isFixed === false &&
		canCreateTow(repair, user.id) &&
		(!tow || isReplaceableTow(tow));

	function openSheet() {
		onOpen?.();
		setIsSheetOpen(true);
	}

	// An open repair still needs its photos and signatures, so the user stays on it.
	function handleCreated(missionId) {
		setIsSheetOpen(false);
		if (repair.status === "finished") {
			navigation.push("MissionDetail", { missionId });
		}
	}

	return (
		<>
			{tow && <LinkedMissionCard title="Followed by" type="tow" mission={tow} />}
			{isOffered && (
				<OfferCard status={repair.status} onPress={openSheet} onLayout={onOfferLayout} />
			)}
			<TowSheet
				repair={repair}
				isOpen={isSheetOpen}
				onCreated={handleCreated}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}

function OfferCard({ status, onPress, onLayout }) {
	// The card can appear under the finger that has just answered "No" or finished the repair.
	const isGuarded = useTapGuard(status);
	return (
		<Card onLayout={onLayout}>
			<ListRow
				icon="car"
				tone="warning"
				title="Not fixed. Does it need a tow?"
				subtitle="The details carry over."
				style={styles.row}
			/>
			<Button
				isCompact
				variant={status === "finished" ? "primary" : "secondary"}
				tone="info"
				icon="add"
				label="Tow this vehicle"
				disabled={isGuarded}
				onPress={onPress}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 0, paddingVertical: 0 },
});
