package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
)

func TestReplayHidesLaterRecipientsFromFormerAssignee(t *testing.T) {
	const laterEmail = "corrected@example.com"
	f := newFixture(t)
	values := createSend(f.pickup, apitest.MemberEmail)
	f.post(values, pdf).RequireStatus(http.StatusOK)
	f.reassign().Upload("/documents", createSend(f.pickup, laterEmail), pdf).RequireStatus(http.StatusOK)

	actual := f.post(values, pdf).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(actual.Body), laterEmail)
}
