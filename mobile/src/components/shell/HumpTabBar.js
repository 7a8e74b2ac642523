import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { Building2Icon, HeartIcon, MapIcon, UserIcon } from "../../constants/icons";
import { COLORS, RADII, TIGHT_FONT_SCALE } from "../../constants/theme";
import Tappable from "../ui/Tappable";
import Typography from "../ui/Typography";

const ICONS = { Map: MapIcon, Favourites: HeartIcon, Cities: Building2Icon, Profile: UserIcon };
const HUMP = { width: 78, height: 14, edge: "M0 13.5C17 13.5 22 1 39 1S61 13.5 78 13.5" };
const SPRING = { damping: 20, stiffness: 220, mass: 0.8 };

export default function HumpTabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const left = ((state.index + 0.5) * width) / state.routes.length - HUMP.width / 2;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(left, SPRING) }] }));
  const ActiveIcon = ICONS[state.routes[state.index].name];
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const Icon = ICONS[name];
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={active}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              {!active && <Icon size={22} color={COLORS.muted} />}
              <Typography
                variant="strong"
                color={active ? COLORS.brandDeep : COLORS.muted}
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Typography>
            </Tappable>
          );
        })}
      </View>
      <Animated.View style={[styles.hump, slide]}>
        <Svg width={HUMP.width} height={HUMP.height + 1}>
          <Path d={`${HUMP.edge}V15H0Z`} fill={COLORS.card} />
          <Path d={HUMP.edge} fill="none" stroke={COLORS.border} />
        </Svg>
        <View style={styles.disc}>
          <ActiveIcon size={19} color={COLORS.card} strokeWidth={2.4} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.card, borderTopWidth: 1, borderTopColor: COLORS.border },
  tabs: { height: 66, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 5, paddingBottom: 9 },
  label: { fontSize: 11, lineHeight: 15 },
  hump: { position: "absolute", top: -HUMP.height, alignItems: "center", pointerEvents: "none" },
  disc: {
    width: 42,
    height: 42,
    marginTop: -7,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.brand,
    alignItems: "center",
    justifyContent: "center",
  },
});
