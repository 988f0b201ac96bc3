/** Whether the stall has begun to check its allergens. */
import { tracksAllergens } from "@awning/core/catalogue/allergens.js";
import { useAll } from "../data/useRecords.js";

export const useTracksAllergens = () => tracksAllergens(useAll("product"));
