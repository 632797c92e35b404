import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../styles/theme";
import { IconButton } from "../Button";
import { Icon } from "../Icon";
import { TextInput } from "./TextInput";

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ placeholder, query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 rounded-full bg-surface pl-3.5`}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`min-h-11 min-w-0 flex-1 p-0`}
      />
      {query !== "" && (
        <IconButton
          icon={X}
          iconSize={18}
          variant="muted"
          label={t("actions.clearSearch")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
