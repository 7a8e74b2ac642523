import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import FocusLayout from "../components/shell/FocusLayout";
import { COLORS } from "../constants/theme";
import { navigationRef, showTab } from "../lib/navigation";
import { useProfile } from "../queries/account";
import OnboardingScreen from "../screens/auth/OnboardingScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import CandidateFormScreen from "../screens/stack/CandidateFormScreen";
import CityPickerScreen from "../screens/stack/CityPickerScreen";
import CuratorCitiesScreen from "../screens/stack/CuratorCitiesScreen";
import CuratorFeedbackScreen from "../screens/stack/CuratorFeedbackScreen";
import CuratorProposalsScreen from "../screens/stack/CuratorProposalsScreen";
import CuratorVenuesScreen from "../screens/stack/CuratorVenuesScreen";
import FeedbackScreen from "../screens/stack/FeedbackScreen";
import FiltersScreen from "../screens/stack/FiltersScreen";
import ProposeCityScreen from "../screens/stack/ProposeCityScreen";
import ReportNearbyScreen from "../screens/stack/ReportNearbyScreen";
import ReportScreen from "../screens/stack/ReportScreen";
import SearchScreen from "../screens/stack/SearchScreen";
import VenueDetailScreen from "../screens/stack/VenueDetailScreen";
import VenueEditorScreen from "../screens/stack/VenueEditorScreen";
import VenueListScreen from "../screens/stack/VenueListScreen";
import { usePreferencesStore } from "../stores/preferencesStore";
import { useSessionStore } from "../stores/sessionStore";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

// Even full pages are transparent modals: Android can lose a covered map's markers and heat.
const OVER_THE_MAP = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: COLORS.clear },
};
const TITLE = { formatter: () => "Nightlife Heat Map" };

export default function RootNavigator() {
  const onboarded = usePreferencesStore((state) => state.onboarded);
  // Watched from the start, which finds a session that ended while the app was closed.
  useProfile();
  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={TITLE}
      onReady={() => useSessionStore.getState().expired && showTab("Profile")}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <FocusLayout>{children}</FocusLayout>}
      >
        {onboarded ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Group screenOptions={OVER_THE_MAP}>
          <Stack.Screen name="Replay" component={OnboardingScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
          <Stack.Screen name="VenueList" component={VenueListScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Filters" component={FiltersScreen} />
          <Stack.Screen name="CityPicker" component={CityPickerScreen} />
          <Stack.Screen name="ReportNearby" component={ReportNearbyScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="ProposeCity" component={ProposeCityScreen} />
          <Stack.Screen name="CuratorVenues" component={CuratorVenuesScreen} />
          <Stack.Screen name="VenueEditor" component={VenueEditorScreen} />
          <Stack.Screen name="CuratorFeedback" component={CuratorFeedbackScreen} />
          <Stack.Screen name="CuratorCities" component={CuratorCitiesScreen} />
          <Stack.Screen name="CandidateForm" component={CandidateFormScreen} />
          <Stack.Screen name="CuratorProposals" component={CuratorProposalsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
