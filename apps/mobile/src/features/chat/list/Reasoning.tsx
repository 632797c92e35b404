import { prepareDisplayText } from "@inkfern/core/prompt";
import Brain from "lucide-react-native/icons/brain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Text } from "../../../components";
import { useTheme } from "../../../styles/theme";
import { useChatView } from "../chatView";

interface ReasoningProps {
  text: string;
  options: Omit<Parameters<typeof prepareDisplayText>[1], "source">;
  isInProgress: boolean;
}

export function Reasoning({ text, options, isInProgress }: ReasoningProps): ReactElement {
  const { t } = useTranslation("chat");
  const { tw } = useTheme();
  const { scriptContext } = useChatView();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        size="chip"
        variant="raised"
        icon={Brain}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        label={t(isInProgress ? "message.thinking" : "message.reasoning")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={tw`-mt-1.5 self-start`}
      />
      {isExpanded && (
        <View style={tw`border-l-2 border-separator pl-3`}>
          <Text color="textMuted">
            {prepareDisplayText(text, { ...options, source: "reasoning" }, scriptContext).trim()}
          </Text>
        </View>
      )}
    </>
  );
}
