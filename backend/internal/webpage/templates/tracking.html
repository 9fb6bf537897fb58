{{define "title"}}Your roadside assistance{{end}}

{{define "body"}}
<p id="announcement" class="visually-hidden" role="status"></p>
<main>
	<header class="masthead">
		<span class="brand">{{.CompanyName}}</span>
		{{if not .IsFinal}}
		<span class="badge success live"><i class="dot"></i>Live</span>
		<span class="badge warning reconnecting"><i class="dot"></i>Reconnecting</span>
		{{end}}
	</header>

	<section class="card hero">
		{{template "headline" .Headline}}
		{{with .Arrival}}
		<dl class="arrival">
			<div><dt>Arrives in about</dt><dd>{{.Duration}}</dd></div>
			<div><dt>Expected at</dt><dd>{{template "time" .At}}</dd></div>
		</dl>
		{{end}}
	</section>

	{{with .Documents}}
	<section class="card">
		<h2>Your documents</h2>
		<ul class="rows">
			{{range .}}
			<li><a class="row" href="{{.Path}}">
				<span class="tile info">{{template "icon" "document"}}</span>
				<span class="texts"><strong>{{.Label}}</strong> <span class="secondary">PDF</span></span>
				{{template "icon" "chevron"}}
			</a></li>
			{{end}}
		</ul>
	</section>
	{{end}}

	{{with .Steps}}
	<section class="card">
		<h2>Progress</h2>
		<ol class="steps">
			{{range .}}
			<li class="{{.State}}"{{if eq .State "current"}} aria-current="step"{{end}}>
				<span class="marker">{{if eq .State "done"}}{{template "icon" "check"}}{{end}}</span>
				<span class="texts">{{.Label}}</span>
				{{with .At}}{{template "time" .}}{{end}}
			</li>
			{{end}}
		</ol>
	</section>
	{{end}}

	{{if .GarageName}}
	<section class="card">
		<h2>Drop-off garage</h2>
		<ul class="rows">
			<li class="row">
				<span class="tile info">{{template "icon" "garage"}}</span>
				<span class="texts"><strong>{{.GarageName}}</strong> {{with .GarageAddress}}<span class="secondary">{{.}}</span>{{end}}</span>
			</li>
		</ul>
	</section>
	{{end}}

	<p class="footnote">This page updates by itself. Anyone with its link can see it.</p>
</main>
<noscript><p class="footnote">JavaScript is off, so reload the page to see the latest step.</p></noscript>
{{end}}
