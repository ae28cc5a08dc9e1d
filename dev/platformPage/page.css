/* main.js sets the colour variables from the app's theme. */
@font-face {
	font-family: Fraunces;
	font-weight: 700;
	src: url("/fonts/display.ttf");
}
@font-face {
	font-family: Inter;
	src: url("/fonts/regular.ttf");
}
@font-face {
	font-family: Inter;
	font-weight: 700;
	src: url("/fonts/bold.ttf");
}

* {
	box-sizing: border-box;
	min-width: 0;
	margin: 0;
}

body {
	background: var(--page);
	color: var(--text);
	font:
		15px/1.4 Inter,
		sans-serif;
	overflow-wrap: anywhere;
}

header {
	padding: 12px 20px;
	border-bottom: 1px solid var(--line);
	background: var(--card);
}

header img {
	border-radius: 10px;
}

h1,
h2 {
	font:
		700 20px/28px Fraunces,
		serif;
}

h3,
summary {
	font-size: 13px;
	font-weight: 700;
	letter-spacing: 0.04em;
	text-transform: uppercase;
}

main {
	display: flex;
	flex-wrap: wrap;
	align-items: start;
	gap: 20px;
	padding: 20px;
}

main > section {
	display: grid;
	flex: 1 320px;
	gap: 12px;
}

#web-admin {
	flex: 4 520px;
}

#printers {
	flex-basis: 420px;
}

iframe {
	width: 100%;
	height: calc(100vh - 152px);
	min-height: 600px;
	border: 0;
}

#trouble {
	padding: 12px 20px;
	background: var(--danger-tint);
	color: var(--danger);
}

#orders {
	max-height: 516px;
	overflow-y: auto;
}

ul {
	padding: 0;
	list-style: none;
}

li {
	padding: 8px 0;
}

li + li {
	border-top: 1px solid var(--line);
}

.card {
	padding: 16px;
	border: 1px solid var(--line);
	border-radius: 18px;
	background: var(--card);
}

dialog.card {
	width: 520px;
	margin: auto;
	color: inherit;
}

.card > * + :not(:empty),
.card > form > * + * {
	margin-top: 12px;
}

.row {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px 12px;
}

.grow {
	flex: 1 100px;
}

.pair {
	display: grid;
	grid-template-columns: 1fr 1fr;
	gap: 8px;
}

.muted {
	color: var(--muted);
	font-size: 13px;
}

.chip {
	display: inline-block;
	padding: 4px 10px;
	border-radius: 14px;
	font-size: 13px;
	font-weight: 700;
}
