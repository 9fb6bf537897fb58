import {
	createFailure,
	createPaymentResponse,
	createRejection,
	createResponse,
} from "./nexoMessages.js";

/** What a terminal does with a payment. `label` is the text of its button on the page. */
export const OUTCOMES = {
	approve: { label: "Approve" },
	decline: { label: "Decline", errorCondition: "Refusal" },
	cancel: { label: "Member cancels", errorCondition: "Cancel" },
	loseAnswer: { label: "Approve, lose the answer", isAnswerLost: true },
	loseRecord: { label: "Approve, lose answer and record", isAnswerLost: true, isRecordLost: true },
	dropConnection: { label: "Drop the connection, keep waiting", isAnswerLost: true, isOpen: true },
	hang: { label: "Wait for an answer on this page", isOpen: true },
};

const ABORTED = { errorCondition: "Aborted" };
const BUSY = { errorCondition: "Busy" };

/** One card terminal. `reply` is `{send(body), drop()}` on the HTTP request of a nexo message. */
export function createTerminal(terminalId) {
	const transactions = [];
	const serviceIds = new Set();
	let defaultOutcome = "hang";
	let rejectedServiceIdCount = 0;

	function findOpenTransaction() {
		return transactions.find((transaction) => !transaction.paymentResponse);
	}

	function findTransaction(reference) {
		return transactions.find(
			({ header, isRecordLost }) =>
				!isRecordLost &&
				header.ServiceID === reference?.ServiceID &&
				header.SaleID === reference.SaleID,
		);
	}

	function applyOutcome(transaction, { errorCondition, isAnswerLost, isRecordLost, isOpen }) {
		if (isAnswerLost) {
			transaction.reply?.drop();
			transaction.reply = null;
		}
		if (isOpen) {
			return;
		}
		transaction.isRecordLost = isRecordLost;
		transaction.paymentResponse = createPaymentResponse(transaction.request, errorCondition);
		transaction.reply?.send(
			createResponse(transaction.header, { PaymentResponse: transaction.paymentResponse }),
		);
	}

	function startPayment({ MessageHeader: header, PaymentRequest: request }, reply) {
		const outcome = findOpenTransaction() ? BUSY : OUTCOMES[defaultOutcome];
		const transaction = { header, request, reply, paymentResponse: null };
		transactions.push(transaction);
		applyOutcome(transaction, outcome);
	}

	function abortPayment({ AbortRequest }, reply) {
		const transaction = findTransaction(AbortRequest.MessageReference);
		if (transaction && !transaction.paymentResponse) {
			applyOutcome(transaction, ABORTED);
		}
		reply.send();
	}

	function reportStatus({ MessageHeader, TransactionStatusRequest }, reply) {
		const transaction = findTransaction(TransactionStatusRequest.MessageReference);
		const status = transaction?.paymentResponse
			? {
					Response: { Result: "Success" },
					RepeatedMessageResponse: {
						MessageHeader: { ...transaction.header, MessageType: "Response" },
						RepeatedResponseMessageBody: { PaymentResponse: transaction.paymentResponse },
					},
				}
			: { Response: createFailure(transaction ? "InProgress" : "NotFound") };
		reply.send(createResponse(MessageHeader, { TransactionStatusResponse: status }));
	}

	return {
		handleMessage(body, reply) {
			const message = body.SaleToPOIRequest;
			const { ServiceID, MessageCategory } = message.MessageHeader;
			if (!/^[A-Za-z0-9]{1,10}$/.test(ServiceID ?? "") || serviceIds.has(ServiceID)) {
				rejectedServiceIdCount += 1;
				reply.send(createRejection(body, "ServiceID is malformed or was already used"));
				return;
			}
			serviceIds.add(ServiceID);

			const amount = message.PaymentRequest?.PaymentTransaction?.AmountsReq?.RequestedAmount;
			if (MessageCategory === "Payment" && typeof amount === "number") {
				startPayment(message, reply);
			} else if (MessageCategory === "Abort" && message.AbortRequest) {
				abortPayment(message, reply);
			} else if (MessageCategory === "TransactionStatus" && message.TransactionStatusRequest) {
				reportStatus(message, reply);
			} else {
				reply.send(createRejection(body, "MessageCategory does not match the message body"));
			}
		},

		setDefaultOutcome(outcome) {
			defaultOutcome = outcome;
		},

		/** Returns false when no payment is waiting. */
		answerPayment(outcome) {
			const transaction = findOpenTransaction();
			if (transaction) {
				applyOutcome(transaction, OUTCOMES[outcome]);
			}
			return Boolean(transaction);
		},

		getState() {
			const payments = transactions.map(({ header, request, paymentResponse }) => ({
				serviceId: header.ServiceID,
				amount: request.PaymentTransaction.AmountsReq.RequestedAmount,
				currency: request.PaymentTransaction.AmountsReq.Currency,
				result: paymentResponse
					? (paymentResponse.Response.ErrorCondition ?? "Approved")
					: "Waiting",
				providerRef: paymentResponse?.POIData.POITransactionID.TransactionID ?? null,
			}));
			return {
				terminalId,
				defaultOutcome,
				isWaiting: Boolean(findOpenTransaction()),
				chargeCount: payments.filter((payment) => payment.result === "Approved").length,
				rejectedServiceIdCount,
				payments,
			};
		},
	};
}
