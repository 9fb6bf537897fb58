/** `icon` is path data in a 24-point box, because Ionicons has no arrow mark or eraser. */
export const TOOLS = {
	arrow: {
		label: "Arrow",
		hint: "Drag towards the spot",
		icon: "M5 19L19 5M9 5H19V15",
	},
	circle: {
		label: "Circle",
		hint: "Tap the spot, or drag out from it",
		icon: "M3.5 12a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0Z",
	},
	pen: {
		label: "Pen",
		hint: "Draw with your finger",
		icon: "M3 15C6 9 10 4 12 6C14 8 7 16 10 18C13 20 16 10 18 12C19.5 13.5 17.5 17 21 17",
	},
	text: {
		label: "Text",
		hint: "Tap where the label goes",
		icon: "M5 8V5H19V8M12 5V19M9 19H15",
	},
	eraser: {
		label: "Eraser",
		hint: "Swipe over a mark to remove it",
		icon: "M8 20L3.6 15.6Q2.5 14.5 3.6 13.4L12.4 4.6Q13.5 3.5 14.6 4.6L20.4 10.4Q21.5 11.5 20.4 12.6L13 20M8 20H21M7.5 9.5L15.5 17.5",
	},
};
