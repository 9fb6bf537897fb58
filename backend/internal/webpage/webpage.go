// Package webpage renders the pages that links open: the member's live page, the garage's signing
// page and the page of a link that does not work.
package webpage

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"
	"strings"
)

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed assets/page.css
	pageStyles string
	//go:embed assets/tracking.css
	trackingStyles string
	//go:embed assets/signing.css
	signingStyles string
	//go:embed assets/times.js
	timesScript string
	//go:embed assets/tracking.js
	trackingScript string
	//go:embed assets/signing.js
	signingScript string

	styleSheet = pageStyles + trackingStyles + signingStyles

	trackingPage = parsePage("tracking.html", timesScript, trackingScript)
	signingPage  = parsePage("signing.html", timesScript, signingScript)
	failurePage  = parsePage("failure.html")
)

// ContentSecurityPolicy allows the embedded style sheet and scripts, and requests to this server alone.
var ContentSecurityPolicy = strings.Join([]string{
	"default-src 'none'",
	"style-src " + formatHashSources(styleSheet),
	"script-src " + formatHashSources(timesScript, trackingScript, signingScript),
	"img-src 'self' data:",
	"connect-src 'self'",
	"base-uri 'none'",
	"form-action 'none'",
	"frame-ancestors 'none'",
}, "; ")

func formatHashSources(contents ...string) string {
	sources := make([]string, len(contents))
	for index, content := range contents {
		hash := sha256.Sum256([]byte(content))
		sources[index] = "'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "'"
	}
	return strings.Join(sources, " ")
}

func parsePage(fileName string, scripts ...string) *template.Template {
	trustedScripts := make([]template.JS, len(scripts))
	for index, script := range scripts {
		trustedScripts[index] = template.JS(script)
	}
	return template.Must(template.New("layout.html").Funcs(template.FuncMap{
		"getStyleSheet": func() template.CSS { return template.CSS(styleSheet) },
		"listScripts":   func() []template.JS { return trustedScripts },
	}).ParseFS(templateFiles, "templates/layout.html", "templates/icons.html", "templates/"+fileName))
}

func renderPage(page *template.Template, view any) (*bytes.Buffer, error) {
	var content bytes.Buffer
	if err := page.Execute(&content, view); err != nil {
		return nil, fmt.Errorf("render page: %w", err)
	}
	return &content, nil
}

// headline is the icon and text at the top of a page. Icon names a symbol of icons.html.
type headline struct{ Icon, Tone, Title, Message string }

// RenderFailure returns the page for an HTTP error status. It depends on nothing but status.
func RenderFailure(status int) (*bytes.Buffer, error) {
	switch {
	case status == http.StatusTooManyRequests:
		return renderPage(failurePage, headline{"clock", "warning", "Too many requests", "Wait a few minutes, then open the link again."})
	case status >= http.StatusInternalServerError:
		return renderPage(failurePage, headline{"alert", "warning", "This page can’t be shown just now", "The fault is ours. Open the link again in a moment."})
	default:
		return renderPage(failurePage, headline{
			"link", "neutral", "This link doesn’t work",
			"It may have expired, been used or been copied only in part. Ask whoever sent it for a new one.",
		})
	}
}
