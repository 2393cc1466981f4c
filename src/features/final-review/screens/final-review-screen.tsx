import type { ReactNode } from "react";
import { SystemBars } from "@/components/system-bars";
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
  const review = getTermReview(profile, entries, today);

  return (
    <ThemeProvider branch={profile.branch} mode="dark">
      <SystemBars />
      <ReviewPlayer review={review} onClose={() => navigation.goBack()} />
    </ThemeProvider>
  );
}
