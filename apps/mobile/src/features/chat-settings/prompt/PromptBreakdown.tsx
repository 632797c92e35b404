import type { ActivatedLore, TriggeredLore } from "@inkfern/core/lore";
import type { AssembledPrompt } from "@inkfern/core/prompt";
import FileText from "lucide-react-native/icons/file-text";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, SettingsGroup, SettingsItem } from "../../../components";
import { toExcerpt } from "../../../components/library";
import { formatNumber } from "../../../i18n/formatting";
import { useTheme } from "../../../styles/theme";
import { describeActivation, getEntryTitle } from "./describeLore";
import { groupPromptParts, type PromptGroup } from "./promptGroups";
import { PromptTextViewer, type PromptDocument } from "./PromptTextViewer";

/** A sheet does not virtualize its rows. */
const MAX_LORE_ROW_COUNT = 12;

export function PromptBreakdown({ prompt }: { prompt: AssembledPrompt }): ReactElement {
  const { t } = useTranslation(["chatSettings", "common"]);
  const { tw } = useTheme();
  const [document, openDocument] = useState<PromptDocument>();
  const groups = groupPromptParts(prompt);

  function openGroup({ title, parts }: PromptGroup): void {
    const sections = parts.map(({ type, text, tokenCount }) => ({
      label: `${t(`prompt.parts.${type}`)} · ${t("common:tokens", { count: tokenCount })}`,
      text
    }));
    openDocument({ title, sections });
  }

  function openFullText(): void {
    const sections = prompt.messages.map(({ role, content }) => ({
      label: t(`common:roles.${role}`),
      text: content
    }));
    openDocument({ title: t("prompt.fullText"), sections });
  }

  return (
    <>
      <TokenBar groups={groups} freeTokenCount={prompt.contextSize - prompt.tokenCount} />
      <SettingsGroup>
        {groups.map(group => (
          <SettingsItem
            key={group.color}
            leading={
              <View style={[tw`h-2.5 w-2.5 rounded-full`, { backgroundColor: group.color }]} />
            }
            title={group.title}
            value={formatNumber(group.tokenCount)}
            onPress={() => openGroup(group)}
          />
        ))}
      </SettingsGroup>
      <LoreGroup
        label={t("prompt.lore.title")}
        items={prompt.activatedLore}
        onOpen={openDocument}
      />
      <LoreGroup
        label={t("prompt.lore.overBudget")}
        items={prompt.overBudgetLore}
        onOpen={openDocument}
      />
      {prompt.recalledChunks.length > 0 && (
        <SettingsGroup label={t("prompt.parts.recall")}>
          {prompt.recalledChunks.map(({ text, messageRange: [first, last] }) => {
            const label = t("prompt.recallRange", { first: first + 1, last: last + 1 });
            const title = t("prompt.parts.recall");
            return (
              <SettingsItem
                key={first}
                title={label}
                subtitle={toExcerpt(text)}
                subtitleLineCount={2}
                onPress={() => openDocument({ title, sections: [{ label, text }] })}
              />
            );
          })}
        </SettingsGroup>
      )}
      <Button variant="soft" icon={FileText} label={t("prompt.fullText")} onPress={openFullText} />
      {document && <PromptTextViewer document={document} onClose={() => openDocument(undefined)} />}
    </>
  );
}

function TokenBar(props: { groups: PromptGroup[]; freeTokenCount: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`h-2.5 flex-row gap-0.5 overflow-hidden rounded-full`}>
      {props.groups.map(({ color, tokenCount }) => (
        <View key={color} style={[tw`min-w-1`, { flex: tokenCount, backgroundColor: color }]} />
      ))}
      <View style={[tw`bg-surfaceRaised`, { flex: props.freeTokenCount }]} />
    </View>
  );
}

interface LoreGroupProps {
  label: string;
  items: readonly (TriggeredLore | ActivatedLore)[];
  onOpen: (document: PromptDocument) => void;
}

function LoreGroup({ label, items, onOpen }: LoreGroupProps): ReactElement | null {
  const { t } = useTranslation("chatSettings");
  if (items.length === 0) return null;

  function openItems(title: string, openedItems: LoreGroupProps["items"]): void {
    const sections = openedItems.map(item => ({
      label: [item.lorebookName, getEntryTitle(item.entry), describeActivation(item.reason)].join(
        " · "
      ),
      text: "text" in item ? item.text : item.entry.content
    }));
    onOpen({ title, sections });
  }

  return (
    <SettingsGroup label={label}>
      {items.slice(0, MAX_LORE_ROW_COUNT).map((item, index) => (
        <SettingsItem
          key={index}
          title={getEntryTitle(item.entry)}
          subtitle={describeActivation(item.reason)}
          onPress={() => openItems(getEntryTitle(item.entry), [item])}
        />
      ))}
      {items.length > MAX_LORE_ROW_COUNT && (
        <SettingsItem
          title={t("prompt.lore.showAll", { count: items.length })}
          titleColor="accent"
          onPress={() => openItems(label, items)}
        />
      )}
    </SettingsGroup>
  );
}
