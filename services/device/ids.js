/** Ids made on the phone: 95 random bits, so two phones offline never make the same one. */
import { getRandomValues } from "expo-crypto";
import { customRandom } from "nanoid";

const ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
const LENGTH = 16;

const generate = customRandom(ALPHABET, LENGTH, (size) => getRandomValues(new Uint8Array(size)));

// nanoid reads an argument as a length, which `list.map(newId)` would pass it.
export const newId = () => generate();
