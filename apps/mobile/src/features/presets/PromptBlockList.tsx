import { estimateTokenCount } from "@inkfern/core/tokens";
import type { PromptBlock } from "@inkfern/formats";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  SearchField,
  Section,
  SettingsGroup,
  SettingsItem,
  Sheet,
  Switch,
  useSheetTarget
} from "../../components";
import { filterByQuery } from "../../components/library";
import { PromptBlockForm } from "./PromptBlockForm";
import type { PresetFieldsProps } from "./presetValues";

/** Modular presets have over 100 blocks, which would delay opening the editor. */
const COLLAPSED_ROW_COUNT = 15;

function getBlockName({ name, identifier }: PromptBlock): string {
  return name.trim() || identifier;
}

export function PromptBlockList({ control }: PresetFieldsProps): ReactElement | null {
  const { t } = useTranslation(["presets", "common"]);
  const { field } = useController({ control, name: "blocks" });
  // The text of these two blocks is stored on the preset.
  const textFields = new Map<string, { value: string; onChange: (text: string) => void }>([
    ["main", useController({ control, name: "promptTemplate" }).field],
    ["jailbreak", useController({ control, name: "postHistory" }).field]
  ]);
  const sheet = useSheetTarget<number>();
  const [query, setQuery] = useState("");
  const [isExpanded, setIsExpanded] = useState(false);
  if (field.value.length === 0) return null;

  const blocks = field.value.map((block, index) => ({
    ...block,
    content: textFields.get(block.identifier)?.value ?? block.content,
    index
  }));
  const matches = filterByQuery(blocks, query, block => `${block.name}\n${block.content}`);
  const rows = isExpanded ? matches : matches.slice(0, COLLAPSED_ROW_COUNT);
  const editedBlock = blocks[sheet.target ?? -1];

  function updateBlock(index: number, changes: Partial<PromptBlock>): void {
    const textField = textFields.get(blocks[index]?.identifier ?? "");
    if (textField && changes.content !== undefined) return textField.onChange(changes.content);
    field.onChange(
      field.value.map((block, other) => (other === index ? { ...block, ...changes } : block))
    );
  }

  function describeBlock({ isMarker, role, content, injection }: PromptBlock): string {
    if (isMarker) return t("blocks.marker");
    const parts = [
      t(`common:roles.${role}`),
      t("common:tokens", { count: estimateTokenCount(content) })
    ];
    return [...parts, ...(injection ? [t("blocks.atDepth", injection)] : [])].join(" · ");
  }

  const textBlocks = blocks.filter(({ isMarker }) => !isMarker);
  const enabledCount = textBlocks.filter(({ enabled }) => enabled).length;
  return (
    <Section
      label={t("blocks.title", { enabledCount, total: textBlocks.length })}
      hint={rows.length === 0 ? t("common:noResults.message", { query: query.trim() }) : undefined}
    >
      {blocks.length > COLLAPSED_ROW_COUNT && (
        <SearchField placeholder={t("blocks.search")} query={query} onChange={setQuery} />
      )}
      <SettingsGroup>
        {rows.map(block => (
          <SettingsItem
            key={block.index}
            title={getBlockName(block)}
            titleColor={block.isMarker ? "textMuted" : "text"}
            subtitle={describeBlock(block)}
            onPress={block.isMarker ? undefined : () => sheet.open(block.index)}
            accessory={
              // The history is always sent.
              block.identifier !== "chatHistory" && (
                <Switch
                  label={t("blocks.enabledSwitch", { name: getBlockName(block) })}
                  isOn={block.enabled}
                  onChange={enabled => updateBlock(block.index, { enabled })}
                />
              )
            }
          />
        ))}
        {rows.length < matches.length && (
          <SettingsItem
            title={t("blocks.showMore", { count: matches.length - rows.length })}
            titleColor="accent"
            indicator={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </SettingsGroup>
      {editedBlock && (
        <Sheet title={getBlockName(editedBlock)} isOpen={sheet.isOpen} onClose={sheet.close}>
          <PromptBlockForm
            initialBlock={editedBlock}
            canBeOverridden={textFields.has(editedBlock.identifier)}
            onChange={changes => updateBlock(editedBlock.index, changes)}
            onDone={sheet.close}
          />
        </Sheet>
      )}
    </Section>
  );
}
