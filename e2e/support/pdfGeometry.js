import { readFile } from "node:fs/promises";
import { getResolvedPDFJS } from "unpdf";

/** Runs in `page`, because pdf.js decodes fonts with ArrayBuffer methods that Node 20 lacks. */
async function readOperatorLists(page, bytes) {
	const source = await readFile(new URL(import.meta.resolve("unpdf/pdfjs")), "utf8");
	return page.evaluate(
		async ([moduleSource, base64]) => {
			const blob = new Blob([moduleSource], { type: "text/javascript" });
			const { getDocument } = await import(URL.createObjectURL(blob));
			const pdf = await getDocument({ data: atob(base64) }).promise;
			const operatorLists = [];
			for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
				const pdfPage = await pdf.getPage(pageNumber);
				const { fnArray, argsArray } = await pdfPage.getOperatorList();
				const { transform } = pdfPage.getViewport({ scale: 1 });
				operatorLists.push({ pageNumber, transform, fnArray, argsArray });
			}
			return operatorLists;
		},
		[source, bytes.toString("base64")],
	);
}

function transformBox([left, top, right, bottom], [a, b, c, d, e, f]) {
	const xValues = [a * left + c * top + e, a * right + c * bottom + e];
	const yValues = [b * left + d * top + f, b * right + d * bottom + f];
	return {
		left: Math.min(...xValues),
		top: Math.min(...yValues),
		right: Math.max(...xValues),
		bottom: Math.max(...yValues),
	};
}

function listPageShapes({ pageNumber, transform, fnArray, argsArray }, { OPS, Util }) {
	const shapes = [];
	const savedStates = [];
	let state = { matrix: transform, strokeColor: null };

	for (const [index, operator] of fnArray.entries()) {
		const operands = argsArray[index];
		if (operator === OPS.save) {
			savedStates.push(state);
		} else if (operator === OPS.restore) {
			state = savedStates.pop();
		} else if (operator === OPS.transform) {
			state = { ...state, matrix: Util.transform(state.matrix, operands) };
		} else if (operator === OPS.setStrokeRGBColor) {
			state = { ...state, strokeColor: operands[0].toUpperCase() };
		} else if (operator === OPS.paintImageXObject) {
			const [, width, height] = operands;
			shapes.push({ pageNumber, width, height, box: transformBox([0, 0, 1, 1], state.matrix) });
		} else if (operator === OPS.constructPath && operands[0] === OPS.stroke) {
			const { strokeColor, matrix } = state;
			shapes.push({ pageNumber, strokeColor, box: transformBox(operands[2], matrix) });
		}
	}
	return shapes;
}

/**
 * Returns the images (`width` and `height` in pixels) and stroked paths (`strokeColor`) of a PDF,
 * each with its `pageNumber` and its `box` in points from the page's top left corner.
 */
export async function listPdfShapes(page, bytes) {
	const pdfjs = await getResolvedPDFJS();
	return (await readOperatorLists(page, bytes)).flatMap((list) => listPageShapes(list, pdfjs));
}

/** Returns the edges of `box` as fractions of the width and height of `frame`. */
export function getRelativeBox(box, frame) {
	const [width, height] = [frame.right - frame.left, frame.bottom - frame.top];
	return {
		left: (box.left - frame.left) / width,
		top: (box.top - frame.top) / height,
		right: (box.right - frame.left) / width,
		bottom: (box.bottom - frame.top) / height,
	};
}
