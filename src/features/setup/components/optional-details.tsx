import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DETAIL_FIELDS, DetailFields } from "@/components/profile-form/detail-fields";
import { Card, Icon, IconTile, ListRow } from "@/components/ui";
import type { ProfileDraft } from "@/domain/profile-draft";
import type { DraftForm } from "@/hooks/use-draft-form";

type Props = { form: DraftForm<ProfileDraft> };

export function OptionalDetails({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);
  // A collapsed error would disable the submit button without a visible reason.
  const isExpanded = isExpandedByUser || DETAIL_FIELDS.some((field) => form.getError(field));

  return (
    <>
      <Card>
        <ListRow
          title={t("setup.details")}
          subtitle={t("setup.detailsHint")}
          aria-expanded={isExpanded}
          leading={<IconTile icon="person" />}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />}
          onPress={() => setIsExpandedByUser(!isExpandedByUser)}
        />
      </Card>
      {isExpanded && <DetailFields form={form} />}
    </>
  );
}
