import { randomBytes } from "node:crypto";

export function createResponse(requestHeader, body) {
	return {
		SaleToPOIResponse: { MessageHeader: { ...requestHeader, MessageType: "Response" }, ...body },
	};
}

/** A rejection has a request as its root, although it is sent as the response body. */
export function createRejection(requestBody, message) {
	const requestHeader = requestBody?.SaleToPOIRequest?.MessageHeader;
	return {
		SaleToPOIRequest: {
			MessageHeader: {
				ProtocolVersion: "3.0",
				MessageClass: "Event",
				MessageCategory: "Event",
				MessageType: "Notification",
				SaleID: requestHeader?.SaleID,
				POIID: requestHeader?.POIID,
			},
			EventNotification: {
				EventToNotify: "Reject",
				TimeStamp: new Date().toISOString(),
				EventDetails: new URLSearchParams({ message }).toString(),
				RejectedMessage: Buffer.from(JSON.stringify(requestBody ?? {})).toString("base64"),
			},
		},
	};
}

export function createFailure(errorCondition) {
	return { Result: "Failure", ErrorCondition: errorCondition };
}

/** Returns an approval, or a failure when `errorCondition` is set. */
export function createPaymentResponse({ SaleData, PaymentTransaction }, errorCondition) {
	const { Currency, RequestedAmount } = PaymentTransaction.AmountsReq;
	const POIData = {
		POITransactionID: {
			TransactionID: `${randomBytes(2).toString("hex")}.PSP${randomBytes(4).toString("hex").toUpperCase()}`,
			TimeStamp: new Date().toISOString(),
		},
	};
	return errorCondition
		? { Response: createFailure(errorCondition), SaleData, POIData }
		: {
				Response: { Result: "Success" },
				SaleData,
				POIData,
				PaymentResult: { AmountsResp: { Currency, AuthorizedAmount: RequestedAmount } },
			};
}
