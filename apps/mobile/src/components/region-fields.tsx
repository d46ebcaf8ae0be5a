import { COUNTRIES, getDefaultClimate, listSubdivisions } from '@lawn/agronomy';
import type { Climate } from '@lawn/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Settings } from '@/database/settings';
import { ListRow, PickerSheet, RowGroup } from '@/ui';

export type RegionChoice = Pick<Settings, 'country' | 'subdivision' | 'climate'>;

const UNSET_OPTION = { value: null, label: 'Not set' };
const CLIMATE_OPTIONS: { value: Climate; label: string; detail: string }[] = [
  { value: 'cool', label: 'Cool', detail: 'Frosty winters, and mild or short summers' },
  { value: 'transition', label: 'In between', detail: 'Cold winters and long, hot summers' },
  { value: 'warm', label: 'Warm', detail: 'Hot summers, and little or no frost' },
];

function PickerRow<Value extends string | null>(
  props: Omit<ComponentProps<typeof PickerSheet<Value>>, 'onClose'>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = props.options.find(({ value }) => value === props.value) ?? UNSET_OPTION;
  return (
    <>
      <ListRow title={props.title} subtitle={label} onPress={() => setIsOpen(true)} />
      {isOpen && <PickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function buildOptions(
  areas: readonly { code: string; name: string }[],
): { value: string | null; label: string }[] {
  return [UNSET_OPTION, ...areas.map(({ code, name }) => ({ value: code, label: name }))];
}

/** A change of country or state returns the climate to that area's default. */
export function RegionFields({
  value,
  onChange,
}: {
  value: RegionChoice;
  onChange: (choice: RegionChoice) => unknown;
}): ReactNode {
  const { country, subdivision, climate } = value;
  const subdivisions = listSubdivisions(country ?? undefined);
  const defaultClimate = getDefaultClimate({
    country: country ?? undefined,
    subdivision: subdivision ?? undefined,
  });
  return (
    <RowGroup>
      <PickerRow
        title="Country"
        options={buildOptions(COUNTRIES)}
        value={country}
        onChange={(code) => onChange({ country: code, subdivision: null, climate: null })}
      />
      {subdivisions.length > 0 && (
        <PickerRow
          title={country === 'GB' ? 'Nation' : 'State or province'}
          options={buildOptions(subdivisions)}
          value={subdivision}
          onChange={(code) => onChange({ country, subdivision: code, climate: null })}
        />
      )}
      <PickerRow<Climate | null>
        title="Climate"
        options={CLIMATE_OPTIONS}
        value={climate ?? defaultClimate ?? null}
        onChange={(choice) => onChange({ country, subdivision, climate: choice })}
      />
    </RowGroup>
  );
}
