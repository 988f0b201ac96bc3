/** Invites: the email, the code and what each refuses. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, MINUTE } from "@awning/core/base/days.js";
import { newEmail, signIn, signUp } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { hash } from "../services/secrets.js";

let waited = 0;
const server = await startScratchServer({ now: () => Date.now() + waited });
after(server.stop);

const NOT_OPEN = { code: "invalid", message: /That invite isn't open/ };
const newOwner = () => signUp(server, { plan: "foodOpsPro" });
const newcomer = (email = newEmail()) => signIn(server, email);
const join = (user, code) => user.http.post("/invites/accept", { code });
const renew = (owner, { member }, body) => owner.http.post(`/members/${member.id}/invite`, body);
const invite = ({ http, locationId }, email) =>
	http.post("/invites", {
		name: "Ben",
		email,
		rights: { sales: true },
		assignments: [{ locationId }],
	});

test("the email names the business, and its link offers the app with the code", async () => {
	const owner = await newOwner();
	const email = newEmail();
	const { code, emailed } = await invite(owner, ` ${email.toUpperCase()}`);
	const [{ to, subject, text }] = server.inbox;
	assert.deepEqual([emailed, to, subject], [true, email, "Join Night Owl on Awning"]);
	assert.match(text, new RegExp(`enter this code: ${code}\n\nThe invite works once, for 7 days`));
	const [link] = text.match(/^http\S+$/m);
	assert.equal(link, `${server.url}/join?code=${code}`);
	const { headers } = await fetch(link, { redirect: "manual" });
	assert.equal(headers.get("location"), `awning://join?code=${code}`);
	const { account } = await (await newcomer(email)).http.post("/invites/accept", { token: link });
	assert.equal(account.businessId, owner.account.businessId);
});

test("an emailed invite works only for its address, which can't be invited twice", async () => {
	const owner = await signUp(server, { plan: "multiStall" });
	const email = newEmail();
	const { code } = await invite(owner, email);
	await assert.rejects(invite(owner, email), /invited as Ben/);
	await assert.rejects(join(await newcomer(), code), /sent to another address/);
	await join(await newcomer(email), code);
	await assert.rejects(invite(owner, email), /already on the team/);
});

test("an invite stands when its email fails, and the owner is told", async (context) => {
	const owner = await newOwner();
	const user = await newcomer();
	context.mock.method(server.context.mailer, "send", () => Promise.reject(new Error("refused")));
	context.mock.method(server.context.logger, "error", () => {});
	const { code, emailed } = await invite(owner, user.account.email);
	assert.equal(emailed, false);
	assert.equal((await join(user, code)).account.businessId, owner.account.businessId);
});

test("a code is stored only as a hash, and no sync carries it", async () => {
	const owner = await newOwner();
	const { code, member } = await invite(owner);
	assert.match(code, /^\w{4}-\w{4}-\w{4}$/);
	const { rows } = await server.context.pool.query(
		"SELECT * FROM invites i JOIN members m ON m.id = i.member_id WHERE m.id = $1",
		[member.id],
	);
	assert.equal(rows[0].code_hash, hash(code.replaceAll("-", "")));
	const known = JSON.stringify([rows, (await owner.records()).all("member")]);
	assert.doesNotMatch(known, new RegExp(code.replaceAll("-", "-?")));
});

test("a code lets in one person, however it is typed, and they can repeat it after a lost reply", async () => {
	const { code, member } = await invite(await newOwner());
	const users = [await newcomer(), await newcomer()];
	const typed = code.toLowerCase().replaceAll("-", " ");
	const tries = await Promise.allSettled(users.map((user) => join(user, typed)));
	const winners = users.filter((_user, index) => tries[index].status === "fulfilled");
	assert.equal(winners.length, 1);
	assert.equal((await join(winners[0], code)).account.memberId, member.id);
});

test("someone who has a business can't join another, and the code stays good", async () => {
	const { code, member } = await invite(await newOwner());
	await assert.rejects(join(await newOwner(), code), /already belongs to a business/);
	assert.equal((await join(await newcomer(), code)).account.memberId, member.id);
});

test("a code works for seven days", async () => {
	const early = await invite(await newOwner());
	const late = await invite(await newOwner());
	waited += 7 * DAY - MINUTE;
	await join(await newcomer(), early.code);
	waited += MINUTE;
	await assert.rejects(join(await newcomer(), late.code), NOT_OPEN);
});

test("an expired invite gives up its place, and needs a free one to be renewed", async () => {
	const owner = await newOwner();
	const expired = await invite(owner);
	waited += 7 * DAY;
	const second = await invite(owner);
	await assert.rejects(renew(owner, expired), { code: "plan" });
	await owner.http.delete(`/members/${second.member.id}`);
	await assert.rejects(join(await newcomer(), second.code), NOT_OPEN);
	const { account } = await join(await newcomer(), (await renew(owner, expired)).code);
	assert.equal(account.memberId, expired.member.id);
});

test("a new code replaces the old, until someone has joined", async () => {
	const owner = await newOwner();
	const user = await newcomer();
	const first = await invite(owner);
	const second = await renew(owner, first);
	await assert.rejects(join(user, first.code), NOT_OPEN);
	await join(user, second.code);
	await assert.rejects(renew(owner, first), /no longer open/);
});

test("an invite that is sent to another address no longer works for the mistyped one", async () => {
	const owner = await newOwner();
	const typed = newEmail();
	const email = newEmail();
	const first = await invite(owner, typed);
	await assert.rejects(renew(owner, first, { email: "ben@" }), /Enter an email/);
	await assert.rejects(renew(owner, first, { email: owner.account.email }), /already on the team/);
	const { code } = await renew(owner, first, { email });
	assert.equal(server.inbox[0].to, email);
	const stranger = await newcomer(typed);
	await assert.rejects(join(stranger, first.code), NOT_OPEN);
	await assert.rejects(join(stranger, code), /another address/);
	assert.equal((await join(await newcomer(email), code)).account.memberId, first.member.id);
});

test("after ten wrong codes, even the right one must wait", async () => {
	const { code } = await invite(await newOwner());
	const user = await newcomer();
	for (let tries = 0; tries < 10; tries++)
		await assert.rejects(join(user, "0000-0000-0000"), NOT_OPEN);
	await assert.rejects(join(user, code), { code: "tooOften" });
});

test("an invite that is retried after a lost reply makes one member, whose latest code works", async () => {
	const owner = await newOwner();
	const details = { name: "Ben", rights: {}, assignments: [], requestId: "once" };
	const lost = await owner.http.post("/invites", details);
	const retried = await owner.http.post("/invites", { ...details, name: "Benny" });
	const staff = (await owner.records()).all("member").filter(({ role }) => role === "staff");
	assert.deepEqual(
		staff.map(({ name }) => name),
		["Benny"],
	);
	const elsewhere = await (await newOwner()).http.post("/invites", details);
	assert.notEqual(elsewhere.member.id, retried.member.id);
	const ben = await newcomer();
	await assert.rejects(join(ben, lost.code), NOT_OPEN);
	await join(ben, retried.code);
	await assert.rejects(owner.http.post("/invites", details), /no longer open/);
});

test("an emailed invite is listed for its address alone, who can join without its code", async () => {
	const owner = await newOwner();
	const email = newEmail();
	const { member } = await invite(owner, email);
	const invited = await newcomer(email);
	const stranger = await newcomer();
	const listFor = async (user) => (await user.http.get("/account/invites")).invites;
	const accept = (user) => user.http.post(`/account/invites/${member.id}`);
	assert.deepEqual(await listFor(stranger), []);
	await assert.rejects(accept(stranger), NOT_OPEN);
	waited += 8 * DAY;
	assert.deepEqual(await listFor(invited), []);
	await assert.rejects(accept(invited), NOT_OPEN);
	await renew(owner, { member });
	assert.deepEqual(await listFor(invited), [{ id: member.id, businessName: "Night Owl" }]);
	await accept(invited);
	assert.equal((await accept(invited)).account.businessId, owner.account.businessId);
	assert.deepEqual(await listFor(invited), []);
});
