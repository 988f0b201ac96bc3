/** A new phone that has only the menu, a restore, and a server that is behind the app. */
import { dumpBusiness } from "../../dev/harness/backup.js";
import { openTeaStall } from "../../server/tests/support/teaStall.js";
import {
	badge,
	button,
	expectBadge,
	expectSynced,
	field,
	goTo,
	tab,
	text,
} from "../support/screens.js";
import { sell } from "../support/selling.js";
import { restart, store, storedKeys } from "../support/storage.js";

const PULL = /\/sync\?/;

/** Changes the answers to pulls. Once one has said that there is `more`, no other gets through. */
async function changePulls(page, changes) {
	let pulls = 0;
	await page.route(PULL, async (route) => {
		if (++pulls > 1 && changes.more) return route.abort();
		const response = await route.fetch();
		return route.fulfill({ response, json: { ...(await response.json()), ...changes } });
	});
}

export const opensDemo = false;

export default async function tour(demoPage, visit, { server, openPhone }) {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const page = await openPhone(owner);
	await expectSynced(page);
	const restore = await dumpBusiness(server, owner.account.businessId);

	await changePulls(page, { more: true });
	const [manifest] = await storedKeys(page, "/copy/manifest");
	await store(page, [[manifest, "{ damaged"]]);
	await restart(page);
	await text(page, "Today's figures are on their way").waitFor();
	await visit("menu-only", page);
	await button(page, "Start selling").click();
	await sell(page, ["Tea"]);
	await page.unroute(PULL);
	await badge(page).click();
	await button(page, "Sync now").click();
	await text(page, "Nothing waiting").waitFor();

	await goTo(page, "More", "Staff", "Invite staff");
	await field(page, "Display name").fill("Ben");
	await tab(page, "By code").click();
	await button(page, "Make code").click();
	await button(page.getByRole("dialog"), "Close").click();
	await goTo(page, "Home");
	await expectSynced(page);
	await restore();
	await restart(page);
	await expectBadge(page, "Restored");
	await visit("restored-badge", page);
	await badge(page).click();
	await text(page, "Staff invite").waitFor();
	await visit("restored", page);

	await changePulls(page, { protocol: 1 });
	await button(page, "Sync now").click();
	await text(page, /newer than its server/).waitFor();
	await visit("server-behind", page);
	await goTo(page, "Home");
	await visit("server-behind-badge", page);
	await page.unrouteAll({ behavior: "ignoreErrors" });
}
