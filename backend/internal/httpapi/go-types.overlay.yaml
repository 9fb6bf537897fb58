# Binds schemas to hand-written types, so that handlers convert nothing and the contract stays free
# of Go details. The tests validate every response against the contract.
overlay: 1.0.0
info:
  title: Go types of the Layby API
  version: 1.0.0
actions:
  - target: $.components.schemas.ErrorCode
    update:
      x-go-type: problem.Code
      x-go-type-import: { path: layby/internal/problem }
  - target: $.components.schemas.FieldError
    update:
      x-go-type: problem.FieldError
      x-go-type-import: { path: layby/internal/problem }
  - target: $.components.schemas.Role
    update:
      x-go-type: company.Role
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.Availability
    update:
      x-go-type: company.Availability
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.Modules
    update:
      x-go-type: company.Modules
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.ModuleOverrides
    update:
      x-go-type: company.ModuleOverrides
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.Company
    update:
      x-go-type: company.Company
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.User
    update:
      x-go-type: company.User
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.Position
    update:
      x-go-type: company.Position
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.CompanyContact
    update:
      x-go-type: company.Contact
      x-go-type-import: { path: layby/internal/company }
  - target: $.components.schemas.Session
    update:
      x-go-type: auth.Session
      x-go-type-import: { path: layby/internal/auth }
  - target: $.components.schemas.Mission
    update:
      x-go-type: mission.Mission
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.Pickup
    update:
      x-go-type: mission.Pickup
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.Document
    update:
      x-go-type: mission.Document
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.DocumentKind
    update:
      x-go-type: mission.DocumentKind
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.Payment
    update:
      x-go-type: mission.Payment
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.PaymentInput
    update:
      x-go-type: mission.PaymentInput
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.MissionInput
    update:
      x-go-type: mission.Input
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.MissionPatch
    update:
      x-go-type: mission.Patch
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.MissionPage
    update:
      x-go-type: mission.Page
      x-go-type-import: { path: layby/internal/mission }
  - target: $.components.schemas.SyncOp
    update:
      x-go-type: syncop.Operation
      x-go-type-import: { path: layby/internal/syncop }
  - target: $.components.schemas.SyncResult
    update:
      x-go-type: syncop.Result
      x-go-type-import: { path: layby/internal/syncop }
  - target: $.components.schemas.Invitation
    update:
      x-go-type: account.Invitation
      x-go-type-import: { path: layby/internal/account }
  - target: $.components.schemas.UnknownCardAttempt
    update:
      x-go-type: payment.UnknownAttempt
      x-go-type-import: { path: layby/internal/payment }
  - target: $.components.schemas.CollectionTotal
    update:
      x-go-type: collection.Total
      x-go-type-import: { path: layby/internal/collection }
  - target: $.components.schemas.OwnPayment
    update:
      x-go-type: collection.Payment
      x-go-type-import: { path: layby/internal/collection }
