/** Receipt printers over Bluetooth Low Energy. */
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

const SEARCH_SECONDS = 4;
const RADIO_CHECKS = 20;
const RADIO_CHECK_MS = 500;
const CONNECT_MS = 10_000;
const PRINT_MS = 60_000;

// There is no standard service for printing. These are the ones that makers of such printers use.
const PRINTING_SERVICE = /^((0000)?(18f0|ff00|ffe0|fff0)(-|$)|e7810a71-|49535343-fe7d-)/i;
// In the last of them, this characteristic can be written to but is for settings.
const SETTINGS_CHANNEL = /^49535343-(?!8841)/i;

export const NOT_ALLOWED = phrase("device.printer.allowBluetooth");
const RADIO_FAULTS = {
	unauthorized: NOT_ALLOWED,
	unsupported: phrase("device.printer.noBluetooth"),
};

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The library fails with codes and, on iOS, waits for ever for a printer that is off. */
function within(ms, work, failure) {
	let timer;
	return new Promise((resolve, reject) => {
		const fail = () => reject(new Refusal("printer", failure));
		timer = setTimeout(fail, ms);
		work.then(resolve, fail);
	}).finally(() => clearTimeout(timer));
}

/** `radio` is react-native-ble-manager. Expo Go lacks it, so the production entry hands it in. */
export function createBluetoothPrinter(radio, requirePermission) {
	let started;

	async function requireRadio() {
		await requirePermission();
		// Starting is what makes iOS ask, so it waits until a printer is wanted.
		await (started ??= radio.start({ showAlert: false }));
		let state = await radio.checkState();
		for (let check = 0; state === "unknown" && check < RADIO_CHECKS; check++) {
			await pause(RADIO_CHECK_MS);
			state = await radio.checkState();
		}
		if (state !== "on")
			throw new Refusal("printer", RADIO_FAULTS[state] ?? phrase("device.printer.bluetoothOff"));
	}

	async function connect(id) {
		await radio.connect(id);
		const { characteristics = [] } = await radio.retrieveServices(id);
		return characteristics.find(
			({ service, characteristic, properties }) =>
				PRINTING_SERVICE.test(service) &&
				!SETTINGS_CHANNEL.test(characteristic) &&
				(properties.Write || properties.WriteWithoutResponse),
		);
	}

	/** A write that is answered can't overrun the printer, so it is used where it is offered. */
	const write = (id, { service, characteristic, properties }, bytes) =>
		properties.Write
			? radio.write(id, service, characteristic, [...bytes])
			: radio.writeWithoutResponse(id, service, characteristic, [...bytes]);

	return {
		/** Named devices as `{ id, name }`, nearest first. Many printers don't say that they are one. */
		async search() {
			await requireRadio();
			const scan = radio.scan({ seconds: SEARCH_SECONDS });
			await within(CONNECT_MS, scan, phrase("device.printer.searchFailed"));
			await pause(SEARCH_SECONDS * 1000);
			const devices = await radio.getDiscoveredPeripherals();
			return devices
				.sort((a, b) => b.rssi - a.rssi)
				.map(({ id, name, advertising }) => ({ id, name: name || advertising?.localName }))
				.filter(({ name }) => name);
		},

		async print(id, bytes) {
			await requireRadio();
			try {
				const channel = await within(CONNECT_MS, connect(id), phrase("device.printer.notFound"));
				if (!channel) throw new Refusal("printer", phrase("device.printer.unsuitable"));
				await within(PRINT_MS, write(id, channel, bytes), phrase("device.printer.stopped"));
			} catch (error) {
				// Otherwise what is still to be sent could come out later, beside its reprint.
				radio.disconnect(id).catch(() => {});
				throw error;
			}
		},
	};
}
