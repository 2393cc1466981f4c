import { useState, type RefObject } from "react";
import type { View } from "react-native";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useServices } from "@/hooks/use-services";
import { captureCard } from "../capture-card";

type CardSharing = { isSharing: boolean; hasFailed: boolean; shareCard: () => Promise<void> };

export function useShareCard(cardRef: RefObject<View | null>): CardSharing {
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const { isRunning: isSharing, runAction: shareCard } = useExclusiveAction(async () => {
    setHasFailed(false);
    try {
      const content = await captureCard(cardRef);
      await files.shareFile({ baseName: "reveille-review", format: "png", content });
    } catch {
      setHasFailed(true);
    }
  });

  return { isSharing, hasFailed, shareCard };
}
