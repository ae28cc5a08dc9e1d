import { RULER } from "@passbell/domain/printing/testPage.js";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAction } from "../../hooks/useAction.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { Button, Column, Dialog, Row, TapGuard, Text } from "../ui/index.js";
import LocalNetworkHint from "./LocalNetworkHint.jsx";
import { testPrintWording } from "./testPrintWording.js";

/** @param props.testPrint from `createTestPrintStore` */
export default function TestPrintDialog({ printer, testPrint, onClose }) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const state = useStore(testPrint);
	const { step } = state;
	const { heading, detail, sample, isInverted } = testPrintWording(state, printer);
	const [run, isRunning] = useAction((answer) => answer());

	// Each question's Yes lies where the last one's did, so a double tap would answer both.
	const actions = (
		<TapGuard showing={step}>
			{answersAt(state, testPrint, onClose).map(({ answer, ...look }) => (
				<Button
					key={look.label}
					disabled={isRunning || step === "printing"}
					onPress={() => run(answer)}
					{...look}
				/>
			))}
		</TapGuard>
	);

	return (
		<Dialog
			title={`Test print on ${printer.name}`}
			tone={step === "fault" ? "danger" : "brand"}
			width={620}
			actions={actions}
			onClose={onClose}
		>
			<Column gap="md" style={styles.question} accessibilityLiveRegion="polite">
				<Row>
					{step === "printing" && <ActivityIndicator color={colors.brand} aria-label="Printing" />}
					<Text role="heading" size="lg" weight="bold" style={styles.heading}>
						{heading}
					</Text>
				</Row>
				<Text tone="muted">{detail}</Text>
				{sample && (
					<Text size="xxl" weight="bold" style={[styles.sample, isInverted && styles.inverted]}>
						{sample}
					</Text>
				)}
				{step === "fault" && <LocalNetworkHint printers={[printer]} />}
			</Column>
		</Dialog>
	);
}

function answersAt({ step, status }, testPrint, onClose) {
	const yesOrNo = (answerWith) => [
		{ label: "No", icon: "close", answer: () => answerWith(false) },
		{ label: "Yes", icon: "checkmark", primary: true, answer: () => answerWith(true) },
	];
	const tryAgain = [
		{ label: "Try again", icon: "refresh", primary: true, answer: testPrint.start },
	];
	const replaced = { label: "It’s a new printer", answer: testPrint.startAfresh };

	return {
		printing: yesOrNo(testPrint.answerPaper),
		paper: yesOrNo(testPrint.answerPaper),
		ruler: RULER.map((row) => ({
			label: String(row.columns),
			answer: () => testPrint.answerRuler(row),
		})),
		letters: yesOrNo(testPrint.answerLetters),
		signs: yesOrNo(testPrint.answerSigns),
		done: [{ label: "Done", primary: true, answer: onClose }],
		nothingWorked: tryAgain,
		fault: status === "noAnswer" ? [replaced, ...tryAgain] : tryAgain,
	}[step];
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		// The buttons stay put from one question to the next.
		question: { minHeight: scaled(160) },
		heading: { flex: 1 },
		sample: {
			textAlign: "center",
			borderWidth: space.md,
			borderColor: colors.paper,
			backgroundColor: colors.paper,
			color: colors.ink,
		},
		inverted: { backgroundColor: colors.ink, color: colors.paper },
	});
