import type { AddedItem } from "@inkfern/core/importing";
import type { Repository } from "@inkfern/core/storage";
import type { Character, Preset } from "@inkfern/formats";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SettingsItem, showErrorToast, SwitchItem } from "../../components";
import { getLoadedValue, useEntity, useListItems, usePreferences } from "../../hooks";
import { useLibrary } from "../../session";
import { useTheme } from "../../styles/theme";
import { describeDetails, joinNames } from "./describeItem";
import { ItemPicture } from "./itemRows";

type NamedEntity = AddedItem["entities"][number];

interface AddedItemRowsProps {
  item: AddedItem;
  onLinkLorebook: (lorebook: NamedEntity) => void;
}

function ScopedScriptsSwitch(props: {
  owners: Pick<Repository<Character | Preset>, "get" | "subscribe"> & {
    update(id: string, patch: { allowsScopedScripts: boolean }): Promise<unknown>;
  };
  ownerId: string;
  scriptCount: number;
}): ReactElement | null {
  const { owners, ownerId, scriptCount } = props;
  const { t } = useTranslation("importing");
  const owner = getLoadedValue(useEntity(owners, scriptCount > 0 ? ownerId : null));
  if (scriptCount === 0) return null;
  return (
    <SwitchItem
      title={t("result.allowScripts", { count: scriptCount })}
      subtitle={t("result.allowScriptsHint")}
      isOn={owner?.allowsScopedScripts ?? false}
      onChange={isOn => owners.update(ownerId, { allowsScopedScripts: isOn }).catch(showErrorToast)}
    />
  );
}

function PreferenceSwitch(props: {
  title: string;
  name: "activePresetId" | "defaultPersonaId";
  id: string;
}): ReactElement {
  const { title, name, id } = props;
  const { preferences } = useLibrary();
  return (
    <SwitchItem
      title={title}
      isOn={usePreferences()[name] === id}
      onChange={isOn => preferences.set(name, isOn ? id : null).catch(showErrorToast)}
    />
  );
}

function GlobalLorebookSwitch({ lorebookId }: { lorebookId: string }): ReactElement {
  const { t } = useTranslation("importing");
  const { lorebooks } = useLibrary();
  const lorebook = useListItems(lorebooks.list).find(({ id }) => id === lorebookId);
  return (
    <SwitchItem
      title={t("result.useEverywhere")}
      isOn={lorebook?.isGlobal ?? false}
      onChange={isGlobal => lorebooks.update(lorebookId, { isGlobal }).catch(showErrorToast)}
    />
  );
}

/** The steps that make an item take effect. */
function NextSteps(props: AddedItemRowsProps & { entity: NamedEntity }): ReactElement | null {
  const { item, entity, onLinkLorebook } = props;
  const { t } = useTranslation("importing");
  const { characters, presets } = useLibrary();
  const scripts = { ownerId: entity.id, scriptCount: item.scriptCount };
  switch (item.candidate.details.kind) {
    case "character":
      return <ScopedScriptsSwitch owners={characters} {...scripts} />;
    case "lorebook":
      return (
        <>
          <SettingsItem title={t("result.link")} onPress={() => onLinkLorebook(entity)} />
          <GlobalLorebookSwitch lorebookId={entity.id} />
        </>
      );
    case "preset":
      return (
        <>
          <PreferenceSwitch title={t("result.activate")} name="activePresetId" id={entity.id} />
          <ScopedScriptsSwitch owners={presets} {...scripts} />
        </>
      );
    case "persona": {
      const { id, name } = item.entities.find(({ id }) => id === item.defaultPersonaId) ?? entity;
      const title = t("result.defaultPersona", { name });
      return <PreferenceSwitch title={title} name="defaultPersonaId" id={id} />;
    }
    default:
      return null;
  }
}

/** An added item, which opens on a press, and its next steps below it. */
export function AddedItemRows(props: AddedItemRowsProps): ReactElement | null {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { candidate, entities } = props.item;
  const [entity] = entities;
  if (!entity) return null;
  const { id } = entity;
  const openItem = {
    character: () => navigation.navigate("Character", { characterId: id }),
    chat: () => navigation.navigate("Chat", { chatId: id }),
    lorebook: () => navigation.navigate("Lorebook", { lorebookId: id }),
    preset: () => navigation.navigate("Preset", { presetId: id }),
    quickReply: () => navigation.navigate("QuickReplySet", { setId: id }),
    persona: () => navigation.navigate("Personas"),
    regex: () => navigation.navigate("RegexScripts")
  }[candidate.details.kind];
  return (
    <>
      <SettingsItem
        title={joinNames(entities.map(({ name }) => name))}
        subtitle={describeDetails(candidate.details)}
        leading={<ItemPicture candidate={candidate} />}
        onPress={openItem}
      />
      <View style={tw`${candidate.details.kind === "character" ? "pl-14" : "pl-11"}`}>
        <NextSteps {...props} entity={entity} />
      </View>
    </>
  );
}
