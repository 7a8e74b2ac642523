import { COLORS } from "../../constants/theme";
import { useCityStore } from "../../stores/cityStore";
import { leanText, newsText } from "../../utils/evidenceWording";
import { joined } from "../../utils/wording";
import Typography from "../ui/Typography";

/** The line under a level: how fresh it is, what one person said, or which way the venue leans. */
export default function EvidenceNote({ entry, ...props }) {
  const now = useCityStore((state) => state.minute);
  const text = joined(newsText(entry, now), leanText(entry));
  return text ? (
    <Typography variant="strong" color={entry.live ? COLORS.brandDeep : COLORS.ink} {...props}>
      {text}
    </Typography>
  ) : null;
}
