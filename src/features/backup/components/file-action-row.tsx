import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Spinner, type IconName } from "@/components/ui";
import type { TaskRunner } from "../hooks/use-task-runner";

type Props = {
  type: "saveFile" | "restoreFile";
  icon: IconName;
  runner: TaskRunner;
  runSteps: () => Promise<void>;
};

export function FileActionRow({ type, icon, runner, runSteps }: Props): ReactNode {
  const { t } = useTranslation();
  const isBusy = runner.activeTask?.type === type;
  const isDisabled = runner.activeTask !== null && !isBusy;
  const tone = isDisabled ? "neutral" : undefined;

  return (
    <ListRow
      aria-busy={isBusy}
      aria-disabled={isDisabled}
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`backup.files.${type}.label`)}
      titleTone={tone}
      subtitle={t(`backup.files.${type}.hint`)}
      trailing={isBusy ? <Spinner /> : undefined}
      onPress={() => runner.runTask({ type }, runSteps)}
    />
  );
}
