import { startChat } from "@inkfern/core/chat";
import type { AddedItem, ImportFailure, ImportResult } from "@inkfern/core/importing";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ScreenFooter, ScreenHeader, showToast, useSheetTarget } from "../../components";
import { useAction, useListItems } from "../../hooks";
import { useAccountScope, useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { loadRegexGuard } from "../regex";
import { AddedItemRows } from "./AddedItemRows";
import { CharacterPickerSheet } from "./CharacterPickerSheet";
import { FailureRow } from "./itemRows";
import { ResultSummary } from "./ResultSummary";
import { SectionedList, type ListSection } from "./SectionedList";

function listAddedIds({ added }: ImportResult, kind: "character" | "chat"): string[] {
  return added.filter(item => item.candidate.details.kind === kind).map(item => item.candidate.id);
}

/** "Done", and the way into the story when the import holds exactly one chat or character. */
function ResultActions({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const { tw } = useTheme();
  const scope = useAccountScope();
  const navigation = useNavigation();
  const chatIds = listAddedIds(result, "chat");
  const hasChats = chatIds.length > 0;
  const [targetId, otherId] = hasChats ? chatIds : listAddedIds(result, "character");
  const soleTargetId = otherId === undefined ? targetId : undefined;
  const openChat = useAction(async (id: string) => {
    const chatId = hasChats
      ? id
      : (await startChat(scope.library, id, await loadRegexGuard(scope))).id;
    navigation.dispatch(StackActions.replace("Chat", { chatId }));
  });
  return (
    <ScreenFooter>
      <Button
        variant={soleTargetId ? "soft" : "primary"}
        label={t("common:actions.done")}
        onPress={navigation.goBack}
        style={tw`flex-1`}
      />
      {soleTargetId && (
        <Button
          label={t(hasChats ? "result.openChat" : "result.startChat")}
          isLoading={openChat.isPending}
          onPress={() => openChat.run(soleTargetId)}
          style={tw`flex-1`}
        />
      )}
    </ScreenFooter>
  );
}

export function ImportResultView({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const library = useLibrary();
  const characters = useListItems(library.characters.list);
  const linkSheet = useSheetTarget<{ id: string; name: string }>();
  const lorebook = linkSheet.target;
  const linkLorebook = useAction(async (characterId: string, lorebookId: string) => {
    const character = await library.characters.update(characterId, ({ lorebookIds }) => ({
      lorebookIds: [...new Set([...lorebookIds, lorebookId])]
    }));
    if (character) showToast(t("result.linked", { name: character.name }));
  });

  const sections = useMemo((): ListSection<AddedItem | ImportFailure>[] => {
    const isCharacter = (item: AddedItem): boolean => item.candidate.details.kind === "character";
    return [
      { label: t("sections.failed"), items: result.failures },
      { label: t("sections.characters"), items: result.added.filter(isCharacter) },
      { label: t("sections.others"), items: result.added.filter(item => !isCharacter(item)) }
    ];
  }, [result, t]);

  return (
    <>
      <ScreenHeader title={t("title")} />
      <SectionedList
        sections={sections}
        header={<ResultSummary result={result} />}
        renderItem={item =>
          "problem" in item ? (
            <FailureRow failure={item} />
          ) : (
            <AddedItemRows item={item} onLinkLorebook={linkSheet.open} />
          )
        }
      />
      <ResultActions result={result} />
      {lorebook && (
        <CharacterPickerSheet
          isOpen={linkSheet.isOpen}
          onClose={linkSheet.close}
          title={t("result.link")}
          subtitle={lorebook.name}
          characters={characters}
          onPick={character => linkLorebook.run(character.id, lorebook.id)}
          actionLabel={t("common:actions.cancel")}
        />
      )}
    </>
  );
}
