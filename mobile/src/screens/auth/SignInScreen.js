import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { registerInput, signInInput } from "@nightlife/domain/inputs.js";
import Callout from "../../components/ui/Callout";
import FormField from "../../components/ui/FormField";
import FormScroll from "../../components/ui/FormScroll";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import RoundButton from "../../components/ui/RoundButton";
import Typography from "../../components/ui/Typography";
import { EyeIcon, EyeOffIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { dropInterruptedAction, register, resumeAfterSignIn, signIn } from "../../flows/account";
import { failureText } from "../../utils/failureText";

const MODES = {
  signIn: { schema: signInInput, send: signIn, other: "register", password: "current-password" },
  register: { schema: registerInput, send: register, other: "signIn", password: "new-password" },
};
const FIELD_OF_REFUSAL = { email_taken: "email", wrong_credentials: "password" };

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState("signIn");
  const [passwordShown, setPasswordShown] = useState(false);
  const { schema, send, other, password } = MODES[mode];
  const { control, handleSubmit, setError, setFocus, clearErrors, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: (values) => send(values) });

  // Someone who backs out must not have that action run at a later sign-in.
  useEffect(() => navigation.addListener("beforeRemove", dropInterruptedAction), [navigation]);

  const resume = () => resumeAfterSignIn(navigation.goBack);

  function showRefusal(failure) {
    const field = FIELD_OF_REFUSAL[failure.code];
    if (field) setError(field, { type: "server", message: failureText(failure) });
  }

  function switchMode() {
    clearErrors();
    reset();
    setMode(other);
  }

  const submit = handleSubmit((values) => {
    if (!isPending) mutate(values, { onSuccess: resume, onError: showRefusal });
  });

  return (
    <Page title={t(`auth.${mode}.title`)}>
      <FormScroll attempt={formState.submitCount}>
        <Typography color={COLORS.inkSoft}>{t("auth.why")}</Typography>
        {mode === "register" && (
          <FormField
            control={control}
            name="displayName"
            label={t("auth.name")}
            errorText={t("auth.nameError")}
            autoComplete="name"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("email")}
          />
        )}
        <FormField
          control={control}
          name="email"
          label={t("auth.email")}
          errorText={t("auth.emailError")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("password")}
        />
        <FormField
          control={control}
          name="password"
          label={t("auth.password")}
          hint={mode === "register" && t("auth.passwordHint")}
          errorText={t(`auth.${mode}.passwordError`)}
          secureTextEntry={!passwordShown}
          autoCorrect={false}
          action={
            <RoundButton
              icon={passwordShown ? EyeOffIcon : EyeIcon}
              label={t(passwordShown ? "auth.hidePassword" : "auth.showPassword")}
              onPress={() => setPasswordShown(!passwordShown)}
            />
          }
          autoComplete={password}
          autoCapitalize="none"
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        {error && !FIELD_OF_REFUSAL[error.code] && <Callout text={failureText(error)} />}
        <PillButton label={t(`auth.${mode}.submit`)} busy={isPending} onPress={submit} />
        <PillButton
          tone="brand"
          label={t(`auth.${other}.offer`)}
          disabled={isPending}
          onPress={switchMode}
        />
      </FormScroll>
    </Page>
  );
}
