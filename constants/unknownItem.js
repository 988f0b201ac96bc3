/** Stands in for an item that the server knows of and this phone has yet to pull. */
import { phrase, translated } from "@awning/core/language/messages.js";

export const UNKNOWN_ITEM = translated({ name: phrase("ui.unknownItem"), unit: "" });
