import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppTextInput } from "./app-text-input";
import { IconButton } from "./icon-button";

type Props = { placeholder: string; query: string; onChange: (query: string) => void };

export function SearchInput({ placeholder, query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AppTextInput
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      icon="search-outline"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailingButton={
        query !== "" && (
          <IconButton
            icon="close-circle"
            tone="neutral"
            accessibilityLabel={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
