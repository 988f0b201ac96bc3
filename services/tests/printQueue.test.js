/** Jobs reach a printer in turn, and none is sent twice unless a person asks. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStore } from "zustand/vanilla";
import { setReader } from "@awning/core/language/messages.js";
import { messageOf } from "@awning/core/language/stored.js";
import { asInterrupted, createPrintQueue } from "../printQueue.js";

function setUp(jobs = []) {
	const store = createStore(() => ({ jobs }));
	const printer = { isOn: true, tried: [], reported: [] };
	const queue = createPrintQueue(store, {
		async send({ id }) {
			printer.tried.push(id);
			if (!printer.isOn) throw new Error("It is off.");
		},
		onFailure: ({ id }, why) => printer.reported.push(`${id}: ${why}`),
	});
	return { queue, printer, store, jobs: () => store.getState().jobs };
}

test("jobs print in order, and a double tap prints one", async () => {
	const { queue, printer, jobs } = setUp();
	const added = ["a", "a", "b"].map((id) => queue.add({ id }));
	assert.deepEqual(printer.tried, [], "nothing is sent within the sale's own turn");
	await Promise.all(added);
	assert.deepEqual(printer.tried, ["a", "b"]);
	assert.deepEqual(jobs(), []);
});

test("a failed job says so, holds up no other, and is sent again only when asked", async () => {
	const { queue, printer, jobs } = setUp();
	printer.isOn = false;
	await queue.add({ id: "a" });
	printer.isOn = true;
	await queue.add({ id: "b" });
	assert.deepEqual(printer.reported, ["a: It is off."]);
	assert.deepEqual(jobs(), [{ id: "a", failure: { message: "It is off." } }]);
	await queue.add(jobs()[0]);
	assert.deepEqual(printer.tried, ["a", "b", "a"]);
	assert.deepEqual(jobs(), []);
});

test("a job that a restart cut short is listed, and not sent", async () => {
	const { queue, printer, jobs } = setUp(asInterrupted([{ id: "a" }]));
	await queue.add({ id: "b" });
	assert.deepEqual(printer.tried, ["b"]);
	assert.match(jobs()[0].failure.message, /Check whether it came out/);
	queue.dismissFailed();
	assert.deepEqual(jobs(), []);
});

test("a waiting job isn't printed once another account has the phone", async () => {
	const { queue, printer, store } = setUp();
	const added = queue.add({ id: "a" });
	store.setState({ jobs: [] });
	await added;
	assert.deepEqual(printer.tried, []);
});

test("a stored failure is read in the language of the moment", (context) => {
	const [{ failure }] = JSON.parse(JSON.stringify(asInterrupted([{ id: "a" }])));
	setReader({ language: "es" });
	context.after(() => setReader({ language: "en" }));
	assert.equal(messageOf(failure), "La app se cerró antes. Revisa si se imprimió.");
});
