import { useStore } from "zustand";

/** What a tablet's system draws over the app: its home screen, prompts and notifications. */
export default function SystemScreens({ system, notifications, onOpenApp, onTap }) {
	const { isAtHome, prompt } = useStore(system);
	const { shown } = useStore(notifications.tray);

	return (
		<>
			{isAtHome && <HomeScreen system={system} onOpenApp={onOpenApp} />}
			{prompt && <BiometricPrompt {...prompt} />}
			<div style={styles.tray}>
				{shown.map(({ id, title, body }) => (
					<button key={id} style={styles.notification} onClick={() => onTap(title)}>
						<strong>{title}</strong>
						<div>{body}</div>
					</button>
				))}
			</div>
		</>
	);
}

function HomeScreen({ system, onOpenApp }) {
	return (
		<div style={{ ...styles.layer, background: "#33415C" }}>
			<section style={styles.panel}>
				<strong>Stand-in home screen</strong>
				<span>Passbell is in the background. Place an order to get a notification.</span>
				<Setting system={system} name="areNotificationsOn" label="Allow notifications" />
				<Setting system={system} name="isDoNotDisturbOn" label="Do Not Disturb" />
				<Setting system={system} name="isBatteryOptimised" label="Optimise battery use" />
				<button style={styles.button} onClick={onOpenApp}>
					Open Passbell
				</button>
			</section>
		</div>
	);
}

function Setting({ system, name, label }) {
	const isOn = useStore(system, (settings) => settings[name]);
	return (
		<label>
			<input type="checkbox" checked={isOn} onChange={() => system.setState({ [name]: !isOn })} />{" "}
			{label}
		</label>
	);
}

function BiometricPrompt({ message, answer }) {
	return (
		<div style={{ ...styles.layer, alignItems: "end" }}>
			<section style={styles.panel}>
				<strong>Stand-in fingerprint sensor</strong>
				<span>{message}</span>
				<button style={styles.button} onClick={() => answer(true)}>
					Right finger
				</button>
				<button style={styles.button} onClick={() => answer(false)}>
					Wrong finger
				</button>
			</section>
		</div>
	);
}

const sheet = { padding: 16, borderRadius: 12, background: "white", font: "15px system-ui" };

const styles = {
	layer: {
		position: "fixed",
		inset: 0,
		display: "grid",
		placeItems: "center",
		background: "#0008",
	},
	panel: { ...sheet, display: "grid", gap: 12, width: 320, margin: 16 },
	button: { minHeight: 48, font: "inherit", cursor: "pointer" },
	tray: {
		position: "fixed",
		right: 12,
		bottom: 12,
		display: "grid",
		gap: 8,
		width: 280,
		maxHeight: "calc(100% - 24px)",
		overflowY: "auto",
	},
	notification: { ...sheet, border: "1px solid gray", textAlign: "left", cursor: "pointer" },
};
