import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Button,
  Chip,
  ChipGroup,
  EmptyState,
  IconButton,
  Screen,
  ScrollContent,
  SearchInput,
  TitleBar,
} from "@/components/ui";
import { useRecordSnapshot } from "@/hooks/use-record-snapshot";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { layout, spacing } from "@/theme";
import { LogList } from "../components/log-list";
import { KIND_FILTERS, type KindFilter } from "../hooks/use-filtered-entries";

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const record = useRecordSnapshot();
  const [query, setQuery] = useState("");
  const [kindFilter, setKindFilter] = useState<KindFilter>("all");
  // The list renders at a lower priority, so that it never delays typing.
  const deferredQuery = useDeferredValue(query);

  function openEntryForm(): void {
    // A filter could hide the entry once it is saved.
    setQuery("");
    setKindFilter("all");
    navigation.navigate("EntryForm", { mode: "create" });
  }

  return (
    <Screen hasTopInset>
      <TitleBar
        title={t("app.tabs.Log")}
        trailing={
          <IconButton
            isFilled
            icon="add"
            accessibilityLabel={t("entryForm.titles.create")}
            onPress={openEntryForm}
          />
        }
      />
      <View style={styles.filters}>
        <SearchInput placeholder={t("log.search")} query={query} onChange={setQuery} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipRow}
          contentContainerStyle={styles.chipRowContent}
        >
          <ChipGroup accessibilityLabel={t("log.filter")}>
            {KIND_FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={filter === "all" ? t("log.all") : t(`entry.kinds.${filter}`)}
                isSelected={filter === kindFilter}
                onPress={() => setKindFilter(filter)}
              />
            ))}
          </ChipGroup>
        </ScrollView>
      </View>
      {record.entries.length > 0 ? (
        <LogList record={record} kindFilter={kindFilter} query={deferredQuery} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="reader-outline"
            title={t("log.empty.title")}
            message={t("log.empty.message")}
            action={<Button icon="add" label={t("entry.add")} onPress={openEntryForm} />}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: layout.screenMargin, paddingTop: spacing.xs },
  chipRow: { flexGrow: 0, marginHorizontal: -layout.screenMargin },
  chipRowContent: { paddingHorizontal: layout.screenMargin },
});
