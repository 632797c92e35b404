import {
  createDefaultChoices,
  readLibraryNames,
  saveImport,
  scanFiles
} from "@inkfern/core/importing";
import type { ImportChoices, ImportPlan, ImportProgress } from "@inkfern/core/importing";
import type { ImportResult, ImportScan, JobOptions, LibraryNames } from "@inkfern/core/importing";
import type { PickedFile } from "@inkfern/core/platform";
import { createStore, useStore } from "zustand";
import { showErrorToast } from "../../components";
import { defineAccountSingleton, useAccountScope } from "../../session";
import { throttleProgress } from "./throttleProgress";

export interface PreviewPhase {
  status: "preview";
  scan: ImportScan;
  libraryNames: LibraryNames;
  choices: ImportChoices;
}

type ImportPhase =
  | { status: "idle" | "scanning" | "saving" }
  | PreviewPhase
  | { status: "result"; result: ImportResult };

interface ImportState {
  phase: ImportPhase;
  progress: ImportProgress | undefined;
  startScan(files: PickedFile[]): Promise<void>;
  setChoices(choices: ImportChoices): void;
  savePlan(plan: ImportPlan): Promise<void>;
  /** Stops saving at the current item; the result still shows. */
  stopSaving(): void;
  /** Stops any work and forgets the files. */
  reset(): void;
}

export const getImportStore = defineAccountSingleton(({ library, services }) =>
  createStore<ImportState>()((setState, getState) => {
    let currentJob: AbortController | undefined;

    /** Shows `status` until `run` gives the next phase. A later job or a reset discards the outcome. */
    async function runJob(
      status: "scanning" | "saving",
      fallbackPhase: ImportPhase,
      run: (options: JobOptions) => Promise<ImportPhase>
    ): Promise<void> {
      currentJob?.abort();
      const job = (currentJob = new AbortController());
      setState({ phase: { status }, progress: undefined });
      const onProgress = throttleProgress((progress: ImportProgress) => {
        if (job === currentJob) setState({ progress });
      });
      const phase = await run({ signal: job.signal, onProgress }).catch((error: unknown) => {
        showErrorToast(error);
        return fallbackPhase;
      });
      if (job === currentJob) setState({ phase });
    }

    return {
      phase: { status: "idle" },
      progress: undefined,
      startScan: files =>
        runJob("scanning", { status: "idle" }, async options => {
          const scan = await scanFiles(files, options);
          const libraryNames = await readLibraryNames(library);
          return { status: "preview", scan, libraryNames, choices: createDefaultChoices(scan) };
        }),
      setChoices(choices) {
        const { phase } = getState();
        if (phase.status === "preview") setState({ phase: { ...phase, choices } });
      },
      async savePlan(plan) {
        const { phase } = getState();
        if (phase.status !== "preview") return;
        await runJob("saving", phase, async options => {
          const result = await saveImport(library, plan, options);
          if (result.added.length > 0) services.haptics.trigger("success");
          return { status: "result", result };
        });
      },
      stopSaving: () => currentJob?.abort(),
      reset() {
        currentJob?.abort();
        currentJob = undefined;
        setState({ phase: { status: "idle" }, progress: undefined });
      }
    };
  })
);

export function useImportStore<T>(select: (state: ImportState) => T): T {
  return useStore(getImportStore(useAccountScope()), select);
}
