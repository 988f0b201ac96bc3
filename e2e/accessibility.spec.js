/**
 * Walks each tour on its own copy of the demo stall, and checks every screen and sheet on the way.
 * With `SCREENSHOTS` set to a folder, it also saves a picture of each. A tour is handed the demo
 * owner's phone, unless it exports `opensDemo = false`.
 */
import { readdirSync } from "node:fs";
import { TEST_LOGINS } from "../dev/demo/testLogins.js";
import { expect, test } from "./support/fixtures.js";
import { findFaults } from "./support/inspect.js";

const SETTLE_TIME = 300;
const LOOKS = {
	"phone-dark": {
		viewport: { width: 360, height: 740 },
		appearance: { mode: "dark", textSize: "normal" },
	},
	"phone-light-largest": {
		viewport: { width: 360, height: 740 },
		appearance: { mode: "light", textSize: "largest" },
	},
	"tablet-dark-largest": {
		viewport: { width: 1024, height: 768 },
		appearance: { mode: "dark", textSize: "largest" },
	},
};

test.use({ template: ({ demoTemplate }, provide) => provide(demoTemplate) });

for (const file of readdirSync(new URL("tours", import.meta.url))) {
	const name = file.replace(".js", "");
	const { default: tour, opensDemo = true } = await import(`./tours/${file}`);
	for (const look of Object.keys(LOOKS)) {
		// Half-way through a fade, any text has too little contrast.
		const options = { ...LOOKS[look], reducedMotion: "reduce" };
		test(`${name} screens are accessible: ${look}`, async ({ openPhone, server }) => {
			const page = opensDemo ? await openPhone({ account: TEST_LOGINS[0] }, options) : null;
			async function visit(stop, shown = page) {
				await shown.waitForTimeout(SETTLE_TIME);
				if (process.env.SCREENSHOTS)
					await shown.screenshot({
						path: `${process.env.SCREENSHOTS}/${look}/${name}-${stop}.png`,
					});
				expect.soft(await findFaults(shown), stop).toEqual([]);
			}
			await tour(page, visit, {
				server,
				openPhone: (actor, own) => openPhone(actor, { ...options, ...own }),
			});
		});
	}
}
