/** Runs the OCR model: finds the lines of text in a photo, then reads each. */
import { readFile } from "node:fs/promises";
import * as ort from "onnxruntime-node";
import { DetectionService, normalizeInputToRgb } from "paddleocr";
import { decodeWords } from "./decodeWords.js";
import { measureInk } from "./ink.js";
import { mendBoxes } from "./mendBoxes.js";
import { spell } from "./parser/wording.js";
import { cutStrip } from "./strip.js";

const SESSION = {
	intraOpNumThreads: 2,
	interOpNumThreads: 1,
	enableCpuMemArena: false,
	enableMemPattern: false,
	logSeverityLevel: 3,
	// A thread that waits by spinning would take processor time from the server.
	extra: { session: { intra_op: { allow_spinning: "0" } } },
};
const DETECTION = {
	channelOrder: "bgr",
	textPixelThreshold: 0.22,
	boxScoreThreshold: 0.4,
	unclipRatio: 1.6,
};
const LINES_THAT_TELL_WHICH_WAY_IS_UP = 5;
const SURELY_UPRIGHT = 0.85;
const DETECTION_PIXELS = 1.3e6;
// Letters in a stretch of line as long as it is high.
const CROWDED = 3.2;
const SURE_OF_DIGITS = 0.93;
const WIDER = 1.5;

const isTall = (box) => box.height > 1.5 * box.width;

const fromOppositeCorner = ([a, b, c, d]) => [c, d, a, b];

const sureness = (words) =>
	words.reduce((sum, word) => sum + word.confidence, 0) / (words.length || 1);

/** A set number of pixels costs the same for any photo, and keeps a long narrow menu sharp. */
function detectorInput({ width, height }) {
	const scale = Math.min(1, Math.sqrt(DETECTION_PIXELS / (width * height)));
	const side = (pixels) => 32 * Math.max(1, Math.round((pixels * scale) / 32));
	return { inputShape: [3, side(height), side(width)] };
}

/** Loads the model, and gives a function from pixels to the text `boxes` on the upright `page`. */
export async function loadOcr({ detectionPath, recognitionPath, dictionaryPath }) {
	const detection = await ort.InferenceSession.create(detectionPath, SESSION);
	const detector = new DetectionService(ort, detection, DETECTION);
	// Strips are small and many, so here reusing memory saves time and costs little.
	const recogniser = await ort.InferenceSession.create(recognitionPath, {
		...SESSION,
		enableCpuMemArena: true,
	});
	const dictionary = await readFile(dictionaryPath, "utf8");
	const alphabet = ["", ...dictionary.split(/\r?\n/).filter(Boolean), " "];

	const detect = (image) => detector.run(image, detectorInput(image));

	async function readStrip({ values, width, height }) {
		const input = new ort.Tensor("float32", values, [1, 3, height, width]);
		const outputs = await recogniser.run({ [recogniser.inputNames[0]]: input });
		return decodeWords(outputs[recogniser.outputNames[0]], alphabet);
	}

	async function legibility(image, quads) {
		const words = [];
		for (const corners of quads) words.push(...(await readStrip(cutStrip(image, corners))));
		return sureness(words);
	}

	async function isUpsideDown(image, boxes) {
		const sample = [...boxes]
			.sort((a, b) => Math.abs(a.width / a.height - 7) - Math.abs(b.width / b.height - 7))
			.slice(0, LINES_THAT_TELL_WHICH_WAY_IS_UP)
			.map((box) => box.points);
		const upright = await legibility(image, sample);
		if (upright > SURELY_UPRIGHT) return false;
		const turned = sample.map(fromOppositeCorner);
		return (await legibility(image, turned)) > upright + 0.1;
	}

	/** A menu shot flat on a table is often saved sideways or upside down. */
	async function findLines(photo) {
		let image = normalizeInputToRgb(photo);
		let boxes = await detect(image);
		let turn = 0;
		const wide = boxes.filter((box) => box.width > 1.5 * box.height);
		if (boxes.filter(isTall).length > 2 * wide.length) {
			image = image.rotateClockwise();
			turn = Math.PI / 2;
			boxes = await detect(image);
		}
		const quads = boxes.map((box) => box.points);
		if (!(await isUpsideDown(image, boxes))) return { image, turn, quads };
		const flip = ({ x, y }) => ({ x: image.width - 1 - x, y: image.height - 1 - y });
		return {
			image: image.rotate180(),
			turn: turn + Math.PI,
			quads: quads.map((quad) => fromOppositeCorner(quad).map(flip)),
		};
	}

	/** The model drops letters and points that crowd, so a line in doubt is read again, wider. */
	async function readLine(image, corners) {
		const strip = cutStrip(image, corners);
		let words = await readStrip(strip);
		const crowding = (spell(words).length * strip.height) / strip.width;
		if (crowding > CROWDED || (/\d/.test(spell(words)) && sureness(words) < SURE_OF_DIGITS)) {
			const wider = await readStrip(cutStrip(image, corners, WIDER));
			if (sureness(wider) > sureness(words)) words = wider;
		}
		return { corners, ...measureInk(strip, words) };
	}

	return async function readText(photo) {
		const { image, turn, quads } = await findLines(photo);
		const lines = [];
		for (const corners of mendBoxes(image, quads)) {
			lines.push(await readLine(image, corners));
		}
		return {
			boxes: lines.filter((line) => line.words.length > 0),
			page: { width: image.width, height: image.height, turn },
		};
	};
}
