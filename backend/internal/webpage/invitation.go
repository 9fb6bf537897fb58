package webpage

import (
	"bytes"
	"html/template"
	"net/url"
)

var invitationPage = parsePage("invitation.html")

type invitationView struct {
	Headline headline
	// AppURL is trusted, because html/template drops the app's own scheme from a plain string.
	AppURL template.URL
}

// RenderInvitation returns the page that hands an invitation to the app, because many mail clients
// drop a link with an app's own scheme. It checks neither argument, so it reveals nothing.
func RenderInvitation(email, code string) (*bytes.Buffer, error) {
	return renderPage(invitationPage, invitationView{
		Headline: headline{"person", "info", "Join your team on Layby", "Install Layby on this phone, then open your invitation in the app."},
		AppURL:   template.URL("layby://invitation?" + url.Values{"email": {email}, "code": {code}}.Encode()),
	})
}
