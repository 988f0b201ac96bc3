/** The photos of a scan that are still on this phone, each as `{ id, uri }`. */
import { useEffect, useState } from "react";
import { localPhotoUri } from "../../src/stores/usePhotoStore.js";
import { showFailure } from "../forms/useAction.js";

const findPage = async (id) => ({ id, uri: await localPhotoUri(id) });

export function useScanPages(pageIds) {
	const [pages, setPages] = useState([]);
	useEffect(() => {
		let isCurrent = true;
		Promise.all(pageIds.map(findPage)).then((found) => {
			if (isCurrent) setPages(found.filter((page) => page.uri));
		}, showFailure);
		return () => {
			isCurrent = false;
		};
	}, [pageIds]);
	return pages;
}
