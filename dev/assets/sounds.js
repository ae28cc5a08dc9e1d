import wavefile from "wavefile";

// A struck bell's overtones are not whole multiples of its pitch, and the high ones fade first.
const BELL = [
	{ ratio: 1, level: 1, fadeSeconds: 0.45 },
	{ ratio: 1.004, level: 0.5, fadeSeconds: 0.5 },
	{ ratio: 2.02, level: 0.3, fadeSeconds: 0.2 },
	{ ratio: 2.76, level: 0.45, fadeSeconds: 0.14 },
];

const BUZZER = [1, 3, 5].map((ratio) => ({ ratio, level: 1 / ratio, fadeSeconds: 0.16 }));

// A strike is [second, pitch in Hz].
const RING = {
	voice: BELL,
	seconds: 2.5,
	strikes: [0, 0.2, 0.9, 1.1].map((second) => [second, 1568]),
};

const SOUNDS = {
	ring: RING,
	// A notification cannot loop its sound. The coarser samples keep these 25 seconds small.
	long_ring: { ...RING, times: 10, sampleRate: 11_025, bitDepth: "8" },
	chime: { voice: BELL, seconds: 1.6, strikes: melody([1047, 1319, 1568], 0.14) },
	cancelled: { voice: BUZZER, seconds: 1.4, strikes: melody([784, 622, 466], 0.28) },
	warning: { voice: BUZZER, seconds: 1.6, strikes: melody([880, 659, 880, 659], 0.25) },
};

const ATTACK_SECONDS = 0.002;
const RELEASE_SECONDS = 0.1;
const PEAK = 0.95;

/** Each sound as `[name, WAV bytes]`. */
export function synthesiseSounds() {
	return Object.entries(SOUNDS).map(([name, sound]) => [name, toWav(sound)]);
}

function melody(pitches, secondsApart) {
	return pitches.map((pitch, position) => [position * secondsApart, pitch]);
}

function toWav({ times = 1, sampleRate = 22_050, bitDepth = "16", ...sound }) {
	const length = Math.round(sound.seconds * sampleRate);
	const samples = Array.from({ length }, (_, position) => levelAt(position / sampleRate, sound));
	const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
	const once = samples.map((sample) => (sample * PEAK) / loudest);

	const wav = new wavefile.WaveFile();
	wav.fromScratch(1, sampleRate, "32f", Array(times).fill(once).flat());
	wav.toBitDepth(bitDepth);
	return wav.toBuffer();
}

function levelAt(second, { voice, strikes, seconds }) {
	let sum = 0;
	for (const [struckAt, pitch] of strikes.filter(([start]) => start <= second)) {
		const age = second - struckAt;
		for (const { ratio, level, fadeSeconds } of voice) {
			const envelope = Math.min(1, age / ATTACK_SECONDS) * Math.exp(-age / fadeSeconds);
			sum += level * envelope * Math.sin(2 * Math.PI * pitch * ratio * age);
		}
	}
	// Ending in silence lets the ring loop without a click.
	return sum * Math.min(1, (seconds - second) / RELEASE_SECONDS);
}
