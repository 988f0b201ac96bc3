/** Finds a photo: on the phone while it waits there, and otherwise on the server. */
import { useEffect, useState } from "react";
import mediaService from "../../services/mediaService.js";
import { localPhotoUri } from "../../src/stores/usePhotoStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import useSyncStore from "../../src/stores/useSyncStore.js";

const FAILURES = { missing: "notUploaded", unreachable: "offline", timeout: "offline" };

const anotherTry = ({ attempt }) => ({ attempt: attempt + 1, status: "loading", source: null });

/**
 * `status` is loading, shown, notUploaded, offline or failed. `image` holds the props of an image,
 * or is null while there is nothing to draw. Mount it anew for another photo.
 */
export function usePhoto(photoId) {
	const memberId = useSessionStore(({ account }) => account?.memberId);
	const [{ attempt, status, source }, setState] = useState(anotherTry({ attempt: 0 }));
	const hasFailed = status !== "loading" && status !== "shown";
	const retry = () => setState(anotherTry);
	const settle = (outcome) =>
		setState((state) =>
			state.attempt === attempt && state.status !== outcome ? { ...state, status: outcome } : state,
		);

	useEffect(() => {
		const show = (uri) =>
			setState((state) => ({
				...state,
				source: uri ? { uri } : mediaService.sourceOf(photoId, memberId),
			}));
		localPhotoUri(photoId).then(show, () => show(null));
	}, [photoId, memberId, attempt]);

	useEffect(() => {
		if (!hasFailed) return undefined;
		return useSyncStore.subscribe(({ lastSyncAt }, before) => {
			if (lastSyncAt && lastSyncAt !== before.lastSyncAt) setState(anotherTry);
		});
	}, [hasFailed]);

	async function onError() {
		// The phone's own file goes once it is uploaded.
		if (!source.headers) return (await localPhotoUri(photoId)) ? settle("failed") : retry();
		const failure = await mediaService.check(photoId).catch((error) => error);
		return settle(FAILURES[failure?.code] ?? "failed");
	}

	const image = source && !hasFailed ? { source, onLoad: () => settle("shown"), onError } : null;
	return { status, hasFailed, image, retry };
}
