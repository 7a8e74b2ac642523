import { useTranslation } from "react-i18next";
import { ClockIcon, RadioIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import Tag from "../ui/Tag";

/** Says when the map shows no live crowd: at a later hour, or now for want of reports. */
export default function EvidenceBadge({ ahead, nothingLive }) {
  const { t } = useTranslation();
  if (ahead) return <Tag icon={ClockIcon} label={t("wheel.forecast")} colors={TONES.solid} />;
  return nothingLive && <Tag icon={RadioIcon} label={t("map.nothingLive")} />;
}
