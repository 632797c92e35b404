import { memo, useMemo, type ReactElement } from "react";
import { Linking, Text as NativeText, View, type TextStyle } from "react-native";
import { showErrorToast, Text } from "../../../components";
import type { Palette } from "../../../styles/palette";
import { useTheme } from "../../../styles/theme";
import { TYPOGRAPHY } from "../../../styles/typography";
import { parseBlocks, type Block } from "./parseBlocks";
import { RemoteImage } from "./RemoteImage";
import type { Span } from "./spans";
import { splitSegments, type Segment } from "./splitSegments";

interface StyleOptions {
  highlightsDialogue: boolean;
}

function getSpanStyle(span: Span, colors: Palette, highlightsDialogue: boolean): TextStyle {
  return {
    ...(span.isItalic && { fontStyle: "italic", color: colors.narration }),
    ...(span.isDialogue && highlightsDialogue && { color: colors.dialogue, fontWeight: "500" }),
    ...(span.isBold && { fontWeight: "700" }),
    ...(span.isStruck && { textDecorationLine: "line-through" }),
    ...(span.isCode && { ...TYPOGRAPHY.code, backgroundColor: colors.surfaceRaised }),
    ...(span.href && { color: colors.accent, textDecorationLine: "underline" })
  };
}

function BlockView({ block, ...options }: { block: Block } & StyleOptions): ReactElement {
  const { tw, colors } = useTheme();
  const renderBlocks = (blocks: Block[]): ReactElement[] =>
    blocks.map((child, index) => <BlockView key={index} block={child} {...options} />);

  switch (block.type) {
    case "text":
      return (
        <Text variant={block.isHeading ? "header" : "message"}>
          {block.spans.map(({ href, ...span }, index) => (
            <NativeText
              key={index}
              style={getSpanStyle({ ...span, href }, colors, options.highlightsDialogue)}
              role={href ? "link" : undefined}
              onPress={href ? () => void Linking.openURL(href).catch(showErrorToast) : undefined}
            >
              {span.text}
            </NativeText>
          ))}
        </Text>
      );
    case "image":
      return <RemoteImage key={block.image.url} {...block.image} />;
    case "code":
      return (
        <View style={tw`rounded-tile bg-surfaceRaised px-3 py-2`}>
          <Text variant="code">{block.text}</Text>
        </View>
      );
    case "quote":
      return (
        <View style={tw`gap-2 border-l-2 border-controlTrack pl-3`}>
          {renderBlocks(block.blocks)}
        </View>
      );
    case "listItem":
      return (
        <View style={tw`flex-row gap-2`}>
          <Text variant="message">{block.marker}</Text>
          <View style={tw`shrink gap-1`}>{renderBlocks(block.blocks)}</View>
        </View>
      );
    case "rule":
      return <View style={tw`my-1 h-px min-w-16 bg-controlTrack opacity-50`} />;
  }
}

const SegmentView = memo(function SegmentView(props: Segment & StyleOptions) {
  return parseBlocks(props).map((block, index) => (
    <BlockView key={index} block={block} highlightsDialogue={props.highlightsDialogue} />
  ));
});

interface MarkdownProps extends StyleOptions {
  text: string;
  isStreaming: boolean;
  /** Shown when `text` has nothing visible. */
  fallback: ReactElement;
}

export function Markdown(props: MarkdownProps): ReactElement | ReactElement[] {
  const { text, isStreaming, highlightsDialogue, fallback } = props;
  const segments = useMemo(() => splitSegments(text, isStreaming), [text, isStreaming]);
  if (segments.length === 0) return fallback;
  return segments.map((segment, index) => (
    <SegmentView key={index} {...segment} highlightsDialogue={highlightsDialogue} />
  ));
}
