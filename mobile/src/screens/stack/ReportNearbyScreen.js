import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { REPORT_RANGE_M, venuesInReportRange } from "@nightlife/domain/limits.js";
import SettingsButton, { isFixedInSettings } from "../../components/venue/SettingsButton";
import VenueSheet from "../../components/venue/VenueSheet";
import { MapPinOffIcon } from "../../constants/icons";
import { startReport } from "../../flows/reporting";
import { useShownNight } from "../../hooks/useNight";
import { useReporterPosition } from "../../hooks/useReporterPosition";
import { lengthText } from "../../utils/wording";

/** Every venue that can be reported from here, whatever its score and the filters. */
export default function ReportNearbyScreen() {
  const { t } = useTranslation();
  const { table } = useShownNight();
  const { position, error, retry } = useReporterPosition();
  const venues = useMemo(
    () => table && position && venuesInReportRange(position, table.venues),
    [table, position],
  );
  const range = lengthText(REPORT_RANGE_M);
  return (
    <VenueSheet
      title={t("report.where")}
      subtitle={t("report.within", { range })}
      footer={isFixedInSettings(error) && <SettingsButton />}
      venues={venues}
      atNow
      error={error}
      onRetry={retry}
      empty={{
        icon: MapPinOffIcon,
        title: t("report.noneNear", { range }),
        detail: t("failures.too_far"),
      }}
      onPick={(venue) => startReport(venue, { endsOnMap: true })}
    />
  );
}
