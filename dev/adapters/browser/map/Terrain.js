import { createSeededRandom } from "../seededRandom.js";

const COLORS = {
	light: {
		land: "#EBE7DD",
		park: "#CFE3C6",
		water: "#B4D3EE",
		street: "#F9F7F2",
		road: "#FFFFFF",
		casing: "#DAD4C7",
	},
	dark: {
		land: "#131B2C",
		park: "#132B29",
		water: "#0F2848",
		street: "#1C263B",
		road: "#2C3954",
		casing: "#0F1624",
	},
};

const PARKS =
	"M84-96l128-18l18 92l-74 22l-56-24ZM-230 34l92-10l22 64l-40 48l-84-10ZM-60 190l104 12l-6 96l-112-8Z" +
	"M-190-300l120 18l-10 104l-96 8ZM110 230l120-20v140l-96 10ZM-52-62l40-6l6 34l-40 8Z";
const RIVER = "M-400 170C-260 110-180 190-80 128S60 40 150 84S300 150 400 96";
const ROADS =
	"M-400-44C-200-30-60 6 60 20S280 40 400 70M-120-460C-100-240-76-90-88 30S-130 300-100 460" +
	"M70-460C50-260 44-120 62 20S120 280 96 460M-400-190C-180-150 120-170 400-240" +
	"M-400 300C-200 330 100 300 400 350";

/** A jittered grid with gaps, which reads as a town's side streets. */
function createStreets() {
	const random = createSeededRandom(2027);
	const cellSize = 30;
	const junctions = Array.from({ length: 33 }, (_row, rowIndex) =>
		Array.from({ length: 29 }, (_column, columnIndex) => {
			const x = (columnIndex - 14) * cellSize + rowIndex * 3 - 48 + random(-5, 5);
			const y = (rowIndex - 16) * cellSize - columnIndex * 3 + 42 + random(-5, 5);
			return `${x.toFixed(0)} ${y.toFixed(0)}`;
		}),
	);
	return junctions
		.flatMap((row, rowIndex) =>
			row.flatMap((junction, columnIndex) =>
				[row[columnIndex + 1], junctions[rowIndex + 1]?.[columnIndex]]
					.filter((neighbor) => neighbor && random(0, 1) < 0.7)
					.map((neighbor) => `M${junction}L${neighbor}`),
			),
		)
		.join("");
}

const STREETS = createStreets();

/** An invented town, centred in the view. */
export function Terrain({ width, height, isDark }) {
	const colors = isDark ? COLORS.dark : COLORS.light;
	return (
		<>
			<rect width={width} height={height} fill={colors.land} />
			<g transform={`translate(${width / 2} ${height / 2})`}>
				<path d={STREETS} stroke={colors.street} strokeWidth={2.5} />
				<path d={PARKS} fill={colors.park} stroke={colors.park} strokeWidth={8} />
				<path d={RIVER} stroke={colors.water} strokeWidth={13} />
				<path d={ROADS} stroke={colors.casing} strokeWidth={8.5} />
				<path d={ROADS} stroke={colors.road} strokeWidth={6.5} />
			</g>
		</>
	);
}
