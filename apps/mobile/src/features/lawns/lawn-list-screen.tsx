import { formatArea, normalizeSearchText } from '@lawn/agronomy';
import { router } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeLawnGrasses } from '@/components/describe-lawn-grasses';
import { ActiveLawnPicker } from '@/components/lawn-picker';
import { observeLawns } from '@/database/lawns';
import type { Lawn } from '@/database/records';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import {
  Button,
  createThemedStyles,
  EmptyState,
  FixedContent,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  SearchField,
  SPACING,
  VirtualList,
} from '@/ui';
import { ActiveLawnToggle } from './active-lawn-toggle';

const MAX_LAWN_COUNT_WITHOUT_SEARCH = 5;

function LawnRow({ lawn }: { lawn: Lawn }): ReactNode {
  const styles = useStyles();
  const { country, units } = useSettings();
  const details = [
    describeLawnGrasses(lawn, country),
    lawn.areaSquareMetres && formatArea(lawn.areaSquareMetres, units),
  ];
  return (
    <Row gap="none" style={styles.row}>
      <ListRow
        title={lawn.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={null}
        onPress={() => router.navigate(`/lawns/${lawn.id}`)}
        style={styles.link}
      />
      <ActiveLawnToggle lawn={lawn} />
    </Row>
  );
}

function AddLawnButton(): ReactNode {
  return <Button label="Add a lawn" icon={Plus} onPress={() => router.navigate('/lawns/new')} />;
}

function useMatchingLawns(lawns: Lawn[] | undefined, searchText: string): Lawn[] | undefined {
  const { country } = useSettings();
  const searchIndex = useMemo(
    () =>
      lawns?.map((lawn) => ({
        lawn,
        text: normalizeSearchText(`${lawn.name} ${describeLawnGrasses(lawn, country)}`),
      })),
    [lawns, country],
  );
  const terms = normalizeSearchText(searchText).split(' ');
  return searchIndex
    ?.filter(({ text }) => terms.every((term) => text.includes(term)))
    .map(({ lawn }) => lawn);
}

export function LawnListScreen(): ReactNode {
  const lawns = useLiveQuery(observeLawns);
  const [searchText, setSearchText] = useState('');
  const matchingLawns = useMatchingLawns(lawns, searchText);
  if (!lawns) return <Screen title="Lawns" />;
  if (lawns.length === 0) {
    return (
      <Screen title="Lawns">
        <ScrollContent>
          <EmptyState
            icon={Fence}
            title="Get advice made for your lawn"
            text="Add a lawn to see what to do each month, which weedkillers suit its grass, and how it changes over time."
          >
            <AddLawnButton />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const hasSearch = lawns.length > MAX_LAWN_COUNT_WITHOUT_SEARCH || searchText !== '';
  return (
    <Screen
      title="Lawns"
      headerContent={
        hasSearch && (
          <View>
            <ActiveLawnPicker />
            <SearchField label="Search by name or grass" value={searchText} onChangeText={setSearchText} />
          </View>
        )
      }
      footer={<AddLawnButton />}
    >
      <FixedContent>
        <VirtualList
          queryKey={searchText}
          data={matchingLawns}
          renderItem={({ item }) => <LawnRow lawn={item} />}
          ListEmptyComponent={<EmptyState icon={SearchX} title="No lawn matches" text="Try fewer letters." />}
        />
      </FixedContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingRight: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  link: { flex: 1, borderBottomWidth: 0 },
}));
