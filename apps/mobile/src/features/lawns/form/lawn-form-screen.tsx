import { zodResolver } from '@hookform/resolvers/zod';
import { sunExposureSchema } from '@lawn/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { GrassPicker } from '@/components/grass-picker';
import { NotFoundScreen } from '@/components/not-found-screen';
import { createLawn, observeLawns, updateLawn, type LawnFields } from '@/database/lawns';
import type { Lawn } from '@/database/records';
import { useServices } from '@/services/services';
import { useLiveQuery } from '@/state/use-live-query';
import { useSettings } from '@/state/use-settings';
import {
  Button,
  ChoiceGroup,
  Column,
  DateField,
  navigateBack,
  Row,
  Screen,
  ScrollContent,
  TextField,
  useExitPrompt,
} from '@/ui';
import { confirmDiscard } from '../confirm-discard';
import { AreaField } from '../quantity-field';
import { SUN_LABELS } from '../sun-labels';
import { useRouteLawn } from '../use-route-lawn';
import { buildFormValues, createLawnFormSchema } from './lawn-form-schema';

const SUN_OPTIONS = [
  ...sunExposureSchema.options.map((value) => ({ value, label: SUN_LABELS[value] })),
  { value: null, label: 'Not sure' },
];

function LawnFormScreen({ lawn }: { lawn: Lawn | null }): ReactNode {
  const { database } = useServices();
  const { units } = useSettings();
  const existingLawns = useLiveQuery(observeLawns) ?? [];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createLawnFormSchema(lawn, units, existingLawns)),
    defaultValues: buildFormValues(lawn, units),
  });
  const { isDirty } = useFormState({ control });
  const disableDiscardPrompt = useExitPrompt(isDirty, confirmDiscard);

  async function saveLawn(fields: LawnFields): Promise<void> {
    if (lawn) {
      await updateLawn(database, lawn.id, fields);
      disableDiscardPrompt();
      navigateBack();
    } else {
      const { id } = await createLawn(database, fields);
      disableDiscardPrompt();
      router.replace(`/lawns/${id}`);
    }
  }

  return (
    <Screen
      title={lawn ? 'Edit lawn' : 'New lawn'}
      footer={<Button label="Save lawn" onPress={handleSubmit(saveLawn)} />}
    >
      <ScrollContent>
        <Controller
          control={control}
          name="name"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <TextField
              ref={ref}
              label="Name"
              hint="Such as Back garden, or a client's name"
              autoCapitalize="words"
              enterKeyHint="done"
              value={value}
              onChangeText={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="grass"
          render={({ field: { value, onChange } }) => <GrassPicker value={value} onChange={onChange} />}
        />
        <Controller
          control={control}
          name="area"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <AreaField
              ref={ref}
              label="Area (optional)"
              value={value}
              onChangeText={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="sunExposure"
          render={({ field: { value, onChange } }) => (
            <ChoiceGroup label="Sun" options={SUN_OPTIONS} value={value} onChange={onChange} />
          )}
        />
        <Controller
          control={control}
          name="seedingDate"
          render={({ field: { value, onChange }, fieldState }) => (
            <Column gap="none">
              <DateField
                label="Seeding date (optional)"
                hint="Recent or planned. Many weedkillers harm new grass."
                value={value}
                onChange={onChange}
                error={fieldState.error?.message}
              />
              {value !== null && (
                <Row justify="flex-end">
                  <Button label="Clear date" variant="quiet" onPress={() => onChange(null)} />
                </Row>
              )}
            </Column>
          )}
        />
      </ScrollContent>
    </Screen>
  );
}

export function NewLawnScreen(): ReactNode {
  return <LawnFormScreen lawn={null} />;
}

export function EditLawnScreen(): ReactNode {
  const { lawn } = useRouteLawn();
  return lawn ? <LawnFormScreen lawn={lawn} /> : lawn === null && <NotFoundScreen />;
}
