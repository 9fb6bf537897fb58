.vehicle {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px;
	margin-bottom: 4px;
}

.plate {
	padding: 2px 10px;
	border: 1.5px solid var(--text);
	border-radius: 8px;
	font-weight: 800;
	letter-spacing: 0.06em;
}

.photos {
	display: grid;
	grid-template-columns: repeat(2, minmax(0, 1fr));
	align-items: start;
	gap: 10px;
}

.photos.wide {
	grid-template-columns: minmax(0, 1fr);
	margin-top: 6px;
}

.photo {
	position: relative;
	display: grid;
	overflow: hidden;
	border-radius: 16px;
	background: var(--surface);
	cursor: zoom-in;
}

.wide .photo {
	aspect-ratio: 4 / 3;
}

/* A condition photo is never cropped, because that could hide a mark. */
.photo > svg {
	width: 100%;
}

.wide .photo > svg {
	position: absolute;
	top: 50%;
	transform: translateY(-50%);
}

.caption {
	position: absolute;
	bottom: 6px;
	left: 6px;
	padding: 3px 8px;
	border-radius: 10px;
	background: rgb(0 0 0 / 60%);
	color: #ffffff;
	font-size: 0.8125rem;
	font-weight: 700;
}

.photo path,
#viewer-frame path,
#pad path {
	fill: none;
	stroke-linecap: round;
	stroke-linejoin: round;
}

text {
	font-weight: 700;
	paint-order: stroke;
	stroke: #ffffff;
	stroke-width: 0.2em;
	stroke-linejoin: round;
}

text.light {
	stroke: #111827;
}

dialog {
	width: 100%;
	max-width: none;
	height: 100%;
	max-height: none;
	border: 0;
	background: #000000;
	color: #ffffff;
}

dialog[open] {
	display: grid;
	grid-template-rows: auto minmax(0, 1fr);
}

dialog header {
	display: flex;
	align-items: center;
	justify-content: space-between;
	padding: 12px 16px;
	font-size: 1.125rem;
}

dialog button {
	display: grid;
	place-items: center;
	width: 48px;
	height: 48px;
	border-radius: 14px;
	background: rgb(255 255 255 / 18%);
}

#viewer-frame > svg {
	display: block;
	width: 100%;
	height: 100%;
}

.field {
	display: flex;
	flex-direction: column;
	gap: 6px;
}

label {
	color: var(--muted);
	font-size: 0.875rem;
	font-weight: 600;
}

input {
	min-height: 52px;
	padding: 0 14px;
	border: 1px solid var(--input-border);
	border-radius: 14px;
	background: var(--surface);
}

.error {
	color: var(--danger);
	font-size: 0.875rem;
	font-weight: 600;
}

/* Signatures are printed, so the pad is paper in both themes. */
.pad {
	position: relative;
	user-select: none;
}

#pad {
	display: block;
	width: 100%;
	border-radius: 14px;
	background: #ffffff;
	box-shadow: 0 0 0 1px var(--input-border);
	stroke: #14286b;
	stroke-width: 8;
	cursor: crosshair;
	touch-action: none;
}

input.invalid,
#pad.invalid {
	border-color: transparent;
	outline: none;
	box-shadow: 0 0 0 2px var(--danger);
}

.hint {
	position: absolute;
	inset: 74% 20px auto;
	padding-top: 6px;
	border-top: 1px solid #c4cad4;
	color: #5b6575;
	font-size: 0.875rem;
	text-align: center;
	pointer-events: none;
}

.clear {
	position: absolute;
	top: 0;
	right: 0;
	min-height: 48px;
	padding: 0 16px;
	color: #1257d6;
	font-weight: 700;
}

#pad:empty ~ .clear {
	display: none;
}

.primary {
	min-height: 56px;
	border-radius: 16px;
	background: var(--primary);
	color: #ffffff;
	font-size: 1.0625rem;
	font-weight: 700;
}

.primary:active,
.photo:active {
	scale: 0.98;
}

.primary:disabled {
	opacity: 0.6;
	cursor: progress;
}
