package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"layby/api"
	"layby/internal/problem"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API's handler. X-Forwarded-For counts only from trustedProxies.
func NewRouter(server *Server, trustedProxies []string) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		server.recordRequest,
		gin.CustomRecoveryWithWriter(nil, recoverPanic),
		setResponseHeaders,
		newBodyBudget().attachReservation,
		server.checkRequest(indexRoutes()),
	)

	rejectRequest := func(c *gin.Context, _ error) {
		writeProblem(c, problem.New(problem.ValidationFailed, "the request's parameters or body cannot be decoded"))
	}
	handler := NewStrictHandlerWithOptions(server, []StrictMiddlewareFunc{releaseBodyBeforeResponse}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  rejectRequest,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	RegisterHandlersWithOptions(engine, handler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { rejectRequest(c, err) },
	})
	return engine, nil
}

type routeKey struct{ method, ginPath string }

func indexRoutes() map[routeKey]*routers.Route {
	contract := api.GetContract()
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[routeKey]*routers.Route{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[routeKey{method, toGinPath.Replace(path)}] = &routers.Route{
				Spec: contract, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return routes
}

// checkRequest enforces what the contract says of each operation. Authentication comes first, so
// that no body is read for an unknown caller.
func (s *Server) checkRequest(routes map[routeKey]*routers.Route) gin.HandlerFunc {
	return func(c *gin.Context) {
		route, ok := routes[routeKey{c.Request.Method, c.FullPath()}]
		if !ok {
			writeProblem(c, problem.New(problem.NotFound, "no operation has this method and path"))
			return
		}
		for _, check := range []func(*gin.Context, *routers.Route) error{s.authenticate, validateParameters, validateBody} {
			if err := check(c, route); err != nil {
				writeProblem(c, err)
				return
			}
		}
	}
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Referrer-Policy", "no-referrer")
}

func recoverPanic(c *gin.Context, recovered any) {
	writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// recordRequest logs and counts the route's pattern, because a path or query can hold an address or a position.
func (s *Server) recordRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	duration := time.Since(startedAt)
	s.Metrics.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
	}
	if failure := c.Errors.Last(); failure != nil {
		level, attributes = slog.LevelError, append(attributes, slog.String("error", failure.Error()))
	}
	s.Logger.LogAttrs(c, level, "request", attributes...)
}
