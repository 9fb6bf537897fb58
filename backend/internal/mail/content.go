package mail

import (
	"embed"
	htmltemplate "html/template"
	"regexp"
	texttemplate "text/template"
)

// Content is the body of an e-mail. Every string is text and is escaped in the HTML part.
// Empty parts are left out.
type Content struct {
	// Brand is the name above the heading: the company's, or the app's.
	Brand string
	// Badge is a short warning above the heading.
	Badge      string
	Heading    string
	Paragraphs []string
	// Code is shown large, for typing into the app.
	Code    string
	Action  *Action
	Details []Detail
	// Note is the small print at the end of the card.
	Note string
	// Footer has one entry per line, below the card.
	Footer []string
}

// Action is a link drawn as a button.
type Action struct {
	Label string
	URL   string
}

// Detail is one row of a table. A row with an empty Value is left out.
type Detail struct {
	Label string
	Value string
}

var (
	//go:embed templates
	templateFiles embed.FS
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html.tmpl"))
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt.tmpl"))

	unsafeFileNameCharacters = regexp.MustCompile(`[^\p{L}\p{N}._-]+`)
)

func sanitizeFileName(fileName string) string {
	return unsafeFileNameCharacters.ReplaceAllString(fileName, "-")
}
