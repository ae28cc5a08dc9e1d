import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";
import { MOVE_LOOKS } from "../../constants/reservationLabels.js";
import { useTakesTap } from "../../hooks/useSlideGuard.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { Icon, Tappable, Text } from "../ui/index.js";

const MOVE_WIDTH = 120;

/**
 * A swipe to the right makes the usual move. One to the left uncovers the others, which lose the
 * booking and so take a tap as well. Screen readers get the same moves as buttons instead.
 * @param {(isAtRest: boolean) => unknown} props.children
 */
export default function SwipeMoves({ name, usualState, otherStates, disabled, onMove, children }) {
	const swipeable = useRef(null);
	const [isAtRest, setIsAtRest] = useState(true);
	const takesTap = useTakesTap();

	function move(state) {
		swipeable.current.close();
		onMove(state);
	}

	const renderUsualMove = () => (
		<View aria-hidden>
			<Move state={usualState} />
		</View>
	);

	const renderOtherMoves = () =>
		otherStates.map((state) => (
			<Tappable key={state} aria-hidden disabled={disabled} onPress={() => move(state)}>
				<Move state={state} name={name} />
			</Tappable>
		));

	return (
		<Swipeable
			ref={swipeable}
			enabled={!disabled}
			leftThreshold={MOVE_WIDTH}
			overshootLeft={false}
			overshootRight={false}
			renderLeftActions={usualState && renderUsualMove}
			renderRightActions={renderOtherMoves}
			onSwipeableOpenStartDrag={() => setIsAtRest(false)}
			onSwipeableClose={() => setIsAtRest(true)}
			onSwipeableWillOpen={(direction) =>
				direction === SwipeDirection.RIGHT && takesTap() && move(usualState)
			}
		>
			{children(isAtRest)}
		</Swipeable>
	);
}

/** @param props.name the party's, for when its row has slid out of sight */
function Move({ state, name }) {
	const { tints } = useTheme();
	const styles = useStyles(createStyles);
	const { label, icon, tone } = MOVE_LOOKS[state];

	return (
		<View style={[styles.move, { backgroundColor: tints[tone] }]}>
			<Icon name={icon} tone={tone} />
			<Text size="xs" weight="bold" tone={tone}>
				{label}
			</Text>
			{name && (
				<Text size="xs" numberOfLines={1}>
					{name}
				</Text>
			)}
		</View>
	);
}

const createStyles = ({ scaled, space }) =>
	StyleSheet.create({
		move: {
			flexGrow: 1,
			width: scaled(MOVE_WIDTH),
			paddingHorizontal: space.xs,
			alignItems: "center",
			justifyContent: "center",
		},
	});
