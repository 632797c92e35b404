import { chooseChatCharacter, planImport, suggestNewCharacter } from "@inkfern/core/importing";
import type {
  ChatCharacter,
  ImportFailure,
  ImportScan,
  PlannedItem
} from "@inkfern/core/importing";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, ScreenFooter, ScreenHeader, Text, useSheetTarget } from "../../components";
import { useServices } from "../../session";
import { useTheme } from "../../styles/theme";
import { CharacterPickerSheet } from "./CharacterPickerSheet";
import { useImportStore, type PreviewPhase } from "./importStore";
import { FailureRow } from "./itemRows";
import { PreviewRow } from "./PreviewRow";
import { SectionedList, type ListSection } from "./SectionedList";
import { useStartImport } from "./useStartImport";

function ScanSummary({ scan }: { scan: ImportScan }): ReactElement {
  const { t } = useTranslation("importing");
  const { tw } = useTheme();
  const items = t("preview.items", { count: scan.candidates.length });
  const files = t("preview.files", { count: scan.pickedFileCount });
  return (
    <View role="status" style={tw`gap-1 px-1 pt-1`}>
      <Text color="textMuted">
        {scan.candidates.length > 0
          ? t("preview.summary", { items, files })
          : t("preview.nothingFound")}
      </Text>
      {scan.ignoredCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t("preview.ignored", { count: scan.ignoredCount })}
        </Text>
      )}
    </View>
  );
}

export function ImportPreview({ scan, libraryNames, choices }: PreviewPhase): ReactElement {
  const { t } = useTranslation("importing");
  const { tw } = useTheme();
  const { haptics } = useServices();
  const startImport = useStartImport();
  const setChoices = useImportStore(state => state.setChoices);
  const savePlan = useImportStore(state => state.savePlan);
  const chatSheet = useSheetTarget<PlannedItem>();
  const plan = useMemo(
    () => planImport(scan, libraryNames, choices),
    [scan, libraryNames, choices]
  );

  const sections = useMemo((): ListSection<PlannedItem | ImportFailure>[] => {
    const isCharacter = (item: PlannedItem): boolean => item.candidate.details.kind === "character";
    return [
      { label: t("sections.characters"), items: plan.items.filter(isCharacter) },
      { label: t("sections.others"), items: plan.items.filter(item => !isCharacter(item)) },
      { label: t("sections.failures"), items: scan.failures }
    ];
  }, [plan, scan, t]);

  function toggleItem({ candidate: { id } }: PlannedItem): void {
    const deselectedIds = new Set(choices.deselectedIds);
    if (!deselectedIds.delete(id)) deselectedIds.add(id);
    haptics.trigger("selection");
    setChoices({ ...choices, deselectedIds });
  }

  const isAllSelected = choices.deselectedIds.size === 0;
  function toggleAllItems(): void {
    const deselectedIds = new Set(isAllSelected ? scan.candidates.map(({ id }) => id) : []);
    setChoices({ ...choices, deselectedIds });
  }

  const chat = chatSheet.target;
  const newCharacter = chat && suggestNewCharacter(chat.candidate);
  function assignCharacter(character: ChatCharacter | undefined): void {
    if (!chat || !character) return;
    setChoices(chooseChatCharacter(plan, choices, chat.candidate, character));
  }

  const includedCount = plan.items.filter(({ isIncluded }) => isIncluded).length;
  return (
    <>
      <ScreenHeader title={t("title")}>
        {plan.items.length > 1 && (
          <Button
            variant="plain"
            size="compact"
            label={t(isAllSelected ? "preview.selectNone" : "preview.selectAll")}
            onPress={toggleAllItems}
          />
        )}
      </ScreenHeader>
      <SectionedList
        sections={sections}
        header={<ScanSummary scan={scan} />}
        renderItem={item =>
          "problem" in item ? (
            <FailureRow failure={item} />
          ) : (
            <PreviewRow item={item} onToggle={toggleItem} onChooseCharacter={chatSheet.open} />
          )
        }
      />
      <ScreenFooter>
        {plan.items.length === 0 ? (
          <Button label={t("preview.chooseOthers")} onPress={startImport} style={tw`flex-1`} />
        ) : (
          <Button
            label={t("preview.confirm", { count: includedCount })}
            disabled={includedCount === 0}
            onPress={() => void savePlan(plan)}
            style={tw`flex-1`}
          />
        )}
      </ScreenFooter>
      {chat && newCharacter && (
        <CharacterPickerSheet
          isOpen={chatSheet.isOpen}
          onClose={chatSheet.close}
          title={t("chat.sheetTitle")}
          subtitle={chat.candidate.source.name}
          characters={plan.characters}
          selectedId={chat.character?.id}
          onPick={assignCharacter}
          actionLabel={t("chat.create", { name: newCharacter.name })}
          onAction={() => assignCharacter(newCharacter)}
        />
      )}
    </>
  );
}
