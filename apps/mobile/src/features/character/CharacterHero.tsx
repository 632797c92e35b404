import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import { Gradient, Portrait, Text } from "../../components";
import { useIsWideWindow } from "../../hooks";
import { useTheme } from "../../styles/theme";
import type { CharacterFieldsProps } from "./characterForm";

const MAX_VISIBLE_TAG_COUNT = 6;
const PORTRAIT_ASPECT_RATIO = 3 / 4;
const WINDOW_HEIGHT_FRACTION = 0.46;

/** The portrait, fading into the canvas behind the name and tags. */
export function CharacterHero({ control }: CharacterFieldsProps): ReactElement {
  const { tw, colors } = useTheme();
  const [name, avatarId, tags] = useWatch({ control, name: ["name", "avatarId", "tags"] });
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideWindow();
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;
  const tagLabels =
    hiddenTagCount > 0 ? [...tags.slice(0, MAX_VISIBLE_TAG_COUNT), `+${hiddenTagCount}`] : tags;
  const portraitProps = { name, avatarId, monogramSize: 96, resolution: "original" } as const;

  const caption = (
    <>
      <Text variant="title" role="heading" numberOfLines={3}>
        {name}
      </Text>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {tagLabels.map((tag, index) => (
          <View key={index} style={tw`max-w-full rounded-full bg-surface px-3 py-1`}>
            <Text variant="label" numberOfLines={1}>
              {tag}
            </Text>
          </View>
        ))}
      </View>
    </>
  );

  if (isWide) {
    return (
      <View style={tw`mt-24 flex-row items-end gap-6`}>
        <Portrait {...portraitProps} style={tw`h-72 w-54 rounded-card`} />
        <View style={tw`flex-1 gap-2 pb-2`}>{caption}</View>
      </View>
    );
  }
  return (
    <View style={[tw`-mx-4 -mt-1 justify-end`, { minHeight: height * WINDOW_HEIGHT_FRACTION }]}>
      {/* Faces are near the top of a card, so a picture is cropped at the bottom. */}
      <View style={tw`absolute inset-0 bottom-px overflow-hidden`}>
        <Portrait
          {...portraitProps}
          style={[
            tw`min-h-full w-full`,
            avatarId === null ? tw`justify-start pt-18` : { height: width / PORTRAIT_ASPECT_RATIO }
          ]}
        />
      </View>
      {/* The margin keeps a long name below the monogram. */}
      <View style={tw`mt-24 gap-2 px-4 pt-24`}>
        <Gradient
          stops={[0, 0.35, 0.8, 0.96, 1].map(opacity => ({ color: colors.canvas, opacity }))}
        />
        {caption}
      </View>
    </View>
  );
}
