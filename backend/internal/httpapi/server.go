// Package httpapi implements the OpenAPI contract: router, middleware and one handler file per feature.
package httpapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"layby/internal/account"
	"layby/internal/auth"
	"layby/internal/collection"
	"layby/internal/company"
	"layby/internal/document"
	"layby/internal/dropoff"
	"layby/internal/geo"
	"layby/internal/link"
	"layby/internal/media"
	"layby/internal/metrics"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/payment"
	"layby/internal/realtime"
	"layby/internal/syncop"
	"layby/internal/transfer"
)

// Server holds what the handlers call.
type Server struct {
	Logger        *slog.Logger
	Metrics       *metrics.Registry
	Now           func() time.Time
	Pool          *pgxpool.Pool
	Redis         *redis.Client
	Authenticator *auth.Authenticator
	Companies     *company.Store
	Missions      *mission.Store
	Operations    *syncop.Processor
	Accounts      *account.Service
	Files         *missionfile.Catalog
	Media         *media.Uploader
	Documents     *document.Sender
	Cards         *payment.Cards
	Collections   *collection.Store
	Transfers     *transfer.Service
	Hub           *realtime.Hub
	Presence      *realtime.Presence
	Geocoder      *geo.Geocoder
	RoadRouter    *geo.Router
	Links         *link.Store
	DropOffSigner *dropoff.Signer
}
