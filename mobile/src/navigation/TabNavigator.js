import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import FocusLayout from "../components/shell/FocusLayout";
import HumpTabBar from "../components/shell/HumpTabBar";
import CitiesScreen from "../screens/tabs/CitiesScreen";
import FavouritesScreen from "../screens/tabs/FavouritesScreen";
import MapScreen from "../screens/tabs/MapScreen";
import ProfileScreen from "../screens/tabs/ProfileScreen";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route }) => (
        <FocusLayout dark={route.name === "Map"}>{children}</FocusLayout>
      )}
      tabBar={(props) => <HumpTabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Cities" component={CitiesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
