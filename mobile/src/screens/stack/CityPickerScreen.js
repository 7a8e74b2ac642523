import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import RowsSkeleton from "../../components/skeletons/RowsSkeleton";
import Callout from "../../components/ui/Callout";
import ListRow from "../../components/ui/ListRow";
import Sheet from "../../components/ui/Sheet";
import { CheckIcon, MapPinIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { jumpToCity } from "../../flows/placement";
import { useCatalogue } from "../../queries/catalogue";
import { useCityStore } from "../../stores/cityStore";
import { failureText } from "../../utils/failureText";
import { cityName } from "../../utils/wording";

export default function CityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { liveCities: cities, failure } = useCatalogue();
  const shownId = useCityStore((state) => state.cityId);
  const [openedOn] = useState(shownId);
  // A late fix has answered the question.
  useEffect(() => {
    if (shownId !== openedOn && navigation.isFocused()) navigation.goBack();
  }, [shownId, openedOn, navigation]);

  const choose = (city) => {
    jumpToCity(city);
    navigation.goBack();
  };
  return (
    <Sheet title={t("map.chooseCity")}>
      <View>
        {cities.length === 0 &&
          (failure ? <Callout text={failureText(failure)} /> : <RowsSkeleton />)}
        {cities.map((city) => (
          <ListRow
            key={city.id}
            icon={MapPinIcon}
            title={cityName(city)}
            trailing={city.id === shownId && <CheckIcon size={20} color={COLORS.brandDeep} />}
            onPress={() => choose(city)}
          />
        ))}
      </View>
    </Sheet>
  );
}
