import { openScreen } from "../lib/navigation";

export const openVenue = (venue) => openScreen("VenueDetail", { venue });
