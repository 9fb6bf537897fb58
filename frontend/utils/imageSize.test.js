import { fitWithinEdge } from "./imageSize.js";

test.each([
	["a landscape image by its width", [4000, 3000], [1600, 1200]],
	["a portrait image by its height", [3000, 4000], [1200, 1600]],
	["a small image without enlarging it", [640, 480], [640, 480]],
	["a very thin image to at least one pixel", [10_000, 1], [1600, 1]],
])("fits %s", (_description, [width, height], expected) => {
	const actual = fitWithinEdge({ width, height }, 1600);
	expect([actual.width, actual.height]).toEqual(expected);
});
