import { StyleSheet, View } from "react-native";
import { MAP_COLORS } from "../../constants/theme";
import Typography from "../ui/Typography";

export default function MapUnavailable({ text }) {
  return (
    <View style={styles.ground}>
      <Typography centred color={MAP_COLORS.districtLabel}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: "center", padding: 32, backgroundColor: MAP_COLORS.land },
});
