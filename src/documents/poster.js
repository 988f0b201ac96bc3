/** The poster that leads to a location's page for customers. */
import { t } from "@awning/core/language/messages.js";
import { centred } from "./ledgerText.js";

export const posterDocument = (location, link, { records }) => ({
	title: t("customerPage.posterTitle", { location: location.name }),
	poster: true,
	sections: [
		[centred(records.business.name, { large: true }), centred(location.name)],
		[{ ...centred(t("customerPage.posterInvite"), { bold: true }), link }],
	],
});
