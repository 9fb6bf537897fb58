{{define "title"}}{{.Headline.Title}}{{end}}

{{define "body"}}
<main class="outcome">
	<section class="card centered">
		{{template "headline" .Headline}}
		<a class="primary app-link" href="{{.AppURL}}">Open in Layby</a>
		<p class="muted">If nothing opens, choose “I have an invitation” in the app and enter the code from the e-mail.</p>
	</section>
</main>
{{end}}
