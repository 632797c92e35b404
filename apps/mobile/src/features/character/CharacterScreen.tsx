import { createCharacterDraft } from "@inkfern/formats";
import { useReducer, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadableView, NotFoundState, Screen, ScreenHeader } from "../../components";
import { getLoadedValue, useEntity, useLiveList } from "../../hooks";
import type { ScreenProps } from "../../navigation/routes";
import { useAccountScope } from "../../session";
import { CharacterEditor } from "./CharacterEditor";
import { getGeneratedDraftStore } from "./generatedDraftStore";

const BLANK_CHARACTER = createCharacterDraft();

export function CharacterScreen({ route }: ScreenProps<"Character">): ReactElement {
  const { characterId, source } = route.params ?? {};
  const { t } = useTranslation("character");
  const scope = useAccountScope();
  const stored = useEntity(scope.library.characters, characterId);
  const generatedDrafts = useLiveList(getGeneratedDraftStore(scope).list);
  const [editorKey, restartEditor] = useReducer((key: number) => key + 1, 0);

  const newCharacter = source === "ai" ? getLoadedValue(generatedDrafts)?.[0] : BLANK_CHARACTER;
  const character = characterId ? getLoadedValue(stored) : newCharacter;
  if (character) {
    return (
      <CharacterEditor
        key={editorKey}
        characterId={characterId}
        character={character}
        onRestart={restartEditor}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <LoadableView<unknown>
        loadable={characterId ? stored : generatedDrafts}
        onRetry={stored.reload}
      >
        {() => <NotFoundState />}
      </LoadableView>
    </Screen>
  );
}
