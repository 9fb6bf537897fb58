import { createVerticalGradient, fillPath, fillText, strokePath } from "./paint.js";

const PRINT_COLOR = "#2B2D31";
const INK_COLOR = "#1D3C94";

const FIELDS = [
	["Member", "Amelia Hart"],
	["Registration", "KX21 RPL"],
	["Make and model", "VW Golf"],
	["Location", "A61 Harrogate Road, near Harewood"],
	["Fault found", "No start, alternator not charging"],
	["Work done", "Recovered to Calder Motors"],
];

const SIGNATURE = "c10-34 22-30 14-6s10 6 18-8s2 18 12 8s8-10 12 0s14-8 22-4s18 2 34-8";

export function drawPaperForm(context) {
	const dashboard = createVerticalGradient(context, 0, 800, ["#3C4046", "#1D1F23"]);
	fillPath(context, "M0 0H600V800H0Z", dashboard);
	context.translate(86, 84);
	context.rotate(0.025);
	fillPath(context, "M-14-18H456V646H-14Z", "#8A6740");
	const paper = createVerticalGradient(context, 0, 630, ["#FBFAF6", "#E9E6DD"]);
	fillPath(context, "M0 0H442V630H0Z", paper);
	fillPath(context, "M161-26h120l8 40h-136Z", "#AEB4BB");

	fillText(context, "INTERVENTION FORM", [30, 66], "bold 22px", PRINT_COLOR);
	fillText(context, "No. 048213", [336, 66], "bold 14px", "#B3261E");
	strokePath(context, "M30 80H412", PRINT_COLOR, 2);
	FIELDS.forEach(([label, value], index) => {
		const top = 112 + index * 66;
		fillText(context, label.toUpperCase(), [30, top], "bold 10px", PRINT_COLOR);
		fillText(context, value, [38, top + 28], "italic 19px", INK_COLOR);
		strokePath(context, `M30 ${top + 36}H412`, "#9A9A96", 0.8);
	});
	["TECHNICIAN", "MEMBER"].forEach((label, index) => {
		const left = 30 + index * 198;
		fillText(context, label, [left, 516], "bold 10px", PRINT_COLOR);
		strokePath(context, `M${left} 524h184v76h-184Z`, "#9A9A96", 0.8);
		strokePath(context, `M${left + 30} 578${SIGNATURE}`, INK_COLOR, 1.6);
	});
}
