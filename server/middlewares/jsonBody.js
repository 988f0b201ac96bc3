/** Reads a JSON body. Routes put it after their guard, so strangers can't send large ones. */
import express from "express";
import { takeBytes } from "./shares.js";

/** Runs on the bytes before they are parsed, which is what fills the heap. */
function verify(request, response, bytes) {
	if (request.session) takeBytes(request, bytes.length);
}

export const jsonBody = (limit = 256 * 1024) => express.json({ limit, verify });
