import { useTranslation } from "react-i18next";
import { ClockIcon, RadioIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { selectStep, useCityStore } from "../../stores/cityStore";
import Tag from "../ui/Tag";

/** Says when the map shows no live crowd: at a later hour, or now for want of reports. */
export default function EvidenceBadge({ nothingLive }) {
  const { t } = useTranslation();
  const ahead = useCityStore((state) => selectStep(state) > 0);
  if (ahead) return <Tag icon={ClockIcon} label={t("wheel.forecast")} colors={TONES.solid} />;
  return nothingLive && <Tag icon={RadioIcon} label={t("map.nothingLive")} />;
}
