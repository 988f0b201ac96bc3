/** Reads a JSON body. Routes put it after their guard, so strangers can't send large ones. */
import express from "express";

export const jsonBody = (limit = 256 * 1024) => express.json({ limit });
