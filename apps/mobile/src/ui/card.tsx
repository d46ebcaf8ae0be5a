import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { createThemedStyles, RADIUS, SPACING, useColors, type ColorName, type Tone } from './theme';

interface CardProps {
  title?: string;
  icon?: IconGlyph;
  children?: ReactNode;
}

export function Card({ title, icon, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Column role="group" aria-label={title} style={[styles.panel, styles.padded]}>
      {title ? (
        <Row>
          {icon && <Icon glyph={icon} color="primary" size={20} />}
          <Heading variant="label" color="primary" style={styles.cardTitle}>
            {title}
          </Heading>
        </Row>
      ) : null}
      {children}
    </Column>
  );
}

/** A panel of list rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface BannerProps extends Required<Pick<CardProps, 'title' | 'icon'>>, Pick<CardProps, 'children'> {
  tone: Tone;
}

/** A notice that stands out from the cards around it. */
export function Banner({ tone, title, icon, children }: BannerProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const toneStyle = { backgroundColor: colors[`${tone}Soft`], borderColor: colors[tone] };
  return (
    <Column gap="sm" role="group" aria-label={title} style={[styles.panel, styles.padded, toneStyle]}>
      <Row>
        <Icon glyph={icon} color={tone} />
        <Heading color={tone}>{title}</Heading>
      </Row>
      {children}
    </Column>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Heading>{title}</Heading>
        {action}
      </Row>
      {children}
    </Column>
  );
}

interface FigureProps {
  value: string;
  label: string;
  color?: ColorName;
  labelColor?: ColorName;
}

/** A number set as on a scoreboard. */
export function Figure({ value, label, color, labelColor = 'textMuted' }: FigureProps): ReactNode {
  return (
    <View accessible>
      <Text variant="display" color={color}>
        {value}
      </Text>
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg },
  cardTitle: { fontSize: 16, lineHeight: 20 },
  // Hides the last row's separator under the panel's border.
  rows: { marginBottom: -1 },
}));
