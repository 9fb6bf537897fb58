package cardterminal

import (
	"encoding/json"
	"time"
)

// The nexo messages, with only the members that the client uses. Go's field names are nexo's.

type requestEnvelope struct {
	SaleToPOIRequest request
}

type request struct {
	MessageHeader            messageHeader
	PaymentRequest           *paymentRequest `json:",omitempty"`
	TransactionStatusRequest *statusRequest  `json:",omitempty"`
	AbortRequest             *abortRequest   `json:",omitempty"`
}

type messageHeader struct {
	ProtocolVersion string
	MessageClass    string
	MessageCategory string
	MessageType     string
	ServiceID       string
	SaleID          string
	POIID           string
}

type transactionID struct {
	TransactionID string
	TimeStamp     time.Time
}

type paymentRequest struct {
	SaleData struct {
		SaleTransactionID transactionID
	}
	PaymentTransaction struct {
		AmountsReq struct {
			Currency        string
			RequestedAmount json.Number
		}
	}
}

type messageReference struct {
	MessageCategory string
	SaleID          string
	ServiceID       string
}

type statusRequest struct {
	MessageReference messageReference
}

type abortRequest struct {
	AbortReason      string
	MessageReference messageReference
}

// responseEnvelope has no SaleToPOIResponse when the body is a Reject notification.
type responseEnvelope struct {
	SaleToPOIResponse *response
}

type response struct {
	MessageHeader             messageHeader
	PaymentResponse           *paymentResponse
	TransactionStatusResponse *statusResponse
}

type responseStatus struct {
	Result         string
	ErrorCondition string
}

type paymentResponse struct {
	Response responseStatus
	POIData  struct {
		POITransactionID struct {
			TransactionID string
		}
	}
	PaymentResult struct {
		AmountsResp struct {
			Currency         string
			AuthorizedAmount json.Number
		}
	}
}

type statusResponse struct {
	Response                responseStatus
	RepeatedMessageResponse struct {
		MessageHeader               messageHeader
		RepeatedResponseMessageBody struct {
			PaymentResponse *paymentResponse
		}
	}
}
