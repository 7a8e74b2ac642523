import { useTranslation } from "react-i18next";
import { CloudOffIcon } from "../../constants/icons";
import { useCityStore } from "../../stores/cityStore";
import { selectIsStale, useConnectionStore } from "../../stores/connectionStore";
import { momentText } from "../../utils/wording";
import Callout from "../ui/Callout";

export default function StaleBanner({ style }) {
  const { t } = useTranslation();
  const stale = useConnectionStore(selectIsStale);
  const time = useCityStore(
    ({ scores, updatedAt, city }) => stale && scores && momentText(updatedAt, city.timezone),
  );
  return time ? (
    <Callout
      tone="caution"
      icon={CloudOffIcon}
      text={t("common.lastUpdated", { time })}
      style={style}
    />
  ) : null;
}
