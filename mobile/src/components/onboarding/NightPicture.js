import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { BAND_COLORS, MAP_COLORS, RADII } from "../../constants/theme";

const BANDS = ["cool", "mild", "warm", "hot"];
const STREETS =
  "M0 40L320 10M0 95L320 70M0 150L320 130M0 215L320 190M0 310L320 290M30 0L60 320M95 0L115 320M215 0L205 320M285 0L270 320";
const AVENUES = "M0 20L320 235M160 0L158 320M0 190L320 45";
const RIVER = "M-10 275C70 225 130 290 200 262S290 235 330 255";

/** An invented district at night. Each of `spots` is [x, y, radius, how many bands it reaches]. */
export default function NightPicture({ spots, children }) {
  // Gradient ids are shared by a whole web page.
  const id = useId().replace(/\W/g, "");
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 320"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          {BANDS.map((band) => (
            <RadialGradient key={band} id={id + band}>
              <Stop offset={0.3} stopColor={BAND_COLORS[band].fill} stopOpacity={0.85} />
              <Stop offset={1} stopColor={BAND_COLORS[band].fill} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width={320} height={320} fill={MAP_COLORS.land} />
        <Path d={RIVER} stroke={MAP_COLORS.water} strokeWidth={22} fill="none" />
        <Path d={STREETS} stroke={MAP_COLORS.street} strokeWidth={2} />
        <Path d={AVENUES} stroke={MAP_COLORS.avenue} strokeWidth={4} />
        {BANDS.map((band, depth) =>
          spots
            .filter(([, , , reach]) => depth < reach)
            .map(([x, y, radius]) => (
              <Circle
                key={`${band}${x}`}
                cx={x}
                cy={y}
                r={radius * (1 - depth * 0.2)}
                fill={`url(#${id}${band})`}
              />
            )),
        )}
      </Svg>
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 180,
    borderRadius: RADII.card,
    overflow: "hidden",
    backgroundColor: MAP_COLORS.land,
  },
  overlay: { flex: 1, justifyContent: "flex-end", padding: 12 },
});
