import { doorMovesSoon } from "@nightlife/domain/listedHours.js";
import { COLORS } from "../../constants/theme";
import { useCityStore } from "../../stores/cityStore";
import { leanText, newsText } from "../../utils/evidenceWording";
import { doorText } from "../../utils/hoursWording";
import { joined } from "../../utils/wording";
import Typography from "../ui/Typography";

/** The line under a level: its news, which way the venue leans, and a door that moves soon. */
export default function EvidenceNote({ entry, ...props }) {
  const now = useCityStore((state) => state.minute);
  const text = joined(
    newsText(entry, now),
    leanText(entry),
    doorMovesSoon(entry.schedule, entry.minute) && doorText(entry),
  );
  return text ? (
    <Typography variant="strong" color={entry.live ? COLORS.brandDeep : COLORS.ink} {...props}>
      {text}
    </Typography>
  ) : null;
}
