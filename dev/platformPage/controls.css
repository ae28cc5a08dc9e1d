a {
	padding: 12px;
	color: var(--brand);
}

button,
select,
input {
	min-height: 44px;
	padding: 0 12px;
	border: 1px solid var(--outline);
	border-radius: 10px;
	background: var(--raised);
	color: var(--text);
	font:
		15px Inter,
		sans-serif;
}

button {
	font-weight: 700;
}

button,
summary {
	cursor: pointer;
}

button:hover {
	filter: brightness(1.2);
}

button:active {
	opacity: 0.7;
}

.primary {
	border: 0;
	background: var(--brand);
	color: var(--page);
}

.card > .primary {
	width: 100%;
}

label {
	display: grid;
	gap: 4px;
	color: var(--muted);
	font-size: 13px;
}

.tick {
	display: flex;
	align-items: center;
	gap: 8px;
}

.tick input {
	width: 18px;
	accent-color: var(--brand);
}

.entry {
	align-items: end;
}

.entry .grow {
	flex-basis: 140px;
}

:focus-visible {
	outline: 2px solid var(--brand);
	outline-offset: 1px;
}
