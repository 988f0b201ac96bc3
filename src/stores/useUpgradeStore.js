/** The upgrade that is being offered, if any: a plan's id and the reason for it. */
import { create } from "zustand";

const useUpgradeStore = create((set) => ({ offer: null, close: () => set({ offer: null }) }));

export const offerUpgrade = (plan, reason) => useUpgradeStore.setState({ offer: { plan, reason } });

export default useUpgradeStore;
