/** fast-check, drawing the same inputs on every run. `PROPERTY_SEED` makes it draw others. */
import fc from "fast-check";

const seed = Number(process.env.PROPERTY_SEED ?? 20_270_109);
if (!Number.isInteger(seed)) throw new Error("PROPERTY_SEED must be a whole number.");

fc.configureGlobal({ seed });

export default fc;
