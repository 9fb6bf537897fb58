.preview {
	display: flex;
	flex: 1;
	align-items: center;
	justify-content: center;
	gap: 40px;
	height: 100%;
	background: #d9d5cc;
	color: #1b1916;
}
.phone {
	position: relative;
	flex: none;
	padding: 26px 11px 20px;
	border-radius: 44px;
	background: #15171b;
	box-shadow: 0 24px 60px rgb(0 0 0 / 30%);
}
.phone::before {
	content: "";
	position: absolute;
	top: 11px;
	left: calc(50% - 28px);
	width: 56px;
	height: 5px;
	border-radius: 3px;
	background: #383c44;
}
.phone iframe {
	display: block;
	border: 0;
	border-radius: 26px;
}
.notification {
	position: absolute;
	inset: 36px 21px auto;
	display: grid;
	gap: 2px;
	padding: 12px 16px;
	border: 0;
	border-radius: 18px;
	background: #2a2d34;
	color: white;
	font: inherit;
	font-size: 14px;
	text-align: left;
	cursor: pointer;
}
.panel {
	width: 280px;
	max-height: 100%;
	overflow-y: auto;
	font-size: 14px;
}
.panel h1 {
	margin: 16px 0 4px;
	font-size: 21px;
}
.panel h2 {
	margin: 0 0 4px;
	color: #655b52;
	font-size: 12px;
	letter-spacing: 0.06em;
	text-transform: uppercase;
}
.panel p {
	margin: 0;
	color: #544b43;
	overflow-wrap: anywhere;
}
.panel section {
	margin: 10px 0;
	padding: 12px 16px;
	border-radius: 16px;
	background: white;
}
.panel label {
	display: flex;
	align-items: center;
	justify-content: space-between;
	min-height: 33px;
}
.panel select,
.panel input[type="file"] {
	width: 144px;
	padding: 4px 0;
	font: inherit;
}
.panel input[type="checkbox"] {
	width: 18px;
	height: 18px;
	accent-color: #1663f0;
}
