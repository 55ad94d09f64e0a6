package api

import (
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	openapimiddleware "github.com/oapi-codegen/echo-v5-middleware"

	"treadle/server/internal/api/contract"
)

const (
	maxJSONBodyBytes = 1 << 20
	corsMaxAgeSec    = 3600
)

// NewHandler returns the HTTP handler of every route.
func NewHandler(server *Server) (http.Handler, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	router := echo.New()
	router.Logger = server.Logger
	router.HTTPErrorHandler = server.writeError
	router.IPExtractor = newIPExtractor(server.Config.TrustedProxies)
	router.Use(newRequestLogger(server.Logger), middleware.Recover(), server.storeBaseURL)
	if len(server.Config.AllowedOrigins) > 0 {
		cors, err := middleware.CORSConfig{
			AllowOrigins:  server.Config.AllowedOrigins,
			AllowHeaders:  []string{echo.HeaderAuthorization, echo.HeaderContentType},
			ExposeHeaders: []string{renewedTokenHeader, echo.HeaderRetryAfter},
			MaxAge:        corsMaxAgeSec,
		}.ToMiddleware()
		if err != nil {
			return nil, fmt.Errorf("configure CORS from ALLOWED_ORIGINS: %w", err)
		}
		router.Use(cors)
	}
	contract.RegisterHandlersWithOptions(router, contract.NewStrictHandler(server, nil), contract.RegisterHandlersOptions{
		OperationMiddlewares: server.buildOperationMiddlewares(spec),
	})
	router.GET("/events", server.streamEvents, server.limitRate(operationRateLimits["streamEvents"]))
	return router, nil
}

// buildOperationMiddlewares authenticates and rate-limits a request before its body is read.
// An operation requires a token unless openapi.yaml clears its `security`.
func (s *Server) buildOperationMiddlewares(spec *openapi3.T) map[string][]echo.MiddlewareFunc {
	validateRequest := openapimiddleware.OapiRequestValidatorWithOptions(spec, &openapimiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
	})
	chains := map[string][]echo.MiddlewareFunc{}
	for _, path := range spec.Paths.Map() {
		for _, operation := range path.Operations() {
			var chain []echo.MiddlewareFunc
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
				chain = append(chain, s.authenticate)
			}
			if rule, isLimited := operationRateLimits[operation.OperationID]; isLimited {
				chain = append(chain, s.limitRate(rule))
			}
			if operation.OperationID == "uploadMedia" {
				chain = append(chain, checkUploadHeaders)
			} else {
				chain = append(chain, middleware.BodyLimit(maxJSONBodyBytes), validateRequest)
			}
			chains[operation.OperationID] = chain
		}
	}
	return chains
}

// newIPExtractor reads X-Forwarded-For only from trustedProxies.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// newRequestLogger logs the route pattern rather than the URL, which can identify a user's data.
func newRequestLogger(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogLatency:   true,
		LogValuesFunc: func(c *echo.Context, values middleware.RequestLoggerValues) error {
			logger.InfoContext(c.Request().Context(), "request",
				"method", values.Method, "route", values.RoutePath, "status", values.Status, "latency", values.Latency)
			return nil
		},
	})
}
