import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow } from "@/components/ui";
import { DeleteAllDialog } from "./delete-all-dialog";

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="trash" tone="red" />}
        title={t("settings.deleteAll.label")}
        titleTone="red"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
