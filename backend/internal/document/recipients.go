package document

import (
	"slices"
	"strings"

	"layby/internal/problem"
	"layby/internal/text"
)

const maxOtherRecipients = 2

// resolveRecipients returns platformEmail followed by the distinct addresses in typedAddresses.
func resolveRecipients(platformEmail string, typedAddresses []string) ([]string, error) {
	recipients := []string{platformEmail}
	for _, typedAddress := range typedAddresses {
		if strings.TrimSpace(typedAddress) == "" {
			continue
		}
		address, isValid := text.NormalizeEmail(typedAddress)
		if !isValid {
			return nil, problem.NewInvalidField("recipients", "%q is not an e-mail address", address)
		}
		if !slices.Contains(recipients, address) {
			recipients = append(recipients, address)
		}
	}
	if len(recipients) > 1+maxOtherRecipients {
		return nil, problem.NewInvalidField("recipients", "must have at most %d addresses besides the platform's", maxOtherRecipients)
	}
	return recipients, nil
}
