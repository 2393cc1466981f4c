import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Spinner } from "@/components/ui";
import type { DriveList } from "../hooks/use-drive-list";

type Props = { list: DriveList };

/** Explains why the list has no rows. */
export function EmptyListRow({ list }: Props): ReactNode {
  const { t } = useTranslation();

  if (list.isRefreshing) {
    return (
      <ListRow
        leading={<IconTile icon="cloud-outline" tone="neutral" />}
        title={t("backup.list.loading")}
        titleTone="neutral"
        trailing={<Spinner />}
      />
    );
  }
  const reason = list.isLoaded ? "empty" : "unavailable";
  return (
    <ListRow
      leading={
        <IconTile icon={list.isLoaded ? "cloud-outline" : "cloud-offline-outline"} tone="neutral" />
      }
      title={t(`backup.list.${reason}.title`)}
      subtitle={t(`backup.list.${reason}.message`)}
    />
  );
}
