import { BackendError, type OfficialModel } from "@inkfern/core/api";
import { CancelledError } from "@inkfern/core/scheduling";
import { createCharacterDraft } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks";
import { describeError } from "../../i18n/describeError";
import type { ScreenProps } from "../../navigation/routes";
import { useAccountScope } from "../../session";
import { getGeneratedDraftStore } from "../character";
import { getBalance, getWalletResource } from "../wallet";

export interface GenerationRequest {
  idea: string;
  modelId: OfficialModel["id"];
}

interface CharacterGeneration {
  generate: (request: GenerationRequest) => void;
  cancel: () => void;
  isRunning: boolean;
  errorMessage: string | undefined;
}

/** Leaving the screen cancels the request, which refunds it. */
export function useCharacterGeneration(gemCost: number): CharacterGeneration {
  const { t } = useTranslation("generator");
  const navigation = useNavigation<ScreenProps<"Generator">["navigation"]>();
  const scope = useAccountScope();
  const walletResource = getWalletResource(scope);
  const controllerRef = useRef<AbortController>(undefined);
  const [errorMessage, setErrorMessage] = useState<string>();
  const openWallet = (): void => navigation.navigate("Wallet", { requiredGems: gemCost });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { run, isPending } = useAction(
    async (request: GenerationRequest) => {
      const { signal } = (controllerRef.current = new AbortController());
      setErrorMessage(undefined);
      const wallet = await walletResource.refresh();
      if (wallet && getBalance(wallet) < gemCost) return openWallet();
      const fields = await scope.backend
        .generateCharacter(request, signal)
        .finally(() => void walletResource.refresh());
      await getGeneratedDraftStore(scope).save(createCharacterDraft({ ...fields, source: "ai" }));
      navigation.replace("Character", { source: "ai" });
    },
    error => {
      const code = error instanceof BackendError ? error.code : undefined;
      if (code === "insufficient_gems") openWallet();
      else if (code === "upstream_failed") setErrorMessage(t("failed"));
      else if (!(error instanceof CancelledError)) setErrorMessage(describeError(error));
    }
  );

  return {
    generate: run,
    cancel: () => controllerRef.current?.abort(),
    isRunning: isPending,
    errorMessage
  };
}
