const main = document.querySelector("main");
const template = document.querySelector("template");

new EventSource("changes").addEventListener("printers", ({ data }) => {
	JSON.parse(data).forEach((printer, position) => {
		const section = main.children[position] ?? addSection(printer, position);
		section.style.setProperty("--columns", printer.columns);
		section.querySelector("select").value = printer.conditions.model;
		for (const box of section.querySelectorAll("input")) box.checked = printer.conditions[box.name];
		section.querySelector(".papers").replaceChildren(...printer.papers.map(drawPaper).reverse());
	});
});

function addSection({ name, connection, host, port, models }, position) {
	const section = template.content.firstElementChild.cloneNode(true);
	section.ariaLabel = name;
	section.querySelector("select").append(...models.map((model) => new Option(model)));
	section.querySelector("h2").textContent = name;
	section.querySelector(".address").textContent =
		connection === "tcp" ? `Network · ${host}:${port}` : "Bluetooth";
	section.addEventListener("change", ({ target }) =>
		fetch(String(position), {
			method: "PATCH",
			headers: { "content-type": "application/json" },
			body: JSON.stringify({ [target.name]: target.checked ?? target.value }),
		}),
	);
	return main.appendChild(section);
}

function drawPaper({ lines, isCut }) {
	const paper = document.createElement("article");
	paper.classList.toggle("torn", !isCut);
	paper.append(...lines.map((line) => (line.picture ? drawPicture(line) : drawLine(line))));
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

function drawPicture({ picture, columnWidth }) {
	const canvas = document.createElement("canvas");
	canvas.width = Math.max(...picture.map((row) => row.length));
	canvas.height = picture.length;
	canvas.style.width = `${canvas.width / columnWidth}ch`;
	const context = canvas.getContext("2d");
	picture.forEach((row, y) => {
		for (const run of row.matchAll(/#+/g)) context.fillRect(run.index, y, run[0].length, 1);
	});
	return canvas;
}
