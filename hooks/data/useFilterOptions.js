/** The places and people that history can be narrowed to, past ones included. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { byName } from "../../utils/format.js";
import { recordOptions } from "../../utils/options.js";
import { useAll } from "./useRecords.js";

export function useLocationOptions() {
	const locations = useAll("location");
	return useMemo(
		() =>
			[...locations]
				.sort((a, b) => b.active - a.active || a.createdAt - b.createdAt)
				.map(({ id, name, active }) => ({
					value: id,
					label: active ? name : t("records.deactivatedLocation", { name }),
				})),
		[locations],
	);
}

export function useMemberOptions() {
	const members = useAll("member");
	return useMemo(
		() => recordOptions(members.filter(({ status }) => status !== "invited").sort(byName)),
		[members],
	);
}
