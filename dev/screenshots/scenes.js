import { BOARD_SCENES } from "./boardScenes.js";
import { CHANGE_SCENES } from "./changeScenes.js";
import { EVERYDAY_SCENES } from "./everydayScenes.js";
import { FEED_SCENES } from "./feedScenes.js";
import { LATER_SCENES } from "./laterScenes.js";
import { MONEY_SCENES } from "./moneyScenes.js";
import { OPERATOR_SCENES } from "./operatorScenes.js";
import { RESERVATION_SCENES } from "./reservationScenes.js";
import { SALES_SCENES } from "./salesScenes.js";
import { SEARCH_SCENES } from "./searchScenes.js";
import { TROUBLE_SCENES } from "./troubleScenes.js";
import { WRITE_SCENES } from "./writeScenes.js";

/** In the order of play: the last ones change the demo restaurant. */
export const SCENES = {
	...EVERYDAY_SCENES,
	...BOARD_SCENES,
	...SEARCH_SCENES,
	...SALES_SCENES,
	...RESERVATION_SCENES,
	...FEED_SCENES,
	...LATER_SCENES,
	...MONEY_SCENES,
	...CHANGE_SCENES,
	...OPERATOR_SCENES,
	...WRITE_SCENES,
	...TROUBLE_SCENES,
};
