import { useState } from "react";
import { Screen } from "../../components/Screen.js";
import { ScreenHeader } from "../../components/ScreenHeader.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { getPeriod } from "../../domain/collections.js";
import { useNow } from "../../hooks/useNow.js";

const PERIOD_OPTIONS = [
	{ value: "today", label: "Today" },
	{ value: "week", label: "This week" },
];

function describePeriod(name, { from }) {
	const options = { weekday: "long", day: "numeric", month: "long" };
	const firstDay = new Intl.DateTimeFormat(undefined, options).format(new Date(from));
	return name === "today" ? firstDay : `Since ${firstDay}`;
}

/** A screen with a choice of period. `content` is a component that takes `{period, periodLabel}`. */
export function PeriodScreen({ title, content: Content }) {
	const [name, setName] = useState("today");
	const period = getPeriod(name, useNow());
	return (
		<Screen
			header={
				<ScreenHeader title={title} subtitle={describePeriod(name, period)}>
					<SegmentedControl
						isTabList
						label="Period"
						options={PERIOD_OPTIONS}
						value={name}
						onChange={setName}
					/>
				</ScreenHeader>
			}
		>
			<Content period={period} periodLabel={name === "today" ? "today" : "this week"} />
		</Screen>
	);
}
