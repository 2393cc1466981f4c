import { useState, type RefObject } from "react";
import type { View } from "react-native";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useServices } from "@/hooks/use-services";
import { captureCard } from "../capture-card";

type ShareStatus = "idle" | "sharing" | "failed";

type CardSharing = { status: ShareStatus; shareCard: () => Promise<void> };

export function useShareCard(cardRef: RefObject<View | null>): CardSharing {
  const { files } = useServices();
  const [status, setStatus] = useState<ShareStatus>("idle");

  const { runAction: shareCard } = useExclusiveAction(async () => {
    setStatus("sharing");
    try {
      const content = await captureCard(cardRef);
      await files.shareFile({ baseName: "reveille-review", format: "png", content });
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  });

  return { status, shareCard };
}
