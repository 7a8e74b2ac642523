import { useTranslation } from "react-i18next";
import { CloudOffIcon } from "../../constants/icons";
import { useNight } from "../../hooks/useNight";
import { useCityStore } from "../../stores/cityStore";
import { useConnectionStore } from "../../stores/connectionStore";
import { momentText } from "../../utils/wording";
import Callout from "../ui/Callout";

/** For the city on screen, unless another is named. */
export default function StaleBanner({ cityId, style }) {
  const { t } = useTranslation();
  const { city, updatedAt, failure } = useNight(useCityStore((state) => cityId ?? state.cityId));
  const isCutOff = useConnectionStore((state) => !state.reachable || state.slowCalls > 0);
  if (!city || !updatedAt || !(isCutOff || failure)) return null;
  const text = t("common.lastUpdated", { time: momentText(updatedAt, city.timezone) });
  return <Callout tone="caution" icon={CloudOffIcon} text={text} style={style} />;
}
