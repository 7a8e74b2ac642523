import { memo } from "react";
import { useTranslation } from "react-i18next";
import UserDot from "../UserDot";
import ViewMarker from "./ViewMarker";

const CENTRED = { x: 0.5, y: 0.5 };

function UserMarker({ position }) {
  const { t } = useTranslation();
  return (
    <ViewMarker
      point={position}
      anchor={CENTRED}
      tappable={false}
      accessibilityLabel={t("map.you")}
    >
      <UserDot />
    </ViewMarker>
  );
}

export default memo(UserMarker);
