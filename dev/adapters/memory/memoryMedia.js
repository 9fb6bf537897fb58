import { Buffer } from "node:buffer";
import { fitWithinEdge } from "../../../frontend/utils/imageSize.js";
import { createCodedError } from "../shared/errors.js";

const IMAGE_BYTES = {
	"image/jpeg": Buffer.from(
		"/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAGAAgDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAVAQEBAAAAAAAAAAAAAAAAAAACA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AACgP//Z",
		"base64",
	),
	"image/png": Buffer.from(
		"iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGAQAAAADWfuJWAAAADElEQVQI12P4zwCHACPoBfufd5zaAAAAAElFTkSuQmCC",
		"base64",
	),
};

const EMPTY_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>
%%EOF
`;

const CAMERA_SIZE = { width: 4000, height: 3000 };

/** The bytes are a valid but tiny image, so the size that the app sees is kept beside them. */
const sizesByBlob = new WeakMap();

async function isImage(blob) {
	const signature = Buffer.from(await blob.slice(0, 2).arrayBuffer());
	return Object.values(IMAGE_BYTES).some((bytes) => signature.equals(bytes.subarray(0, 2)));
}

export function createMemoryMedia(fileSystem, records) {
	function writeImage(type, size) {
		const blob = new Blob([IMAGE_BYTES[type]], { type });
		sizesByBlob.set(blob, size);
		return fileSystem.writeTemporary(blob);
	}

	return {
		takePicture: async (size = CAMERA_SIZE) => ({ uri: writeImage("image/jpeg", size) }),
		capturePng: async (_viewRef, size) => writeImage("image/png", size),
		async resize(uri, { maxEdge }) {
			const blob = fileSystem.readBlob(uri);
			if (!(await isImage(blob))) {
				throw createCodedError("unsupported_file_type", `The file at uri ${uri} is not an image`);
			}
			const size = fitWithinEdge(sizesByBlob.get(blob) ?? CAMERA_SIZE, maxEdge);
			return { uri: writeImage("image/jpeg", size), ...size };
		},
		async createPdf(html) {
			const uri = fileSystem.writeTemporary(new Blob([EMPTY_PDF], { type: "application/pdf" }));
			records.printedHtml.push(html);
			return { uri, pageCount: 1 };
		},
	};
}
