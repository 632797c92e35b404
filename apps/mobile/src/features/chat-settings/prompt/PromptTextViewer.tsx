import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, FullScreenModal, Text } from "../../../components";
import { useAction } from "../../../hooks";
import { useServices } from "../../../session";
import { useTheme } from "../../../styles/theme";

/** Up to 30 lines. A prompt can be a megabyte long, so the list virtualizes blocks of text. */
const BLOCK_PATTERN = /(?:.*(?:\n|$)){1,30}/g;

export interface PromptDocument {
  title: string;
  sections: { label: string; text: string }[];
}

interface Block {
  /** Present on the first block of a section. */
  label?: string;
  text: string;
  isLast: boolean;
}

function splitIntoBlocks({ sections }: PromptDocument): Block[] {
  return sections.flatMap(({ label, text }) => {
    const texts = text.replace(/\r\n?|[\u2028\u2029]/g, "\n").match(BLOCK_PATTERN) ?? [];
    return texts.filter(Boolean).map((blockText, index, { length }) => ({
      label: index === 0 ? label : undefined,
      text: blockText.replace(/\n$/, ""),
      isLast: index === length - 1
    }));
  });
}

function toClipboardText({ sections }: PromptDocument): string {
  return sections
    .map(({ label, text }) => (sections.length > 1 ? `[${label}]\n${text}` : text))
    .join("\n\n");
}

function BlockRow({ label, text, isLast }: Block): ReactElement {
  const { tw } = useTheme();
  const corners = { "rounded-t-group pt-3": label !== undefined, "rounded-b-group pb-3": isLast };
  return (
    <View style={tw`w-full max-w-content self-center px-4`}>
      {label !== undefined && (
        <Text variant="label" color="textMuted" style={tw`px-1 pb-1.5 pt-3`}>
          {label}
        </Text>
      )}
      <View style={tw.style("bg-surface px-3.5", corners)}>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

interface PromptTextViewerProps {
  document: PromptDocument;
  onClose: () => void;
}

/** A full-screen, read-only view of prompt text, open while it is mounted. */
export function PromptTextViewer({ document, onClose }: PromptTextViewerProps): ReactElement {
  const { t } = useTranslation("chatSettings", { keyPrefix: "prompt" });
  const { bottom } = useSafeAreaInsets();
  const { clipboard, haptics } = useServices();
  const blocks = useMemo(() => splitIntoBlocks(document), [document]);
  const [isCopied, setIsCopied] = useState(false);
  const copyText = useAction(async () => {
    await clipboard.writeText(toClipboardText(document));
    haptics.trigger("success");
    setIsCopied(true);
  });
  return (
    <FullScreenModal
      title={document.title}
      onClose={onClose}
      headerActions={
        <Button
          size="compact"
          variant="plain"
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? "copied" : "copy")}
          onPress={copyText.run}
        />
      }
    >
      <FlashList
        tabIndex={0}
        data={blocks}
        renderItem={({ item }) => <BlockRow {...item} />}
        contentContainerStyle={{ paddingBottom: bottom + 20 }}
      />
    </FullScreenModal>
  );
}
