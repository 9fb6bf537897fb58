import { getNextCategory, listGalleryMedia } from "./gallery.js";

function createMission(categories) {
	return {
		media: categories.map((category, id) => ({
			id,
			category,
			kind: category === "mission" ? "signature" : "photo",
		})),
	};
}

test("lists each side's latest photo first, then the rest, without signatures", () => {
	const mission = createMission(["damage", "rear", "front", "mission", "front"]);
	expect(listGalleryMedia(mission).map(({ id }) => id)).toEqual([4, 1, 0, 2]);
});

test.each([
	{ taken: [], category: "front", expected: "left" },
	{ taken: ["left"], category: "front", expected: "rear" },
	{ taken: ["rear"], category: "right", expected: "front" },
	{ taken: ["front", "left", "rear"], category: "right", expected: "damage" },
	{ taken: [], category: "other", expected: "other" },
])("moves from $category to $expected when $taken are taken", ({ taken, category, expected }) => {
	expect(getNextCategory(createMission(taken), category)).toBe(expected);
});
