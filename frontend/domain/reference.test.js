import { createReference } from "./reference.js";

test("maps random bytes to Crockford base 32", () => {
	expect(createReference("00111f20-0000-4000-8000-0000ff0a121b")).toBe("LB-0HZ0-ZAJV");
});
