import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { layoutStyles } from './layout';
import { Text } from './text';
import { createThemedStyles, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Shown between the title and the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  children,
  onPress,
  style,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon glyph={icon} color={isDestructive ? 'danger' : 'primary'} /> : leading}
      <View style={layoutStyles.fill}>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {children}
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon glyph={ChevronRight} color="textMuted" size={20} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const OPTION_GLYPHS = {
  checkbox: { selected: SquareCheckBig, unselected: Square },
  radio: { selected: CircleDot, unselected: Circle },
};

interface OptionRowProps extends Omit<ListRowProps, 'trailing'> {
  role: keyof typeof OPTION_GLYPHS;
  isSelected: boolean;
}

export function OptionMark({ role, isSelected }: Pick<OptionRowProps, 'role' | 'isSelected'>): ReactNode {
  const glyph = OPTION_GLYPHS[role][isSelected ? 'selected' : 'unselected'];
  return <Icon glyph={glyph} color={isSelected ? 'primary' : 'outline'} size={24} />;
}

/** A row that is one checkbox or radio button. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      aria-checked={isSelected}
      trailing={<OptionMark role={props.role} isSelected={isSelected} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
