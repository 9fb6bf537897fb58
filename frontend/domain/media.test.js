import { findSignature, hasRoomForMedia } from "./media.js";

const OTHER_PHOTO = { kind: "photo", category: "other" };

function createTow(photoCount) {
	return { type: "tow", media: Array(photoCount).fill(OTHER_PHOTO) };
}

test("accepts an optional photo while the seven required items still fit", () => {
	expect(hasRoomForMedia(createTow(52), OTHER_PHOTO)).toBe(true);
});

test("refuses an optional photo that would take a reserved slot", () => {
	expect(hasRoomForMedia(createTow(53), OTHER_PHOTO)).toBe(false);
});

test("accepts a required photo in a reserved slot", () => {
	expect(hasRoomForMedia(createTow(53), { kind: "photo", category: "front" })).toBe(true);
});

test("keeps the current signature when a late one arrives", () => {
	const signature = { kind: "signature", category: "mission", signer: "member" };
	const media = [
		{ ...signature, id: "current" },
		{ ...signature, id: "late", isLate: true },
	];
	expect(findSignature({ media }, "member").id).toBe("current");
});
