/** Runs the OCR model: finds the lines of text in a photo, then reads each. */
import { readFile } from "node:fs/promises";
import * as ort from "onnxruntime-node";
import { DetectionService, normalizeInputToRgb } from "paddleocr";
import { decodeWords } from "./decodeWords.js";
import { measureInk } from "./ink.js";
import { cutStrip } from "./strip.js";

const SESSION = {
	intraOpNumThreads: 2,
	interOpNumThreads: 1,
	enableCpuMemArena: false,
	enableMemPattern: false,
	logSeverityLevel: 3,
};
const DETECTION = {
	channelOrder: "bgr",
	maxSideLength: 1280,
	boxScoreThreshold: 0.5,
	unclipRatio: 1.6,
};
const LINES_THAT_TELL_WHICH_WAY_IS_UP = 5;
const SURELY_UPRIGHT = 0.85;

const mean = (numbers) => numbers.reduce((sum, number) => sum + number, 0) / (numbers.length || 1);

/** Loads the model, and gives a function from pixels to the text boxes that `parseMenu` takes. */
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

	async function readStrip({ values, width, height }) {
		const input = new ort.Tensor("float32", values, [1, 3, height, width]);
		const outputs = await recogniser.run({ [recogniser.inputNames[0]]: input });
		return decodeWords(outputs[recogniser.outputNames[0]], alphabet);
	}

	async function legibility(image, quads) {
		const words = [];
		for (const corners of quads) words.push(...(await readStrip(cutStrip(image, corners))));
		return mean(words.map((word) => word.confidence));
	}

	async function isUpsideDown(image, boxes) {
		const sample = [...boxes]
			.sort((a, b) => Math.abs(a.width / a.height - 7) - Math.abs(b.width / b.height - 7))
			.slice(0, LINES_THAT_TELL_WHICH_WAY_IS_UP)
			.map((box) => box.points);
		const upright = await legibility(image, sample);
		if (upright > SURELY_UPRIGHT) return false;
		const turned = sample.map(([a, b, c, d]) => [c, d, a, b]);
		return (await legibility(image, turned)) > upright + 0.1;
	}

	/** A menu shot flat on a table is often saved sideways or upside down. */
	async function findLines(photo) {
		let image = normalizeInputToRgb(photo);
		let boxes = await detector.run(image);
		const tall = boxes.filter((box) => box.height > 1.5 * box.width);
		const wide = boxes.filter((box) => box.width > 1.5 * box.height);
		if (tall.length > 2 * wide.length) {
			image = image.rotateClockwise();
			boxes = await detector.run(image);
		}
		if (await isUpsideDown(image, boxes)) {
			image = image.rotate180();
			boxes = await detector.run(image);
		}
		return { image, boxes };
	}

	return async function readText(photo) {
		const { image, boxes } = await findLines(photo);
		const lines = [];
		for (const { points } of boxes) {
			const strip = cutStrip(image, points);
			const words = await readStrip(strip);
			if (words.length > 0) lines.push({ corners: points, ...measureInk(strip, words) });
		}
		return lines;
	};
}
