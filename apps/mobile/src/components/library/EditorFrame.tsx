import type { Repository } from "@inkfern/core/storage";
import type { Entity } from "@inkfern/formats";
import { Fragment, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLoadedValue, useEntity } from "../../hooks";
import { Button } from "../Button";
import { LoadableView, NotFoundState } from "../feedback/states";
import { Screen, ScreenHeader, ScreenScrollView } from "../layout/Screen";
import { EntityMenuButton, type EntityActions } from "./EntityMenu";
import type { EditorState } from "./useEditor";

interface EditorFrameProps {
  title: string;
  editor: EditorState;
  /** Absent while the entity is new. */
  actions?: EntityActions;
  scrollRef?: ComponentProps<typeof ScreenScrollView>["ref"];
  children: ReactNode;
}

export function EditorFrame(props: EditorFrameProps): ReactElement {
  const { title, editor, actions, scrollRef, children } = props;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={title}>
        {actions && (
          <EntityMenuButton
            actions={actions}
            hasUnsavedChanges={editor.hasChanges}
            onDelete={editor.discard}
          />
        )}
        <Button
          size="compact"
          variant="plain"
          label={t("actions.save")}
          isLoading={editor.saveAction.isPending}
          onPress={editor.saveAction.run}
        />
      </ScreenHeader>
      <ScreenScrollView ref={scrollRef}>{children}</ScreenScrollView>
    </Screen>
  );
}

interface EntityLoaderProps<T extends Entity> {
  repository: Pick<Repository<T>, "get" | "subscribe">;
  /** Absent for a new entity. */
  id: string | undefined;
  /** The header's title until the entity has loaded. */
  title: string;
  /** Returning undefined shows the state of a deleted entity. */
  children: (entity: T | undefined) => ReactElement | undefined;
}

/** Shows a screen's loading, error and deleted states in place of `children`. */
export function EntityLoader<T extends Entity>(props: EntityLoaderProps<T>): ReactElement {
  const { repository, id, title, children } = props;
  const loadable = useEntity(repository, id);
  const entity = getLoadedValue(loadable);
  const content = entity || id === undefined ? children(entity) : undefined;
  if (content) return <Fragment key={id}>{content}</Fragment>;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <LoadableView loadable={loadable} onRetry={loadable.reload}>
        {() => <NotFoundState />}
      </LoadableView>
    </Screen>
  );
}
