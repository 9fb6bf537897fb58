import { act, renderHook } from "@testing-library/react-native";
import { useSelectedTab } from "./useSelectedTab.js";

function createCounts(todo, inProgress, done = 0) {
	return { todo, inProgress, done };
}

function renderTab(counts) {
	const { result, rerender } = renderHook(useSelectedTab, { initialProps: counts });
	return {
		getTab: () => result.current[0],
		selectTab: (tab) => act(() => result.current[1](tab)),
		setCounts: rerender,
	};
}

test.each([
	["todo", createCounts(1, 2)],
	["inProgress", createCounts(0, 2)],
	["todo", createCounts(0, 0, 3)],
])("starts on %s with %j", (expected, counts) => {
	expect(renderTab(counts).getTab()).toBe(expected);
});

test("stays on a tab with cards when a mission arrives", () => {
	const { getTab, setCounts } = renderTab(createCounts(0, 1));

	setCounts(createCounts(1, 1));

	expect(getTab()).toBe("inProgress");
});

test("leaves an empty tab when a mission arrives", () => {
	const { getTab, selectTab, setCounts } = renderTab(createCounts(0, 0));
	selectTab("done");

	setCounts(createCounts(1, 0));

	expect(getTab()).toBe("todo");
});

test("keeps an empty tab that the user selected while the counts are unchanged", () => {
	const { getTab, selectTab, setCounts } = renderTab(createCounts(0, 1));
	selectTab("todo");

	setCounts(createCounts(0, 1));

	expect(getTab()).toBe("todo");
});
