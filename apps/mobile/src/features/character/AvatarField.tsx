import type { PickedFile } from "@inkfern/core/platform";
import { deleteAvatarIfUnused } from "@inkfern/core/storage";
import { isPng } from "@inkfern/formats";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar, Button, Section } from "../../components";
import { useAction } from "../../hooks";
import { useAccountScope, useLibrary, type AccountScope } from "../../session";
import { useTheme } from "../../styles/theme";

const MAX_PICTURE_MEGABYTES = 30;
const MAX_AVATAR_SIZE = 1536;

/** Stores a bounded copy without the photo's metadata. Undefined when it cannot be decoded. */
async function storeAvatar(
  { library, services }: AccountScope,
  file: PickedFile
): Promise<string | undefined> {
  const bytes = await file.readBytes();
  const originalId = await library.images.add(bytes);
  const uri = await library.images.files.getUri(originalId);
  const options = { maxSize: MAX_AVATAR_SIZE, format: isPng(bytes) ? "png" : "jpeg" } as const;
  const resized = uri && (await services.imageResizer.resize(uri, options).catch(() => undefined));
  await deleteAvatarIfUnused(library, originalId);
  return resized ? library.images.add(resized) : undefined;
}

/** When the editor closes, deletes each avatar that it showed and that nothing uses. */
export function useAvatarCleanup(avatarId: string | null): void {
  const library = useLibrary();
  const [shownIds] = useState(() => new Set<string | null>());

  useEffect(() => void shownIds.add(avatarId), [shownIds, avatarId]);
  useEffect(
    () => () => {
      // A failure leaves only an unreferenced file.
      void Promise.allSettled([...shownIds].map(id => deleteAvatarIfUnused(library, id)));
    },
    [library, shownIds]
  );
}

interface AvatarFieldProps {
  name: string;
  avatarId: string | null;
  onChange: (avatarId: string | null) => void;
}

/** The editor that holds this field calls `useAvatarCleanup`. */
export function AvatarField({ name, avatarId, onChange }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation("character");
  const { tw } = useTheme();
  const scope = useAccountScope();
  const [error, setError] = useState<string>();

  const pick = useAction(async () => {
    const [file] = await scope.services.filePicker.pickFiles("image");
    if (!file) return;
    if (file.size > MAX_PICTURE_MEGABYTES * 1024 * 1024) {
      return setError(t("avatar.tooLarge", { megabytes: MAX_PICTURE_MEGABYTES }));
    }
    const storedId = await storeAvatar(scope, file);
    setError(storedId ? undefined : t("avatar.unreadable"));
    if (storedId) onChange(storedId);
  });

  return (
    <Section error={error}>
      <View style={tw`flex-row items-center gap-3.5 rounded-group bg-surface p-3.5`}>
        <Avatar name={name} avatarId={avatarId} size={64} />
        <View style={tw`flex-1 flex-row flex-wrap gap-2`}>
          <Button
            size="compact"
            variant="soft"
            icon={ImageIcon}
            label={t(avatarId ? "avatar.change" : "avatar.choose")}
            isLoading={pick.isPending}
            onPress={pick.run}
          />
          {avatarId !== null && (
            <Button
              size="compact"
              variant="muted"
              label={t("avatar.remove")}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
    </Section>
  );
}
