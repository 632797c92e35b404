import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../../styles/theme";
import { ErrorText } from "../feedback/ErrorText";
import { Text } from "../Text";

interface SectionProps {
  label?: string;
  /** An explanation below the content. */
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  children: ReactNode;
}

/** A label above any content, and a hint or an error below it. */
export function Section({ label, hint, error, children }: SectionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      {label !== undefined && (
        <Text variant="label" color="textMuted" style={tw`px-1`}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={tw`px-1`}>
          {hint}
        </Text>
      )}
    </View>
  );
}

function Separator(): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-separator`} />;
}

/** Rows on one rounded surface, divided by hairlines. */
export function SettingsGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Section {...sectionProps}>
      <View style={tw`overflow-hidden rounded-group bg-surface`}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator />}
              {row}
            </Fragment>
          ))}
      </View>
    </Section>
  );
}

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Gives the rows of a virtualized list the look of one `SettingsGroup`. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const { tw } = useTheme();
  const corners = { "rounded-t-group": index === 0, "rounded-b-group": index === rowCount - 1 };
  return (
    <View style={tw.style("overflow-hidden bg-surface", corners)}>
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}
