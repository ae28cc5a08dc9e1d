const main = document.querySelector("main");
const template = document.querySelector("template");

new EventSource("changes").addEventListener("printers", ({ data }) => {
	JSON.parse(data).forEach((printer, position) => {
		const section = main.children[position] ?? addSection(printer, position);
		for (const box of section.querySelectorAll("input")) box.checked = printer.conditions[box.name];
		section.querySelector(".papers").replaceChildren(...printer.papers.map(drawPaper).reverse());
	});
});

function addSection({ name, connection, host, port, columns }, position) {
	const section = template.content.firstElementChild.cloneNode(true);
	section.ariaLabel = name;
	section.style.setProperty("--columns", columns);
	section.querySelector("h2").textContent = name;
	section.querySelector(".address").textContent =
		connection === "tcp" ? `Network · ${host}:${port} · 80 mm` : "Bluetooth · 58 mm";
	section.addEventListener("change", ({ target }) =>
		fetch(String(position), {
			method: "PATCH",
			headers: { "content-type": "application/json" },
			body: JSON.stringify({ [target.name]: target.checked }),
		}),
	);
	return main.appendChild(section);
}

function drawPaper({ lines, isCut }) {
	const paper = document.createElement("article");
	paper.classList.toggle("torn", !isCut);
	paper.append(...lines.map(drawLine));
	return paper;
}

function drawLine({ text, width, height, ...looks }) {
	const line = document.createElement("div");
	line.style.setProperty("--width", width);
	line.style.setProperty("--height", height);
	for (const [look, isOn] of Object.entries(looks)) line.classList.toggle(look, isOn);
	line.appendChild(document.createElement("span")).textContent = text;
	return line;
}
