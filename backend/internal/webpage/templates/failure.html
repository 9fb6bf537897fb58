{{define "title"}}{{.Title}}{{end}}

{{define "body"}}
<main class="outcome">
	<section class="card centered">{{template "headline" .}}</section>
</main>
{{end}}
