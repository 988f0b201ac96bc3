/** The business, who is using it, and when. */
import { useMemo } from "react";
import { businessDay } from "@awning/core/base/days.js";
import { hasFeature, historyStart, planWith } from "@awning/core/team/plans.js";
import { can } from "@awning/core/team/rights.js";
import useLockStore from "../../src/stores/useLockStore.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import { now } from "../../src/stores/useSyncStore.js";
import { offerUpgrade } from "../../src/stores/useUpgradeStore.js";
import { useRecord, useSynced } from "../data/useRecords.js";

export const useBusiness = () => useSynced(({ records }) => records.business);

export const useMember = () =>
	useRecord(
		"member",
		useSessionStore(({ account }) => account?.memberId),
	);

export const useIsLocked = () => useLockStore((state) => state.isLocked);

/** Whoever holds a locked phone has the sales right alone. */
export function useCan(right) {
	const isLocked = useIsLocked();
	return can(useMember(), right) && (right === "sales" || !isLocked);
}

/** Today's business day, which turns over by itself. */
export const useToday = () => useSynced(({ records }) => businessDay(now(), records.business));

/** The earliest day that the plan shows, or null when it shows them all. */
export const useHistoryStart = () => historyStart(useBusiness(), useToday());

/** Whether the plan has a feature, the name of the plan that does, and `offer` to propose that. */
export function useFeature(feature) {
	const allowed = useSynced(({ records }) => hasFeature(records.business, feature));
	return useMemo(() => {
		const plan = planWith(feature);
		return { allowed, planName: plan.name, offer: () => offerUpgrade(plan.id) };
	}, [allowed, feature]);
}

/** True when the phone has no network, or the last sync didn't reach the server. */
export const useIsOffline = () =>
	useSynced(({ isConnected, error }) => !isConnected || Boolean(error && error.code !== "storage"));
