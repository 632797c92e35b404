import FlaskConical from "lucide-react-native/icons/flask-conical";
import type { ReactElement } from "react";
import { Button } from "../../src/components";
import { getLoadedValue, useAction, useLiveList } from "../../src/hooks";
import { useAccount, useLibrary } from "../../src/session";
import { useTheme } from "../../src/styles/theme";
import { loadSampleCharacters } from "./sampleCharacters";

const TEST_LOGINS = ["free@inkfern.test", "pro@inkfern.test"];

/** A floating button for a test login whose library is empty. */
export function SampleCharactersOffer(): ReactElement | null {
  const { tw } = useTheme();
  const library = useLibrary();
  const isTestLogin = TEST_LOGINS.includes(useAccount()?.email ?? "");
  const isEmpty = getLoadedValue(useLiveList(library.characters.list))?.length === 0;
  const load = useAction(() => loadSampleCharacters(library));
  if (!isTestLogin || !isEmpty) return null;
  return (
    <Button
      size="compact"
      variant="gem"
      icon={FlaskConical}
      label="Load sample characters"
      onPress={load.run}
      style={tw`absolute bottom-26 self-center`}
    />
  );
}
