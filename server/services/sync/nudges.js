/** Tells a business's phones and pages, on any server process, that something changed. No data. */
import { createAdapter } from "@socket.io/postgres-adapter";
import { Server } from "socket.io";
import { createListeningPool } from "../../db/listeningPool.js";
import { findSession } from "../accounts/sessions.js";

// In a rush, one message to the other processes carries all the nudges of a few milliseconds.
const RELAY_PAUSE = 10;

export function createNudges(httpServer, { pool, logger, livePages }) {
	const io = new Server(httpServer, {
		serveClient: false,
		transports: ["websocket"],
		maxHttpBufferSize: 1024,
	});
	const errorHandler = (error) => logger.warn({ reason: error.message }, "nudges interrupted");
	const listeningPool = createListeningPool(pool, errorHandler);
	io.adapter(createAdapter(listeningPool, { errorHandler }));
	io.use(async (socket, next) => {
		const session = await findSession({ pool }, socket.handshake.auth.token).catch(errorHandler);
		if (session?.member?.status !== "active") return next(new Error("Sign in again."));
		socket.join([session.businessId, session.userId, session.memberId, session.tokenHash]);
		return next();
	});
	const tellOwnPhones = (businessId, sender) =>
		io.of("/").adapter.rooms.has(businessId) &&
		io.local.to(businessId).except(sender).emit("changed");
	function tellThisProcess(businessId, sender) {
		tellOwnPhones(businessId, sender);
		livePages.noteChange(businessId);
	}
	io.on("changed", (nudges) => nudges.forEach((nudge) => tellThisProcess(...nudge)));

	function dismissOwnPhones(room, spared) {
		tellThisProcess(room, spared);
		io.local.in(room).except(spared).disconnectSockets(true);
	}
	io.on("dismissed", dismissOwnPhones);

	const unrelayed = [];
	let pause = null;
	function relay() {
		pause = unrelayed.length > 0 ? setTimeout(relay, RELAY_PAUSE) : null;
		if (pause) io.serverSideEmit("changed", unrelayed.splice(0));
	}

	return {
		/** The session that made the change needs no telling. */
		send(businessId, senderTokenHash = []) {
			// A plain broadcast would make this process's phones wait for the trip through PostgreSQL.
			tellThisProcess(businessId, senderTokenHash);
			unrelayed.push([businessId, senderTokenHash]);
			pause ??= setImmediate(relay);
		},
		/**
		 * Closes the sockets of a business, user or member by id, or of one session by its token's hash.
		 * A last nudge makes each phone sync, and so learn why.
		 */
		dismiss(room, sparedTokenHash = []) {
			dismissOwnPhones(room, sparedTokenHash);
			io.serverSideEmit("dismissed", room, sparedTokenHash);
		},
		/** Also closes the HTTP server, once its requests have been answered. */
		close: () => io.close().then(listeningPool.end),
	};
}
