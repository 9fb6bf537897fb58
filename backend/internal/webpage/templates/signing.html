{{define "title"}}Sign for a vehicle{{end}}

{{define "photo"}}
<button type="button" class="photo" aria-label="Enlarge the {{.Label}} photo" data-label="{{.Label}}">
	<svg viewBox="0 0 {{.Width}} {{.Height}}" role="img" aria-label="{{.Label}} photo">
		<svg width="{{.Width}}" height="{{.Height}}">
			<image href="{{.Path}}" width="{{.Width}}" height="{{.Height}}"/>
			{{range .Shapes}}
			{{if .Path}}<path d="{{.Path}}" stroke="{{.Color}}" stroke-width="{{.Size}}"/>
			{{else if and .Text .X .Y}}<text x="{{.X}}" y="{{.Y}}" font-size="{{.Size}}" fill="{{.Color}}"{{if .IsLight}} class="light"{{end}}>{{.Text}}</text>{{end}}
			{{end}}
		</svg>
	</svg>
	<span class="caption">{{.Label}}</span>
</button>
{{end}}

{{define "body"}}
<main>
	<header class="masthead">
		<span class="brand">{{.CompanyName}}</span>
		<span class="badge info">{{template "icon" "moon"}}Night drop-off</span>
	</header>

	<section class="card hero">
		<h1>We left a vehicle with you</h1>
		<p class="vehicle"><span class="plate">{{.Plate}}</span> <span class="muted">{{.VehicleName}}</span></p>
		<ul class="rows">
			<li class="row">
				<span class="tile info">{{template "icon" "car"}}</span>
				<span class="texts"><span class="secondary">Vehicle</span> <strong>{{.VehicleLocation}}</strong></span>
			</li>
			<li class="row">
				<span class="tile info">{{template "icon" "key"}}</span>
				<span class="texts"><span class="secondary">Keys</span> <strong>{{.KeyLocation}}</strong></span>
			</li>
			<li class="row">
				<span class="tile info">{{template "icon" "clock"}}</span>
				<span class="texts"><span class="secondary">Dropped off</span> <strong>{{template "time" .DroppedOffAt}}</strong></span>
			</li>
		</ul>
		{{with .DropOffPhotos}}<div class="photos wide">{{range .}}{{template "photo" .}}{{end}}</div>{{end}}
	</section>

	<section class="card">
		<h2>Condition of the vehicle</h2>
		{{with .ConditionPhotos}}<div class="photos">{{range .}}{{template "photo" .}}{{end}}</div>{{end}}
		{{if .PendingPhotoCount}}
		<p class="notice warning">{{template "icon" "clock"}}{{.PendingPhotoCount}} {{if eq .PendingPhotoCount 1}}photo is{{else}}photos are{{end}} still on the technician’s phone. Reload this page later to see everything.</p>
		{{else if not .ConditionPhotos}}
		<p class="muted">No photos of its condition have been taken.</p>
		{{end}}
	</section>

	<form class="card" novalidate>
		<h2>Your signature</h2>
		<p>I have received the {{or .VehicleName "vehicle"}} <span class="unbroken">{{.Plate}}</span> in the condition that the photos show.</p>
		<div class="field">
			<label for="signer-name">Full name</label>
			<input id="signer-name" maxlength="300" autocomplete="name" autocapitalize="words" enterkeyhint="done" aria-describedby="name-error" required>
			<p id="name-error" class="error" role="alert"></p>
		</div>
		<div class="field">
			<div class="pad">
				<svg id="pad" viewBox="0 0 1200 800" role="img" aria-label="Signature pad" aria-describedby="ink-error"></svg>
				<span class="hint">Sign with your finger or mouse</span>
				<button type="button" id="clear" class="clear">Clear</button>
			</div>
			<p id="ink-error" class="error" role="alert"></p>
		</div>
		<p id="send-error" class="notice danger" role="alert"></p>
		<noscript><p class="notice warning">Switch JavaScript on to sign.</p></noscript>
		<button id="confirm" class="primary">Confirm signature</button>
	</form>

	<p class="footnote">Not as the photos show? Don’t sign, and {{with .CompanyPhone}}call <a href="tel:{{.}}">{{.}}</a>{{else}}contact {{.CompanyName}}{{end}}.</p>
</main>

<dialog id="viewer" aria-labelledby="viewer-title">
	<header>
		<strong id="viewer-title"></strong>
		<button type="button" aria-label="Close">{{template "icon" "close"}}</button>
	</header>
	<div id="viewer-frame"></div>
</dialog>

<template id="signed">
	<main class="outcome">
		<section class="card centered">
			<span class="tile large success">{{template "icon" "check"}}</span>
			<h1 tabindex="-1">Signed, thank you</h1>
			<p class="muted">{{.CompanyName}} has your signature for <span class="unbroken">{{.Plate}}</span>. You can close this page.</p>
		</section>
	</main>
</template>
{{end}}
