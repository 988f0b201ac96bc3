/** Writes the queue's chime: two bell strikes a fourth apart, high enough to carry over a fryer. */
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 22_050;
const SECONDS = 0.9;
const PEAK = 0.9 * 2 ** 15;
const ATTACK_SECONDS = 0.004;
const STRIKES = [
	{ at: 0, hertz: 1175 },
	{ at: 0.16, hertz: 1568 },
];
const OVERTONES = [
	{ ratio: 1, level: 1, decay: 7 },
	{ ratio: 2, level: 0.35, decay: 11 },
	{ ratio: 2.76, level: 0.2, decay: 18 },
];

function ring(hertz, age) {
	if (age < 0) return 0;
	const tone = ({ ratio, level, decay }) =>
		level * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * ratio * age);
	return Math.min(1, age / ATTACK_SECONDS) * OVERTONES.reduce((sum, one) => sum + tone(one), 0);
}

/** A mono, 16-bit WAV file. */
function waveFile(samples) {
	const header = Buffer.alloc(44);
	header.write("RIFF");
	header.writeUInt32LE(36 + samples.byteLength, 4);
	header.write("WAVEfmt ", 8);
	header.writeUInt32LE(16, 16); // The length of this part
	header.writeUInt16LE(1, 20); // Uncompressed
	header.writeUInt16LE(1, 22); // Channels
	header.writeUInt32LE(SAMPLE_RATE, 24);
	header.writeUInt32LE(SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28);
	header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
	header.writeUInt16LE(8 * samples.BYTES_PER_ELEMENT, 34);
	header.write("data", 36);
	header.writeUInt32LE(samples.byteLength, 40);
	return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const wave = Array.from({ length: SAMPLE_RATE * SECONDS }, (_, index) =>
	STRIKES.reduce((sum, { at, hertz }) => sum + ring(hertz, index / SAMPLE_RATE - at), 0),
);
const loudest = Math.max(...wave.map(Math.abs));
const samples = Int16Array.from(wave, (level) => (level / loudest) * PEAK);
writeFileSync(new URL("../../assets/sounds/chime.wav", import.meta.url), waveFile(samples));
