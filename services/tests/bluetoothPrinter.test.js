/** Our side of Bluetooth printing, over a stand-in that follows react-native-ble-manager's types. */
import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { createBluetoothPrinter } from "../device/bluetoothPrinter.js";

const BYTES = Uint8Array.of(27, 64);
const channel = (service, characteristic, property) => ({
	service,
	characteristic,
	properties: { [property]: property },
});
const DEVICE_NAME = channel("1800", "2a00", "Write");

function setUp(characteristics, differences) {
	const radio = {
		start: async () => {},
		checkState: async () => "on",
		connect: async () => {},
		retrieveServices: async () => ({ characteristics }),
		write: mock.fn(async () => {}),
		writeWithoutResponse: mock.fn(async () => {}),
		disconnect: mock.fn(async () => {}),
		...differences,
	};
	return { radio, printer: createBluetoothPrinter(radio, async () => {}) };
}

for (const [service, characteristic, property, call] of [
	["18F0", "2AF1", "Write", "write"],
	["0000ff00-0000-1000-8000-00805f9b34fb", "ff02", "WriteWithoutResponse", "writeWithoutResponse"],
]) {
	test(`bytes go to the printing channel of service ${service}`, async () => {
		const status = channel(service, "2af0", "Notify");
		const { radio, printer } = setUp([
			DEVICE_NAME,
			status,
			channel(service, characteristic, property),
		]);
		await printer.print("id", BYTES);
		assert.deepEqual(
			radio[call].mock.calls.map((made) => made.arguments),
			[["id", service, characteristic, [27, 64]]],
		);
	});
}

test("nothing is written to a device that isn't a printer", async () => {
	const { radio, printer } = setUp([DEVICE_NAME]);
	await assert.rejects(printer.print("id", BYTES), /can't print on this device/);
	assert.equal(radio.write.mock.callCount(), 0);
});

test("Bluetooth that is off or refused is explained", async () => {
	const inState = (state) => setUp([], { checkState: async () => state }).printer;
	await assert.rejects(inState("off").print("id", BYTES), /Turn on this phone's Bluetooth/);
	await assert.rejects(inState("unauthorized").search(), /Allow Awning to use Bluetooth/);
});

test("a printer that answers too late is let go, and gets nothing", async (t) => {
	t.mock.timers.enable({ apis: ["setTimeout"] });
	const connect = () => new Promise((resolve) => setTimeout(resolve, 30_000));
	const { radio, printer } = setUp([channel("18f0", "2af1", "Write")], { connect });
	const refused = assert.rejects(printer.print("id", BYTES), /on and near/);
	await settle();
	t.mock.timers.tick(30_000);
	await refused;
	await settle();
	assert.equal(radio.disconnect.mock.callCount(), 1);
	assert.equal(radio.write.mock.callCount(), 0);
});

test("a search lists named devices, nearest first", async (t) => {
	t.mock.timers.enable({ apis: ["setTimeout"] });
	const getDiscoveredPeripherals = async () => [
		{ id: "far", name: "PT-210", rssi: -80 },
		{ id: "nameless", rssi: -30, advertising: {} },
		{ id: "near", rssi: -40, advertising: { localName: "MTP-II" } },
	];
	const found = setUp([], { scan: async () => {}, getDiscoveredPeripherals }).printer.search();
	await settle();
	t.mock.timers.tick(4000);
	assert.deepEqual(await found, [
		{ id: "near", name: "MTP-II" },
		{ id: "far", name: "PT-210" },
	]);
});
