/** Reads a multipart body with one file, `photo`. Routes put it after their guard. */
import multer from "multer";
import { LIMITS, megabytes } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { takePhoto } from "./shares.js";

const read = multer({
	limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 8, fieldSize: 1024 },
}).single("photo");

const refusalFor = (error) =>
	error?.code === "LIMIT_FILE_SIZE"
		? new Refusal("tooLarge", phrase("limits.photoSize", { size: megabytes(LIMITS.imageBytes) }))
		: new Refusal("invalid", phrase("server.photo.sendOne"));

/** The bytes go on `request.file.buffer`, and the other parts on `request.body`. */
export function photoUpload(request, response, next) {
	takePhoto(request);
	read(request, response, (error) => next(error || !request.file ? refusalFor(error) : undefined));
}
