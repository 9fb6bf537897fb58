/** Validates a payment of 45.00 in cash, unless `terms` says otherwise, and returns its ID. */
export async function takePayment(phone, missionId, terms) {
	const size = { width: 600, height: 300 };
	const uri = await phone.app.adapters.viewCapture.capturePng(null, size);
	return phone.services.payments.validate(
		missionId,
		{ amountMinor: 4500, currency: "GBP", method: "cash", reason: "Call-out fee", ...terms },
		{ uri, ...size, signerName: "Amelia Hart" },
	);
}
