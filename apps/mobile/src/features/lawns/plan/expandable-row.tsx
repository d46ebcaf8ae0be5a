import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, ListRow, type ListRowProps } from '@/ui';

interface ExpandableRowProps extends Pick<ListRowProps, 'title' | 'leading' | 'children'> {
  /** Shown while `children` are hidden. */
  summary?: string;
  isInitiallyExpanded: boolean;
}

export function ExpandableRow({
  summary,
  isInitiallyExpanded,
  children,
  ...props
}: ExpandableRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <>
      <ListRow
        {...props}
        subtitle={isExpanded ? undefined : summary}
        trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={20} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={isExpanded && styles.expanded}
      />
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({ expanded: { borderColor: 'transparent' } });
