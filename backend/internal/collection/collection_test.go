package collection_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/collection"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

var (
	weekStart = time.Date(2027, time.January, 4, 0, 0, 0, 0, time.FixedZone("CET", 3600))
	weekEnd   = weekStart.AddDate(0, 0, 7)
)

type fixture struct {
	*apitest.Company
	t          *testing.T
	technician *apitest.User
	admin      *apitest.User
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	tenant := server.ForTest(t).CreateCompany()
	return &fixture{
		Company: tenant, t: t, technician: tenant.CreateTechnician("Alex Morgan"), admin: tenant.CreateUser("Dana Reid", company.RoleAdmin),
	}
}

// newPayment returns a signed cash payment at weekStart, on a new mission of the user.
func newPayment(user *apitest.User, amountMinor int64) mission.PaymentInput {
	missionID := user.CreateMission(mission.TypeRepair)
	return mission.PaymentInput{
		ID: uuid.New(), MissionID: missionID, AmountMinor: amountMinor, Currency: "GBP", Method: mission.MethodCash, Reason: "Battery",
		MemberSignatureID: user.AddMedia(missionID, mission.MediaSignature, mission.CategoryPayment),
		State:             mission.PaymentValidated, CreatedAt: weekStart,
	}
}

func (f *fixture) postPayment(user *apitest.User, input mission.PaymentInput) {
	result := apitest.Decode[syncop.PushResult](user.Post("/payments", apitest.Object{"operationId": uuid.New(), "payment": input}))
	require.Equal(f.t, syncop.Applied, result.Results[0].Outcome)
}

func (f *fixture) recordPayment(user *apitest.User, amountMinor int64, edits ...func(*mission.PaymentInput)) mission.PaymentInput {
	input := newPayment(user, amountMinor)
	for _, edit := range edits {
		edit(&input)
	}
	f.postPayment(user, input)
	return input
}

func (f *fixture) voidPayment(input mission.PaymentInput) {
	input.State, input.VoidReason = mission.PaymentVoided, new("Wrong amount")
	f.postPayment(f.technician, input)
}

func (f *fixture) setState(input mission.PaymentInput, state mission.PaymentState) {
	f.UpdateMission(input.MissionID, func(change *mission.Change) { change.Mission.FindPayment(input.ID).State = state })
}

func buildQuery(from, to time.Time) string {
	return "?" + url.Values{"from": {from.Format(time.RFC3339)}, "to": {to.Format(time.RFC3339)}}.Encode()
}

func (f *fixture) listTotals() []collection.Total {
	return apitest.Decode[struct{ Totals []collection.Total }](f.admin.Get("/collections" + buildQuery(weekStart, weekEnd))).Totals
}

func listOwnPayments(user *apitest.User) []collection.Payment {
	return apitest.Decode[struct{ Payments []collection.Payment }](user.Get("/collections/own" + buildQuery(weekStart, weekEnd))).Payments
}

func newTotal(user *apitest.User, method mission.PaymentMethod, amountMinor int64, paymentCount int) collection.Total {
	return collection.Total{
		UserID: user.ID, UserName: user.DisplayName, Method: method, Currency: "GBP", CurrencyDigits: 2,
		AmountMinor: amountMinor, PaymentCount: paymentCount,
	}
}

func setMethod(method mission.PaymentMethod) func(*mission.PaymentInput) {
	return func(input *mission.PaymentInput) { input.Method = method }
}

func setTime(createdAt time.Time) func(*mission.PaymentInput) {
	return func(input *mission.PaymentInput) { input.CreatedAt = createdAt }
}

