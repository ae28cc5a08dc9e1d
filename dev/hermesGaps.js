// The built-ins that Node or Chromium have and a tablet lacks, as ESLint rules.
//
// React Native 0.86.3 ships facebook/hermes at the tag hermes-v250829098.0.17, whose built-ins are
// in lib/VM/JSLib/ and lib/InternalJavaScript/. React Native adds those in Libraries/Core/, and
// Expo those in expo/src/winter/. Compare again when the test beside this file asks for it.
export const HERMES_VERSION = "hermes-v250829098.0.17";

const message = "Hermes, the tablet's engine, lacks this.";
const words = (text) => text.trim().split(/\s+/);

const GLOBALS = words(`
	AsyncDisposableStack Atomics BroadcastChannel CompressionStream crypto DecompressionStream
	DisposableStack document FinalizationRegistry Float16Array Iterator localStorage MessageChannel
	reportError sessionStorage SharedArrayBuffer SuppressedError Temporal WebAssembly`);

const STATICS = {
	AbortSignal: "abort",
	Array: "fromAsync",
	Intl: `DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter
		supportedValuesOf`,
	JSON: "isRawJSON rawJSON",
	Map: "groupBy",
	Math: "f16round sumPrecise",
	Object: "groupBy",
	RegExp: "escape",
	Symbol: "asyncDispose dispose species unscopables",
	Uint8Array: "fromBase64 fromHex",
};

// On any object, as ESLint knows no types. Only iOS lacks NumberFormat's formatToParts.
const METHODS = words(`
	formatRange formatRangeToParts formatToParts getOrInsert getOrInsertComputed setFromBase64
	setFromHex throwIfAborted toBase64 toHex toSorted transferToFixedLength`);

// These use Intl.Segmenter.
const OF_VALIBOT = words("graphemes maxGraphemes minGraphemes maxWords minWords");

const OF_A_COLLECTION = "[callee.property.name=/^(entries|keys|values)$/][arguments.length=0]";
const ITERATOR = `:matches(${OF_A_COLLECTION}, [callee.property.name="matchAll"])`;
const HELPERS = "drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray";

export const HERMES_RULES = {
	"no-restricted-globals": ["error", ...GLOBALS.map((name) => ({ name, message }))],
	"no-restricted-properties": [
		"error",
		...GLOBALS.map((property) => ({ object: "globalThis", property, message })),
		...Object.entries(STATICS).flatMap(([object, names]) =>
			words(names).map((property) => ({ object, property, message })),
		),
		...[...METHODS, ...OF_VALIBOT].map((property) => ({ property, message })),
	],
	"no-restricted-syntax": [
		"error",
		{
			selector: `MemberExpression[property.name=/^(${HELPERS})$/] > CallExpression.object${ITERATOR}`,
			message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
		},
		{ selector: "Literal[regex.flags=/v/]", message: "Hermes lacks the v flag." },
	],
};
