export const LIMITS = {
	lineLength: 300,
	paragraphLength: 5000,
	odometer: 9_999_999,
	fuelLevel: 8,
	partCount: 50,
	partQuantity: 999,
	mediaCount: 60,
	annotationBytes: 256 * 1024,
};
