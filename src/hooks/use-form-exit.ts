import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "./use-services";

type FormExitState = { isDirty: boolean; isFinished: boolean };

/** Closes the screen once `isFinished`. Until then, leaving a dirty form requires confirmation. */
export function useFormExit({ isDirty, isFinished }: FormExitState): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useServices();

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
}
