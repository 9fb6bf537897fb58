package httpapi

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/problem"
)

const callerKey = "httpapi.caller"

// caller is the authenticated party of a request.
type caller struct {
	companyID uuid.UUID
	// account is nil for a dispatch platform.
	account        *company.Account
	tokenExpiresAt time.Time
}

// authenticate accepts the credentials that the operation's security requirements name.
func (s *Server) authenticate(c *gin.Context, route *routers.Route) error {
	requirements := getSecurityRequirements(route)
	if len(requirements) == 0 {
		return nil
	}
	scheme, credential, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return problem.New(problem.Unauthenticated, "the Authorization header must hold a bearer credential")
	}
	credential = strings.TrimSpace(credential)

	isPlatformKey := strings.HasPrefix(credential, company.PlatformKeyPrefix)
	if hasScheme(requirements, "platformKey") && (isPlatformKey || !hasScheme(requirements, "sessionToken")) {
		owner, err := s.Authenticator.AuthenticatePlatformKey(c, credential)
		if err != nil {
			return err
		}
		c.Set(callerKey, caller{companyID: owner.ID})
		return nil
	}
	account, expiresAt, err := s.Authenticator.AuthenticateToken(c, credential)
	if err != nil {
		return err
	}
	c.Set(callerKey, caller{companyID: account.Company.ID, account: account, tokenExpiresAt: expiresAt})
	return nil
}

func getSecurityRequirements(route *routers.Route) openapi3.SecurityRequirements {
	if route.Operation.Security != nil {
		return *route.Operation.Security
	}
	return route.Spec.Security
}

func hasScheme(requirements openapi3.SecurityRequirements, name string) bool {
	return slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		_, ok := requirement[name]
		return ok
	})
}

// getGinContext returns the context that the generated code passed to a handler. Gin reuses it after
// the response, so anything that may outlive the handler takes its Request.Context() instead.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getCaller panics in an operation without a security requirement.
func getCaller(ctx context.Context) caller {
	return getGinContext(ctx).MustGet(callerKey).(caller)
}

// getAccount returns the signed-in user, or nil for a dispatch platform.
func getAccount(ctx context.Context) *company.Account {
	return getCaller(ctx).account
}
