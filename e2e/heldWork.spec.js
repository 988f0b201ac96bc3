/** Work that waits for the owner, photos that are slow to resize, and what staff may change in cash-up. */
import { businessDay } from "@awning/core/base/days.js";
import { hire } from "../dev/harness/actors.js";
import { drawProof } from "../server/tests/support/photos.js";
import { openTeaStall, teaSale } from "../server/tests/support/teaStall.js";
