import { setUpNativeProjects } from "../dev/testing/nativeProjects.js";

const { list, readPlist, readText, readXml } = setUpNativeProjects();

describe("the Android project", () => {
	const MAIN = "android/app/src/main";
	const readManifest = async () => (await readXml(`${MAIN}/AndroidManifest.xml`)).manifest;
	const readApplication = async () => (await readManifest()).application[0];

	async function readNetworkPolicy(sourceSet) {
		const resource = (await readApplication()).$["android:networkSecurityConfig"].slice(1);
		const xml = await readXml(`android/app/src/${sourceSet}/res/${resource}.xml`);
		const [policy] = xml["network-security-config"]["base-config"];
		return {
			cleartext: policy.$.cleartextTrafficPermitted,
			authorities: policy["trust-anchors"][0].certificates.map(({ $ }) => $.src),
		};
	}

	test("asks a current tablet for these permissions and no others", async () => {
		const asked = (await readManifest())["uses-permission"]
			.filter(({ $ }) => $["tools:node"] !== "remove" && $["android:maxSdkVersion"] !== "30")
			.map(({ $ }) => $["android:name"].replace("android.permission.", ""));

		expect(asked.sort()).toEqual([
			"BLUETOOTH_CONNECT",
			"BLUETOOTH_SCAN",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_SPECIAL_USE",
			"INTERNET",
			"MODIFY_AUDIO_SETTINGS",
			"POST_NOTIFICATIONS",
			"RECEIVE_BOOT_COMPLETED",
			"REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"VIBRATE",
			"WAKE_LOCK",
		]);
	});

	test("declares a special-use service that outlives a swipe-away", async () => {
		expect((await readApplication()).service).toMatchObject([
			{
				$: { "android:foregroundServiceType": "specialUse", "android:stopWithTask": "false" },
				property: [{ $: { "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" } }],
			},
		]);
	});

	test("is not for phones", async () => {
		expect((await readManifest())["supports-screens"][0].$).toMatchObject({
			"android:smallScreens": "false",
			"android:normalScreens": "false",
		});
	});

	test("is neither backed up nor copied to another tablet", async () => {
		const rules = await readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);
		const [transfer] = rules["data-extraction-rules"]["device-transfer"];

		expect((await readApplication()).$).toMatchObject({
			"android:allowBackup": "false",
			"android:dataExtractionRules": "@xml/data_extraction_rules",
		});
		expect(transfer.exclude).toContainEqual({ $: { domain: "database", path: "." } });
	});

	test("allows a release build only HTTPS with the system's authorities", async () => {
		expect(await readNetworkPolicy("main")).toEqual({
			cleartext: "false",
			authorities: ["system"],
		});
	});

	test("lets a debug build trust an installed certificate", async () => {
		expect((await readNetworkPolicy("debug")).authorities).toContain("user");
	});

	test("shows no picture of the app among the recent apps", async () => {
		const activity = await readText(`${MAIN}/java/com/passbell/tablet/MainActivity.kt`);

		expect(activity).toContain("setRecentsScreenshotEnabled(false)");
	});

	test("keeps calls off HTTP/2, from before React Native loads", async () => {
		const application = await readText(`${MAIN}/java/com/passbell/tablet/MainApplication.kt`);

		expect(application).toMatch(/setCustomClientBuilder.+HTTP_1_1.+loadReactNative\(this\)/s);
	});

	test("holds the icon that the service's notification names", async () => {
		expect(await list(`${MAIN}/res/drawable-xhdpi`)).toContain("notification_icon.png");
	});
});

describe("the iOS project", () => {
	const readInfo = () => readPlist("ios/Passbell/Info.plist");

	test("adopts scenes, without which iPadOS 27 refuses to launch it", async () => {
		expect(await readInfo()).toHaveProperty("UIApplicationSceneManifest.UISceneConfigurations");
	});

	/** A build setting's values, for Debug and then Release. */
	async function readBuildSetting(name) {
		const project = await readText("ios/Passbell.xcodeproj/project.pbxproj");
		return [...project.matchAll(new RegExp(`${name} = "?([^";]+)`, "g"))].map(([, value]) => value);
	}

	test("is for iPads only", async () => {
		expect(await readBuildSetting("TARGETED_DEVICE_FAMILY")).toEqual(["2", "2"]);
	});

	test("prefers landscape and allows portrait", async () => {
		const orientations = (await readInfo()).UISupportedInterfaceOrientations;

		expect(orientations[0]).toMatch("Landscape");
		expect(orientations).toContain("UIInterfaceOrientationPortrait");
	});

	test("explains each permission that it uses, and has no others", async () => {
		const reasons = Object.entries(await readInfo()).filter(([key]) =>
			/UsageDescription/.test(key),
		);

		expect(Object.fromEntries(reasons)).toEqual({
			NSBluetoothAlwaysUsageDescription: expect.stringContaining("kitchen tickets"),
			NSFaceIDUsageDescription: expect.stringContaining("unlock"),
			NSLocalNetworkUsageDescription: expect.stringContaining("kitchen tickets"),
		});
	});

	test("runs in the background only for the backstop", async () => {
		expect((await readInfo()).UIBackgroundModes).toEqual(["processing"]);
	});

	test("needs no entitlement, so none for push", async () => {
		expect(await readPlist("ios/Passbell/Passbell.entitlements")).toEqual({});
	});

	test("allows local HTTP in a debug build only", async () => {
		const files = await readBuildSetting("INFOPLIST_FILE");
		const [debug, release] = await Promise.all(files.map((file) => readPlist(`ios/${file}`)));

		expect(debug.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
		expect(release.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
	});
});
