import { isExpectedError } from "./errors.js";

test.each([
	["storage_full", true],
	["ERR_CAMERA_IMAGE_CAPTURE", false],
	[undefined, false],
])("treats the code %p as expected: %p", (code, expected) => {
	expect(isExpectedError({ code })).toBe(expected);
});
