import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../Icon";
import { SettingsGroup } from "./SettingsGroup";
import { SettingsItem } from "./SettingsItem";

interface DisclosureProps {
  subtitle?: string;
  /** Keeps the content visible, for example while one of its fields has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** The one row of a form that reveals its advanced fields. */
export function Disclosure({
  subtitle,
  isForcedOpen = false,
  children
}: DisclosureProps): ReactElement {
  const { t } = useTranslation();
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const isOpen = isToggledOpen || isForcedOpen;
  return (
    <>
      <SettingsGroup>
        <SettingsItem
          icon={SlidersHorizontal}
          title={t("advanced")}
          subtitle={subtitle}
          aria-expanded={isOpen}
          indicator={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="textMuted" />}
          onPress={() => setIsToggledOpen(!isOpen)}
        />
      </SettingsGroup>
      {isOpen && children}
    </>
  );
}
