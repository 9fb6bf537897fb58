.arrival {
	display: grid;
	grid-template-columns: 1fr auto;
	gap: 16px;
	margin-top: 4px;
	padding: 14px 16px;
	border-radius: 14px;
	background: var(--info-tint);
	color: var(--info);
}

.arrival div + div {
	text-align: right;
}

.arrival dt {
	font-size: 0.875rem;
	font-weight: 600;
}

.arrival dd {
	font-size: 1.75rem;
	font-weight: 800;
	line-height: 1.2;
	letter-spacing: -0.02em;
}

.steps {
	margin: -6px 0;
}

.steps li {
	position: relative;
	display: flex;
	align-items: center;
	gap: 12px;
	min-height: 42px;
}

.steps li + li::before {
	position: absolute;
	bottom: 50%;
	left: 11px;
	width: 2px;
	height: calc(100% - 12px);
	background: var(--primary);
	content: "";
}

.steps li.upcoming::before {
	background: var(--border);
}

.marker {
	position: relative;
	display: grid;
	flex: none;
	place-items: center;
	width: 24px;
	height: 24px;
	border-radius: 50%;
	background: var(--primary);
	color: #ffffff;
}

.marker .icon {
	width: 14px;
	height: 14px;
	stroke-width: 3.2;
}

.current {
	font-weight: 700;
}

.current .marker {
	border: 7px solid var(--primary);
	background: #ffffff;
	box-shadow: 0 0 0 4px var(--info-tint);
}

.current time {
	font-weight: 400;
}

.upcoming {
	color: var(--muted);
}

.upcoming .marker {
	border: 2px solid var(--border);
	background: var(--card);
}

@media (prefers-reduced-motion: no-preference) {
	.live .dot {
		animation: pulse 1s ease-in-out infinite alternate;
	}
}

@keyframes pulse {
	to {
		opacity: 0.3;
	}
}
