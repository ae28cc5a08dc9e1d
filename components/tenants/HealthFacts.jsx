import { Fragment } from "react";
import { useHasRoom, useTheme } from "../../hooks/useTheme.js";
import { Text } from "../ui/index.js";

const LINE_HEIGHT = 20;

/** It keeps its height whatever happens to the restaurant, so that the rows below stay put. */
export default function HealthFacts({ facts, concerns }) {
	const { scaled } = useTheme();
	const lines = useHasRoom(700) ? 1 : 2;

	return (
		<Text tone="muted" numberOfLines={lines} style={{ minHeight: lines * scaled(LINE_HEIGHT) }}>
			{facts.map(({ concern, words }, place) => (
				<Fragment key={concern}>
					{place > 0 && " · "}
					{concerns.includes(concern) ? (
						<Text weight="semibold" tone="danger">
							{words}
						</Text>
					) : (
						words
					)}
				</Fragment>
			))}
		</Text>
	);
}
