import { useState } from "react";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { i18n } from "@/i18n";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { showMessage } from "@/store/snackbar-store";

export type Task = {
  type: "upload" | "restore" | "delete" | "saveFile" | "restoreFile";
  /** The Drive file of a `restore` or a `delete`. */
  fileId?: string;
};

export type TaskFailure = { task: Task; error: unknown };

export type TaskRunner = {
  activeTask: Task | null;
  /** The failure of the last task. The next task clears it. */
  failure: TaskFailure | null;
  /** Does nothing while another task is active. Never rejects. */
  runTask: (task: Task, runSteps: () => Promise<void>) => Promise<void>;
  clearFailure: () => void;
};

/** Runs the tasks of the Backup screen one at a time. */
export function useTaskRunner(): TaskRunner {
  const navigation = useAppNavigation();
  const [activeTask, setActiveTask] = useState<Task | null>(null);
  const [failure, setFailure] = useState<TaskFailure | null>(null);

  const { runAction: runTask } = useExclusiveAction(
    async (task: Task, runSteps: () => Promise<void>) => {
      setActiveTask(task);
      setFailure(null);
      try {
        await runSteps();
      } catch (error) {
        setFailure({ task, error });
        // A task outlives the screen, and a user who has left must still learn that it failed.
        if (!navigation.isFocused()) {
          showMessage(i18n.t(`backup.taskFailures.${task.type}.title`));
        }
      }
      setActiveTask(null);
    },
  );

  return { activeTask, failure, runTask, clearFailure: () => setFailure(null) };
}
