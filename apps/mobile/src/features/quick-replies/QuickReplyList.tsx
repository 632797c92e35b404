import { createQuickReply, duplicateQuickReply, moveItem } from "@inkfern/core/editing";
import type { Draft, QuickReply, QuickReplySet } from "@inkfern/formats";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, type ComponentProps, type ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { Badge, Button, Icon, Section, Sheet, useSheetTarget } from "../../components";
import {
  createMoveActions,
  EntityMenu,
  EntityRow,
  toExcerpt,
  type EntityActions
} from "../../components/library";
import { useServices } from "../../session";
import { useTheme } from "../../styles/theme";
import { describeUnsupportedCommand, getItemName } from "./describeItem";
import { QuickReplyForm } from "./QuickReplyForm";

interface QuickReplyCardProps {
  item: QuickReply;
  disableSend: boolean;
  onEdit: (item: QuickReply) => void;
  onOpenMenu: (item: QuickReply) => void;
}

function QuickReplyCard({
  item,
  disableSend,
  onEdit,
  onOpenMenu
}: QuickReplyCardProps): ReactElement {
  const { t } = useTranslation("quickReplies");
  const { tw } = useTheme();
  const warning = describeUnsupportedCommand(item, disableSend);
  return (
    <View style={tw`flex-row overflow-hidden rounded-group bg-surface`}>
      <Sortable.Handle style={tw`z-10 w-11`}>
        <View testID={`drag-handle-${item.id}`} style={tw`flex-1 items-center justify-center`}>
          <Icon icon={GripVertical} color="textMuted" />
        </View>
      </Sortable.Handle>
      <View style={tw`-ml-3.5 flex-1`}>
        <EntityRow
          title={getItemName(item)}
          badge={item.hidden && <Badge tone="warning" label={t("item.hidden")} />}
          subtitle={warning ?? toExcerpt(item.message)}
          subtitleColor={warning ? "warning" : undefined}
          onPress={() => onEdit(item)}
          onOpenMenu={() => onOpenMenu(item)}
        />
      </View>
    </View>
  );
}

interface QuickReplyListProps {
  control: Control<Draft<QuickReplySet>>;
  /** The scroll view that follows a dragged item. */
  scrollRef: ComponentProps<typeof Sortable.Grid>["scrollableRef"];
}

export function QuickReplyList({ control, scrollRef }: QuickReplyListProps): ReactElement {
  const { t } = useTranslation("quickReplies");
  const { haptics } = useServices();
  const { field } = useController({ control, name: "items" });
  const disableSend = useWatch({ control, name: "disableSend" });
  const editSheet = useSheetTarget<QuickReply>();
  const menu = useSheetTarget<QuickReply>();
  const items = field.value;
  const renderItem = useCallback(
    ({ item }: { item: QuickReply }) => (
      <QuickReplyCard
        item={item}
        disableSend={disableSend}
        onEdit={editSheet.open}
        onOpenMenu={menu.open}
      />
    ),
    [disableSend, editSheet.open, menu.open]
  );

  /** A new item joins the list with its first edit. */
  function putItem(item: QuickReply): void {
    const exists = items.some(({ id }) => id === item.id);
    field.onChange(
      exists ? items.map(other => (other.id === item.id ? item : other)) : [...items, item]
    );
  }

  function getActions(item: QuickReply): EntityActions {
    const index = items.findIndex(({ id }) => id === item.id);
    return {
      name: getItemName(item),
      extraActions: createMoveActions(index, items.length, offset =>
        field.onChange(moveItem(items, index, index + offset))
      ),
      duplicate: () => void field.onChange(duplicateQuickReply(items, item)),
      deletion: {
        message: t("item.deleteMessage"),
        run: () => field.onChange(items.filter(({ id }) => id !== item.id))
      }
    };
  }

  return (
    <Section
      label={t("editor.items")}
      hint={items.length > 1 ? t("editor.reorderHint") : undefined}
    >
      {items.length > 0 && (
        <Sortable.Grid
          customHandle
          columns={1}
          rowGap={6}
          data={items}
          keyExtractor={({ id }) => String(id)}
          renderItem={renderItem}
          scrollableRef={scrollRef}
          itemsLayoutTransitionMode="reorder"
          overDrag="vertical"
          dragActivationDelay={0}
          // Only the handle drags, so a finger that is already moving must not cancel it.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          inactiveItemOpacity={0.7}
          onDragStart={() => haptics.trigger("impact")}
          onOrderChange={() => haptics.trigger("selection")}
          onDragEnd={({ data }) => field.onChange(data)}
        />
      )}
      <Button
        variant="soft"
        icon={Plus}
        label={t("editor.add")}
        onPress={() => editSheet.open(createQuickReply(items))}
      />
      {editSheet.target && (
        <Sheet title={t("item.title")} isOpen={editSheet.isOpen} onClose={editSheet.close}>
          <QuickReplyForm
            initialItem={editSheet.target}
            disableSend={disableSend}
            onChange={putItem}
            onDone={editSheet.close}
          />
        </Sheet>
      )}
      {menu.target && (
        <EntityMenu actions={getActions(menu.target)} isOpen={menu.isOpen} onClose={menu.close} />
      )}
    </Section>
  );
}
