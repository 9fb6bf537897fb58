<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#F0EDE7" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#060B18" media="(prefers-color-scheme: dark)">
<meta name="robots" content="noindex, nofollow">
<meta name="format-detection" content="telephone=no">
<link rel="icon" href="data:,">
<title>{{template "title" .}}</title>
<style>{{getStyleSheet}}</style>
</head>
<body>
{{template "symbols"}}
{{template "body" .}}
{{range listScripts}}<script type="module">{{.}}</script>{{end}}
</body>
</html>

{{- define "icon"}}<svg class="icon" aria-hidden="true"><use href="#icon-{{.}}"/></svg>{{end}}

{{- /* times.js replaces the UTC text with the reader's own time. */}}
{{- define "time"}}<time datetime="{{.UTC.Format "2006-01-02T15:04:05Z"}}">{{.UTC.Format "2 Jan, 15:04 MST"}}</time>{{end}}

{{- define "headline"}}
<span class="tile large {{.Tone}}">{{template "icon" .Icon}}</span>
<h1>{{.Title}}</h1>
<p class="muted">{{.Message}}</p>
{{end}}
