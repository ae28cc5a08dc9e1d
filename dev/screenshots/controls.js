/** Runs in the page, and so can use nothing from outside. Gives a line for each faulty control. */
export function findFaultyControls() {
	const MIN_TARGET = 48;
	const CONTROLS = ["button", "tab", "radio", "switch", "checkbox"]
		.map((role) => `[role=${role}]`)
		.concat("input", "select", "textarea");

	function scrollsSideways(element) {
		if (!element) return false;
		return getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement);
	}

	function faultsOf(control) {
		const { width, height, left, right } = control.getBoundingClientRect();
		const name = control.getAttribute("aria-label") ?? control.innerText.replace(/\s+/g, " ");
		const isCutOff = (left < 0 || right > window.innerWidth) && !scrollsSideways(control);
		return [
			!/[\p{L}\p{N}]/u.test(name) && "a control has no label",
			Math.round(Math.min(width, height)) < MIN_TARGET && `"${name}" is ${width}×${height} dp`,
			isCutOff && `"${name}" runs off the screen`,
		].filter(Boolean);
	}

	return [...document.getElementById("root").querySelectorAll(CONTROLS.join())]
		.filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
		.flatMap(faultsOf);
}
