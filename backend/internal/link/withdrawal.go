package link

import (
	"slices"

	"layby/internal/mission"
)

// isWithdrawn covers a signing link with nothing left to sign, and a link that was issued while the
// technician was correcting its address.
func (g Grant) isWithdrawn(purpose Purpose) bool {
	if purpose == Signing {
		return !g.Mission.IsAwaitingSignatureFrom(g.Recipient)
	}
	return g.Recipient != "" && slices.ContainsFunc(g.Mission.Documents, func(document mission.Document) bool {
		return namesMember(&document) && !slices.Contains(document.Recipients, g.Recipient)
	})
}

// namesMember reports whether document is a pickup record whose latest send has the member's address.
// Recipients always holds the platform's address, and a send to it alone corrects nothing.
func namesMember(document *mission.Document) bool {
	return document.Kind == mission.DocumentPickup && len(document.Recipients) > 1
}

// QueueAddressCorrection deletes the e-mailed tracking links of each address that the document's
// latest send replaces, so that no later send makes them work again.
func QueueAddressCorrection(change *mission.Change, document *mission.Document) {
	if namesMember(document) {
		change.Queue(`
			DELETE FROM links
			WHERE company_id = $1 AND mission_id = $2 AND purpose = $3 AND recipient <> '' AND recipient <> ALL ($4)`,
			change.Mission.CompanyID, change.Mission.ID, Tracking, document.Recipients)
	}
}

// QueueRevocation deletes a mission's links of one purpose in the change's transaction.
func QueueRevocation(change *mission.Change, purpose Purpose) {
	change.Queue(`DELETE FROM links WHERE company_id = $1 AND mission_id = $2 AND purpose = $3`,
		change.Mission.CompanyID, change.Mission.ID, purpose)
}
