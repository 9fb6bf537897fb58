import { createVerticalGradient, fillEllipse, fillPath, strokePath } from "./paint.js";

function drawSky(context, random) {
	const sky = createVerticalGradient(context, 0, 330, ["#6F9FD0", "#A9C6E2", "#E4ECF0"]);
	fillPath(context, "M0 0H600V400H0Z", sky);
	for (let cloudIndex = 0; cloudIndex < 5; cloudIndex++) {
		const [x, y] = [random(0, 600), random(30, 190)];
		for (let puffIndex = 0; puffIndex < 16; puffIndex++) {
			const puff = [x + random(-60, 60), y + random(-9, 9), random(18, 52), random(5, 13)];
			fillEllipse(context, puff, "rgba(255, 255, 255, 0.11)");
		}
	}
}

function drawFoliage(context, random, [x, y, radiusX, radiusY], leafCount) {
	fillEllipse(context, [x, y, radiusX * 0.88, radiusY * 0.88], "#2C4527");
	for (let leafIndex = 0; leafIndex < leafCount; leafIndex++) {
		const [angle, distance] = [random(0, 2 * Math.PI), Math.sqrt(random(0, 1))];
		const [offsetX, offsetY] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
		const color = `hsl(${random(82, 112)} 32% ${27 - offsetY * 9 + random(-6, 6)}%)`;
		fillEllipse(context, [x + offsetX * radiusX, y + offsetY * radiusY, random(1.5, 4.5)], color);
	}
}

function drawCountryside(context, random) {
	fillPath(context, "M0 285C110 240 210 262 320 276S520 236 600 252V400H0Z", "#94AE9A");
	fillPath(context, "M0 300C140 312 250 272 380 286S540 306 600 296V400H0Z", "#86A566");
	for (const x of [random(10, 110), random(150, 230), random(440, 580)]) {
		const radius = random(38, 66);
		strokePath(context, `M${x} 340V270`, "#46392C", radius / 7);
		drawFoliage(context, random, [x, 300 - radius, radius, radius * 0.92], 520);
	}
	for (let x = 0; x <= 600; x += 50) {
		drawFoliage(context, random, [x, 346, 38, random(19, 28)], 130);
	}
	const verge = createVerticalGradient(context, 358, 400, ["#4F6E38", "#7C9750"]);
	fillPath(context, "M0 358H600V400H0Z", verge);
}

function drawRoad(context, random) {
	const asphalt = createVerticalGradient(context, 400, 800, ["#7A7C7F", "#5B5D61", "#46484C"]);
	fillPath(context, "M0 400H600V800H0Z", asphalt);
	fillPath(context, "M0 394H600V404H0Z", "#B4B1A9");
	strokePath(context, "M0 405H600", "#55565A", 2);
	for (let x = -40; x < 600; x += 190) {
		fillPath(context, `M${x} 706h120l${(x - 180) / 26} 15h-124Z`, "#DEDDD5");
	}
	for (let stoneIndex = 0; stoneIndex < 7000; stoneIndex++) {
		const y = random(406, 800);
		const size = random(0.4, 1.3) * (y / 520);
		context.fillStyle = `hsl(220 3% ${random(16, 66)}% / 0.5)`;
		context.fillRect(random(0, 600), y, size * 1.5, size);
	}
}

export function drawRoadside(context, random) {
	drawSky(context, random);
	drawCountryside(context, random);
	drawRoad(context, random);
}
