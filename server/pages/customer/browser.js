/** Runs in the customer's browser: keeps the page current, and chimes for their number. */
const FIRST_RETRY = 1000;
const LAST_RETRY = 30_000;
const NOTES = [1175, 1568, 1175, 1568];
const TICKET = /^#([A-Z]{1,4}\d{1,6})-\d{4}$/;

const page = document.querySelector("main");
const part = (id) => document.getElementById(id);
const numberLinks = () => [...part("numbers").querySelectorAll("a")];
const ignore = () => {};

let audio;
let followed = {};
let stream;
let nextTry;
let retryDelay = FIRST_RETRY;

function chime() {
	navigator.vibrate?.([300, 150, 300]);
	NOTES.forEach((frequency, index) => {
		const at = audio.currentTime + index * 0.25;
		const note = new OscillatorNode(audio, { frequency });
		const volume = new GainNode(audio, { gain: 0.6 });
		volume.gain.setTargetAtTime(0, at, 0.2);
		note.connect(volume).connect(audio.destination);
		note.start(at);
		note.stop(at + 1.5);
	});
}

// A phone that sleeps can't chime, and a tablet that sleeps shows no numbers.
function stayAwake() {
	if (followed.isWaiting || !part("own")) navigator.wakeLock?.request().catch(ignore);
}

/** A browser allows sound only after a tap. */
function allowSound() {
	if (navigator.audioSession) navigator.audioSession.type = "playback";
	audio ??= new AudioContext();
	audio.onstatechange = showOwnOrder;
	audio.resume().then(showOwnOrder).then(stayAwake);
}

function showOwnOrder() {
	if (!part("own")) return;
	const { hash } = location;
	const number = TICKET.exec(hash)?.[1];
	const link = numberLinks().find((other) => other.hash === hash);
	const before = followed.hash === hash ? followed.stage : null;
	const wasSeen = before && before !== "unseen";
	const stage = link?.closest("section").id ?? (wasSeen ? "left" : "unseen");
	const isWaiting = Boolean(number) && (stage === "preparing" || stage === "unseen");
	const canChime = audio?.state === "running";
	followed = { hash, stage, isWaiting };

	for (const other of numberLinks()) other.setAttribute("aria-current", other === link);
	part("own").hidden = !number;
	part("pick").hidden = Boolean(number) || numberLinks().length === 0;
	part("chimeOff").hidden = !isWaiting || canChime;
	part("chimeOn").hidden = !isWaiting || !canChime;
	if (stage === before) return;

	part("own").dataset.stage = stage;
	part("ownNumber").textContent = number;
	for (const line of page.querySelectorAll("[data-when]")) {
		line.hidden = line.dataset.when !== stage;
	}
	if (!before || stage === "ready") part("own").scrollIntoView({ block: "nearest" });
	if (before && stage === "ready" && canChime) chime();
}

async function renewMenu() {
	const reply = await fetch(location.href);
	const fresh = new DOMParser().parseFromString(await reply.text(), "text/html");
	for (const newer of fresh.querySelectorAll("[data-renewed]")) part(newer.id).replaceWith(newer);
	page.dataset.edition = fresh.querySelector("main").dataset.edition;
	if (!reply.ok) lose();
}

function show({ numbers, quiet, edition }) {
	part("quiet").textContent = quiet;
	const focused = numberLinks().find((link) => link === document.activeElement)?.hash;
	part("numbers").innerHTML = numbers;
	numberLinks()
		.find(({ hash }) => hash === focused)
		?.focus({ preventScroll: true });
	showOwnOrder();
	if (edition !== page.dataset.edition) renewMenu().catch(lose);
}

function after(delay, action) {
	clearTimeout(nextTry);
	nextTry = setTimeout(action, delay);
}

// A lost signal can leave the stream open and silent.
const expectHeartbeat = () => after(2.5 * page.dataset.heartbeat, lose);

function lose() {
	stream.close();
	part("offline").hidden = false;
	// A crowd that was cut off together shouldn't all come back at once.
	after(retryDelay * (1 + Math.random()), connect);
	retryDelay = Math.min(2 * retryDelay, LAST_RETRY);
}

function connect() {
	stream?.close();
	stream = new EventSource(`${location.pathname}/live`);
	expectHeartbeat();
	stream.onerror = lose;
	stream.addEventListener("beat", () => {
		retryDelay = FIRST_RETRY;
		expectHeartbeat();
	});
	stream.addEventListener("update", ({ data }) => {
		part("offline").hidden = true;
		show(JSON.parse(data));
	});
	stream.addEventListener("gone", () => {
		stream.close();
		location.reload();
	});
}

addEventListener("hashchange", showOwnOrder);
addEventListener("offline", lose);
addEventListener("online", connect);
document.addEventListener("visibilitychange", () => {
	if (document.hidden) return;
	connect();
	stayAwake();
});
page.addEventListener("click", ({ target }) => {
	if (part("own") && target.closest("#numbers a, #chimeOff")) allowSound();
});

if (part("own") && TICKET.test(location.hash)) part("servingTab").checked = true;
showOwnOrder();
stayAwake();
connect();
