import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking, ScrollView, StyleSheet } from "react-native";
import { LOCALES } from "@nightlife/domain/inputs.js";
import DeleteAccountRow from "../../components/profile/DeleteAccountRow";
import Callout from "../../components/ui/Callout";
import Card from "../../components/ui/Card";
import ChoiceChips from "../../components/ui/ChoiceChips";
import LinkRow from "../../components/ui/LinkRow";
import ListRow from "../../components/ui/ListRow";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import Typography from "../../components/ui/Typography";
import {
  Building2Icon,
  InboxIcon,
  InfoIcon,
  LightbulbIcon,
  LogInIcon,
  LogOutIcon,
  MapPinIcon,
  MessageSquareIcon,
  RotateCcwIcon,
  UserIcon,
} from "../../constants/icons";
import { GUTTER, TONES } from "../../constants/theme";
import { asMember, chooseLanguage } from "../../flows/account";
import { signOut } from "../../flows/session";
import { openScreen } from "../../lib/navigation";
import { revalidate } from "../../lib/queryClient";
import { profileQuery, useProfile } from "../../queries/account";
import { useSessionStore } from "../../stores/sessionStore";
import { notify } from "../../utils/notify";

// Each in its own language, so that it can be found from any other.
const LANGUAGE_NAMES = { en: "English", fr: "Français", uk: "Українська" };
const LANGUAGES = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;

const CURATOR_LINKS = [
  { screen: "CuratorVenues", topic: "venues", icon: MapPinIcon },
  { screen: "CuratorFeedback", topic: "inbox", icon: InboxIcon },
  { screen: "CuratorCities", topic: "candidates", icon: Building2Icon },
  { screen: "CuratorProposals", topic: "proposals", icon: LightbulbIcon },
];

// A role is given by the operator, of which the app hears nothing.
const refreshProfile = () => revalidate(profileQuery);

export default function ProfileScreen() {
  const { t, i18n } = useTranslation();
  const { user } = useProfile();
  const expired = useSessionStore((state) => state.expired);
  useFocusEffect(refreshProfile);
  return (
    <Page tab title={t("tabs.Profile")}>
      <ScrollView contentContainerStyle={styles.content}>
        {user ? (
          <Card>
            <ListRow icon={UserIcon} title={user.displayName} detail={user.email} />
          </Card>
        ) : (
          <Card>
            {expired && <Callout tone="caution" text={t("profile.expired")} />}
            <ListRow icon={UserIcon} title={t("profile.guest")} detail={t("auth.why")} />
            <PillButton
              icon={LogInIcon}
              label={t("auth.signIn.submit")}
              onPress={() => openScreen("SignIn")}
            />
          </Card>
        )}
        {user?.role === "curator" && (
          <Card style={styles.rows}>
            <Typography variant="label" role="heading" style={styles.heading}>
              {t("profile.curator.title")}
            </Typography>
            {CURATOR_LINKS.map(({ screen, topic, icon }) => (
              <LinkRow
                key={screen}
                icon={icon}
                title={t(`profile.curator.${topic}`)}
                onPress={() => openScreen(screen)}
              />
            ))}
          </Card>
        )}
        <Card>
          <ChoiceChips
            label={t("profile.language")}
            options={LANGUAGES}
            value={i18n.language}
            onChange={chooseLanguage}
          />
        </Card>
        <Card style={styles.rows}>
          <LinkRow
            icon={MessageSquareIcon}
            title={t("feedback.title")}
            onPress={() => asMember(() => openScreen("Feedback"))}
          />
          <LinkRow
            icon={RotateCcwIcon}
            title={t("profile.replay")}
            onPress={() => openScreen("Replay")}
          />
          {PRIVACY_URL ? (
            <LinkRow
              icon={InfoIcon}
              title={t("profile.privacy")}
              onPress={() => Linking.openURL(PRIVACY_URL).catch(notify.failure)}
            />
          ) : null}
        </Card>
        {user && (
          <Card style={styles.rows}>
            <ListRow
              icon={LogOutIcon}
              colors={TONES.neutral}
              title={t("profile.signOut")}
              onPress={signOut}
            />
            <DeleteAccountRow />
          </Card>
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: 32, gap: 12 },
  heading: { marginTop: 4 },
  rows: { gap: 4, paddingVertical: 12 },
});
