import { useEffect, useState } from "react";
import { useTablet } from "./useTablet.js";

const TYPING_PAUSE = 200;

/** `[text, onChangeText]` for a search box. The text is trimmed, and follows once typing pauses. */
export function useSettledText() {
	const { clock } = useTablet().device;
	const [typed, setTyped] = useState("");
	const [text, setText] = useState("");

	useEffect(() => clock.after(TYPING_PAUSE, () => setText(typed.trim())), [clock, typed]);

	return [text, setTyped];
}
