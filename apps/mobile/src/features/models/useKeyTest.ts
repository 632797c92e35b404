import { testProviderKey, type ProviderCredentials } from "@inkfern/core/providers";
import { useCallback, useEffect, useRef, useState } from "react";

export type KeyTestState =
  | { status: "idle" | "running" }
  | { status: "passed"; model: string }
  | { status: "failed"; error: unknown };

interface KeyTest {
  testState: KeyTestState;
  runTest: (credentials: ProviderCredentials) => Promise<void>;
  /** Aborts a running test and forgets the last result. */
  resetTest: () => void;
}

const IDLE: KeyTestState = { status: "idle" };

export function useKeyTest(): KeyTest {
  const [testState, setTestState] = useState<KeyTestState>(IDLE);
  const controller = useRef<AbortController>(undefined);

  const resetTest = useCallback(() => {
    controller.current?.abort();
    setTestState(IDLE);
  }, []);

  useEffect(() => resetTest, [resetTest]);

  async function runTest(credentials: ProviderCredentials): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setTestState({ status: "running" });
    const result = await testProviderKey(credentials, signal).then(
      (): KeyTestState => ({ status: "passed", model: credentials.model }),
      (error: unknown): KeyTestState => ({ status: "failed", error })
    );
    if (!signal.aborted) setTestState(result);
  }

  return { testState, runTest, resetTest };
}
