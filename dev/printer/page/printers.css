:root {
	color-scheme: dark;
	background: #0c0f17;
	color: #f8fafc;
	font:
		15px/1.4 system-ui,
		sans-serif;
}
body {
	margin: 16px;
}
main {
	display: flex;
	flex-wrap: wrap;
	gap: 24px;
}
section {
	width: calc(var(--columns) * 7.25px + 28px);
}
h2 {
	margin: 0;
	font-size: 17px;
}
.address,
.papers:empty::after {
	margin: 0;
	color: #94a3b8;
}
form {
	display: flex;
	flex-wrap: wrap;
	gap: 6px;
	margin: 10px 0 14px;
}
label,
select {
	border: 0;
	padding: 6px 10px 6px 6px;
	border-radius: 10px;
	background: #1e2433;
	font-size: 13px;
	cursor: pointer;
}
label:has(:checked) {
	background: #382632;
	color: #fb7185;
}
input {
	accent-color: #fb7185;
	vertical-align: -2px;
}
.papers {
	display: grid;
	gap: 12px;
	max-height: 75vh;
	overflow: hidden auto;
	border-top: 4px solid #334155;
}
.papers:empty::after {
	content: "Nothing printed yet.";
	padding-top: 12px;
}
article {
	padding: 16px 14px 24px;
	background: #fbfaf5;
	color: #16161a;
	font:
		12px/1.25 ui-monospace,
		"DejaVu Sans Mono",
		monospace;
	white-space: pre;
}
article.torn {
	border-bottom: 3px dashed #0c0f17;
}
article div {
	height: calc(var(--height) * 1.25em);
}
article span {
	display: inline-block;
	vertical-align: top;
	transform: scale(var(--width), var(--height));
	transform-origin: top left;
}
article canvas {
	display: block;
}
.centred {
	text-align: center;
}
.centred span {
	transform-origin: top center;
}
.bold {
	font-weight: bold;
}
.inverted span {
	background: #16161a;
	color: #fbfaf5;
}
.red span {
	background: none;
	color: #be123c;
}
