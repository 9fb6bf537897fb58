// A hatchback in centimetres. Each view has its origin at its centre and lists its layers from back
// to front as `[material, path]`. A layer marked MIRRORED is drawn again, reflected about x = 0.

const MIRRORED = true;

function createCircle(x, y, radius) {
	const arc = `a${radius} ${radius} 0 1 0`;
	return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function formatPathPoint(coordinates) {
	return coordinates.map((value) => value.toFixed(1)).join(" ");
}

function createWheel(x, y) {
	const spokes = [0, 1, 2, 3, 4].flatMap((index) =>
		[-0.2, 0.2].map((spread) => {
			const angle = (index * 2 * Math.PI) / 5 - Math.PI / 2;
			const inner = [x + 6 * Math.cos(angle + spread * 2), y + 6 * Math.sin(angle + spread * 2)];
			const outer = [x + 23 * Math.cos(angle + spread), y + 23 * Math.sin(angle + spread)];
			return `M${formatPathPoint(inner)}L${formatPathPoint(outer)}`;
		}),
	);
	return [
		["trim", createCircle(x, y, 33)],
		["body", createCircle(x, y, 23)],
		["detail", spokes.join("") + createCircle(x, y, 6)],
	];
}

const SIDE_VIEW = {
	width: 450,
	height: 156,
	layers: [
		[
			"body",
			"M-172 54L-204 53C-213 52-218 48-218 41L-219 24C-219 12-215 3-204-2C-178-13-138-20-102-23" +
				"C-78-41-52-60-26-67C10-75 100-75 152-67L178-62L172-55C184-43 195-31 204-21" +
				"C211-14 213-6 213 3L213 10C218 14 219 20 219 28C219 40 215 47 205 49L171 53" +
				"A39.5 39.5 0 1 0 95 54L-96 54A39.5 39.5 0 1 0-172 54Z",
		],
		["glass", "M-84-20C-65-37-42-54-21-60C-4-64 16-65 33-65L26-23Z"],
		["glass", "M42-65C66-65 88-63 106-60L112-29L36-24Z"],
		["glass", "M114-59C130-56 144-46 153-34L120-30Z"],
		["glass", "M172-55C183-44 193-33 201-24L182-26C174-36 166-46 157-54Z"],
		["detail", "M-87-16C-93 2-91 24-85 45L82 45C86 20 100 3 116-6C120-12 119-20 117-25"],
		["detail", "M31-19C28 2 28 24 30 45M-102-23L-90-19M-158-5C-136-11-112-15-92-17"],
		["detail", "M-219 22L-176 22M213 10L196 12L172 22M-78 31L76 28"],
		["detail", "M2-12h16a2.5 2.5 0 0 1 0 5h-16a2.5 2.5 0 0 1 0-5Z"],
		["detail", "M88-17h16a2.5 2.5 0 0 1 0 5h-16a2.5 2.5 0 0 1 0-5Z"],
		["glass", "M-212 5C-202-2-182-7-164-9C-168 1-178 8-192 10L-215 12Z"],
		["trim", "M206-18L172-17C174-9 182-4 192-3L213-2C212-9 210-14 206-18Z"],
		["trim", "M-216 33L-192 33L-188 43L-215 42Z"],
		["body", "M-72-19C-74-28-68-33-60-33C-55-33-53-29-54-24C-55-20-62-18-72-19Z"],
		...createWheel(-134, 42),
		...createWheel(133, 42),
	],
};

const END_VIEW_BODY = [
	["trim", "M58 52H87V69Q87 75 81 75H64Q58 75 58 69Z", MIRRORED],
	["body", "M78-22L86-24C85-31 89-35 96-34C103-34 106-31 105-26C104-21 96-20 82-17Z", MIRRORED],
	[
		"body",
		"M0-73C22-73 42-72 52-68C60-64 70-42 77-22C85-15 90-5 90 8L90 44Q90 55 79 56L-79 56" +
			"Q-90 55-90 44L-90 8C-90-5-85-15-77-22C-70-42-60-64-52-68C-42-72-22-73 0-73Z",
	],
];

const FRONT_VIEW = {
	width: 220,
	height: 156,
	layers: [
		...END_VIEW_BODY,
		["glass", "M-49-62C-22-66 22-66 49-62C56-52 63-38 67-25C30-29-30-29-67-25C-63-38-56-52-49-62Z"],
		["detail", "M70-20C66-12 58-4 46 1M90 21C78 23 64 23 52 22", MIRRORED],
		["glass", "M46 4C56 0 72-4 83-6C86 0 86 6 84 11C72 14 60 14 51 13Z", MIRRORED],
		["detail", createCircle(73, 4.5, 4.5), MIRRORED],
		["trim", "M-41 4C-16 2 16 2 41 4L45 14C16 18-16 18-45 14Z"],
		["body", createCircle(0, 9.5, 6)],
		["trim", "M-44 32H44L52 49H-52Z"],
		["trim", "M58 34L82 32L81 45L64 47Z", MIRRORED],
		["body", "M-24 25H24Q26 25 26 27V36Q26 38 24 38H-24Q-26 38-26 36V27Q-26 25-24 25Z"],
	],
};

const REAR_VIEW = {
	width: 220,
	height: 156,
	layers: [
		...END_VIEW_BODY,
		["glass", "M-48-58H48C55-50 60-40 63-29C30-25-30-25-63-29C-60-40-55-50-48-58Z"],
		["detail", "M-53-64C-20-66 20-66 53-64M0-28L30-34"],
		["detail", "M60-2L57 13Q56 19 49 19H0M90 22C80 25 60 26 0 26", MIRRORED],
		["trim", "M40-13L79-18C84-13 87-8 88-2L62-1C52-2 45-6 40-13Z", MIRRORED],
		["detail", createCircle(0, -14, 5)],
		["body", "M-24 0H24Q26 0 26 2V11Q26 13 24 13H-24Q-26 13-26 11V2Q-26 0-24 0Z"],
		["trim", "M-62 56L-54 44H54L62 56Z"],
		["detail", "M66 34H81V38H68Z", MIRRORED],
	],
};

const TOP_VIEW = {
	width: 220,
	height: 450,
	layers: [
		["body", "M86-72C94-71 103-66 105-60C105-56 98-56 86-59Z", MIRRORED],
		[
			"body",
			"M0-219C30-219 56-214 70-203C84-192 90-170 90-140L88-80L88 80L90 140C90 175 86 198 74 208" +
				"C62 217 30 219 0 219C-30 219-62 217-74 208C-86 198-90 175-90 140L-88 80L-88-80L-90-140" +
				"C-90-170-84-192-70-203C-56-214-30-219 0-219Z",
		],
		["glass", "M-70-88C-44-110 44-110 70-88L55-25C28-33-28-33-55-25Z"],
		["glass", "M-52 166C-24 171 24 171 52 166L61 192C34 204-34 204-61 192Z"],
		["glass", "M77-76L79 26L62 28C62 8 62-8 61-21Z", MIRRORED],
		["glass", "M79 35L78 106L61 104L62 36Z", MIRRORED],
		["glass", "M77 114C76 128 74 142 70 152C64 140 61 126 61 112Z", MIRRORED],
		["detail", "M55-25C57 30 56 110 52 166M0 160C20 160 38 159 52 157", MIRRORED],
		["detail", "M74-94C74-130 66-170 46-198C34-204 16-205 0-205", MIRRORED],
		["detail", "M40-110C38-140 34-166 28-188M80-84L88-86M80 31L88 31M79 110L89 110", MIRRORED],
		["glass", "M50-204C66-200 78-188 82-166C70-174 58-188 50-204Z", MIRRORED],
		["trim", "M85 174C83 192 78 201 68 206L52 210L52 205C68 199 78 190 85 174Z", MIRRORED],
	],
};

export const VEHICLE_VIEWS = {
	front: FRONT_VIEW,
	rear: REAR_VIEW,
	left: SIDE_VIEW,
	right: { ...SIDE_VIEW, isFlipped: true },
	top: TOP_VIEW,
};