func TestCollections(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	runCase := func(name string, test func(t *testing.T, f *fixture)) {
		t.Run(name, func(t *testing.T) { test(t, newFixture(t, server)) })
	}

	runCase("sums by user, method and currency", func(t *testing.T, f *fixture) {
		colleague := f.CreateTechnician("Sam Okafor")
		f.recordPayment(colleague, 700)
		f.recordPayment(f.technician, 10)
		f.recordPayment(f.technician, 20)
		f.recordPayment(f.technician, 5000, setMethod(mission.MethodCheque))
		f.recordPayment(f.technician, 900, func(input *mission.PaymentInput) { input.Currency = "JPY" })

		yenTotal := newTotal(f.technician, mission.MethodCash, 900, 1)
		yenTotal.Currency, yenTotal.CurrencyDigits = "JPY", 0
		expected := []collection.Total{
			newTotal(f.technician, mission.MethodCash, 30, 2), yenTotal,
			newTotal(f.technician, mission.MethodCheque, 5000, 1), newTotal(colleague, mission.MethodCash, 700, 1),
		}
		assert.Equal(t, expected, f.listTotals())
	})

	runCase("counts a card only once it is captured", func(t *testing.T, f *fixture) {
		f.recordPayment(f.technician, 100, setMethod(mission.MethodCard))
		f.setState(f.recordPayment(f.technician, 200, setMethod(mission.MethodCard)), mission.PaymentFailed)
		f.setState(f.recordPayment(f.technician, 400, setMethod(mission.MethodCard)), mission.PaymentCaptured)

		assert.Equal(t, []collection.Total{newTotal(f.technician, mission.MethodCard, 400, 1)}, f.listTotals())
	})

	runCase("excludes a voided payment", func(t *testing.T, f *fixture) {
		f.voidPayment(f.recordPayment(f.technician, 100))

		assert.Empty(t, f.listTotals())
	})

	runCase("includes the start of the period and excludes its end", func(t *testing.T, f *fixture) {
		f.recordPayment(f.technician, 100, setTime(weekStart.Add(-time.Millisecond)))
		f.recordPayment(f.technician, 200, setTime(weekStart))
		f.recordPayment(f.technician, 400, setTime(weekEnd))

		assert.Equal(t, []collection.Total{newTotal(f.technician, mission.MethodCash, 200, 1)}, f.listTotals())
	})

	runCase("excludes another company", func(t *testing.T, f *fixture) {
		f.recordPayment(newFixture(t, server).technician, 100)

		assert.Empty(t, f.listTotals())
	})

	runCase("keeps a payment with its author after the mission changes hands", func(t *testing.T, f *fixture) {
		input, colleague := f.recordPayment(f.technician, 100), f.CreateTechnician("Sam Okafor")
		f.UpdateMission(input.MissionID, func(change *mission.Change) { change.Mission.SetAssignee(colleague.User) })

		assert.Equal(t, []collection.Total{newTotal(f.technician, mission.MethodCash, 100, 1)}, f.listTotals())
		assert.Len(t, listOwnPayments(f.technician), 1)
		assert.Empty(t, listOwnPayments(colleague))
	})

	runCase("lists an own payment with its current state and reference", func(t *testing.T, f *fixture) {
		input := f.recordPayment(f.technician, 100)
		f.voidPayment(input)

		actual := listOwnPayments(f.technician)

		require.Len(t, actual, 1)
		assert.Equal(t, mission.PaymentVoided, actual[0].State)
		assert.Equal(t, f.GetMission(input.MissionID).Reference, actual[0].Reference)
	})

	runCase("rejects a missing, reversed or overlong period", func(_ *testing.T, f *fixture) {
		for _, query := range []string{"", buildQuery(weekEnd, weekStart), buildQuery(weekStart, weekStart.AddDate(0, 0, 33))} {
			f.admin.Get("/collections" + query).RequireProblem(problem.ValidationFailed)
		}
	})

	runCase("needs the payments module", func(_ *testing.T, f *fixture) {
		modules := company.Modules{Dispatch: true}
		f.admin.SendJSON(http.MethodPatch, "/company", apitest.Object{"modules": modules}).RequireStatus(http.StatusOK)

		f.admin.Get("/collections" + buildQuery(weekStart, weekEnd)).RequireProblem(problem.ModuleDisabled)
		f.technician.Get("/collections/own" + buildQuery(weekStart, weekEnd)).RequireProblem(problem.ModuleDisabled)
	})
}
