/** The server's settings, from the environment or a `.env` file. */
import { existsSync } from "node:fs";
import { z } from "zod";
import { PLANS } from "@awning/core/team/plans.js";

const PLAN_IDS = PLANS.map(({ id }) => id);

const address = (protocol, example) =>
	z.url({ protocol, error: `must be an address such as ${example}` });
const count = (most) =>
	z.coerce.number("must be a number").int("must be a whole number").min(0).max(most);

const SETTINGS = z.object({
	DATABASE_URL: z
		.string("must be set, such as postgres://user:password@localhost:5432/awning")
		.regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
	SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
	MAIL_FROM: z
		.string("must be set, such as Awning <hello@example.com>")
		.includes("@", "must hold an email address"),
	PUBLIC_URL: address(/^https?$/, "https://api.example.com").transform((url) =>
		url.replace(/\/$/, ""),
	),
	HOST: z.string().default("127.0.0.1"),
	PORT: count(65_535).default(4000),
	PROXIES: count(10).default(1),
	LOG_LEVEL: z
		.enum(["debug", "info", "warn", "error"], "must be debug, info, warn or error")
		.default("info"),
	STARTING_PLAN: z.enum(PLAN_IDS, `must be one of ${PLAN_IDS.join(", ")}`).default("free"),
	MENU_MODEL_FOLDER: z.string().optional(),
});

/** The named settings, or all of them. Throws one line for each that is missing or wrong. */
export function readSettings(...names) {
	if (existsSync(".env")) process.loadEnvFile();
	const schema =
		names.length > 0
			? SETTINGS.pick(Object.fromEntries(names.map((name) => [name, true])))
			: SETTINGS;
	const { data, error } = schema.safeParse(
		Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
	);
	if (error)
		throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join("\n"));
	return data;
}
