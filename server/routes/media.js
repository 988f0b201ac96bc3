/** Uploading and reading proof and receipt photos. */
import { Router } from "express";
import { id, parse } from "@awning/core/base/fields.js";
import { attachmentSchema, photoPath } from "@awning/core/sync/photos.js";
import { photoUpload } from "../middlewares/photoUpload.js";
import { readPhoto, savePhoto } from "../services/media/photos.js";

export default (context, guards) =>
	Router()
		.post(
			"/media",
			guards.memberOrFormer,
			photoUpload,
			async ({ session, body, file }, response) => {
				await context.spend("photosPerBusiness", session.businessId);
				const attachment = parse(attachmentSchema, body);
				await savePhoto(context, session, attachment, file.buffer);
				response.json({ path: photoPath(attachment.id) });
			},
		)
		.get("/media/:id", guards.member, async ({ session, params }, response) => {
			const jpeg = await readPhoto(context, session, parse(id, params.id));
			response.type("jpeg").send(jpeg);
		});
