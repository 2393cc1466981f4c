import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import { getTermReview } from "@/domain/term-review";
import { useToday } from "@/hooks/use-clock";
import { useEntries, useProfile } from "@/hooks/use-stored-data";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { ThemeProvider } from "@/theme";
import { ReviewPlayer } from "../components/review-player";

export function FinalReviewScreen(): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const entries = useEntries();
  const today = useToday();
  const review = useMemo(() => getTermReview(profile, entries, today), [profile, entries, today]);

  return (
    <ThemeProvider branch={profile.branch} mode="dark">
      <StatusBar style="light" />
      <ReviewPlayer review={review} onClose={() => navigation.goBack()} />
    </ThemeProvider>
  );
}
