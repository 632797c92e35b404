import BadgeDollarSign from "lucide-react-native/icons/badge-dollar-sign";
import Brain from "lucide-react-native/icons/brain";
import Cloud from "lucide-react-native/icons/cloud";
import Cpu from "lucide-react-native/icons/cpu";
import EyeOff from "lucide-react-native/icons/eye-off";
import Gem from "lucide-react-native/icons/gem";
import Image from "lucide-react-native/icons/image";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, ScreenHeader, ScreenScrollView, SettingsGroup } from "../../components";
import { FactItem } from "./FactItem";

const SECTIONS = [
  {
    name: "promises",
    facts: [
      { name: "local", icon: Smartphone },
      { name: "noSale", icon: BadgeDollarSign },
      { name: "noTraining", icon: Brain },
      { name: "noTracking", icon: EyeOff }
    ]
  },
  {
    name: "outgoing",
    facts: [
      { name: "signIn", icon: Mail },
      { name: "officialModels", icon: Cpu },
      { name: "ownKeys", icon: KeyRound },
      { name: "gems", icon: Gem },
      { name: "sync", icon: Cloud },
      { name: "images", icon: Image }
    ]
  },
  {
    name: "control",
    facts: [
      { name: "export", icon: Share },
      { name: "deletion", icon: Trash }
    ]
  }
] as const;

/** Also shown while signed out, so it uses no account state. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <ScreenHeader title={t("privacy.title")} />
      <ScreenScrollView>
        {SECTIONS.map(section => (
          <SettingsGroup
            key={section.name}
            label={t(`privacy.sections.${section.name}`)}
            hint={section.name === "control" ? t("nonAffiliation") : undefined}
          >
            {section.facts.map(({ name, icon }) => (
              <FactItem
                key={name}
                icon={icon}
                title={t(`privacy.${name}.title`)}
                message={t(`privacy.${name}.message`)}
              />
            ))}
          </SettingsGroup>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
