import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@lawn/contract';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import {
  Banner,
  Button,
  OptionRow,
  RowGroup,
  Screen,
  ScrollContent,
  showErrorToast,
  Text,
  TextField,
} from '@/ui';
import { exportReport } from './export-report';
import { ExportSummary } from './export-summary';
import type { ReportRequest } from './report/build-report';

const BUSINESS_NAME_LENGTH = 60;

const optionsSchema = z.object({
  includePhotos: z.boolean(),
  includeNotes: z.boolean(),
  businessName: z.string().trim().max(BUSINESS_NAME_LENGTH, `Use up to ${BUSINESS_NAME_LENGTH} characters`),
});

const CHECKBOXES = [
  { name: 'includePhotos', title: 'Include photos', icon: ImageIcon },
  { name: 'includeNotes', title: 'Include notes', icon: NotebookPen },
] as const;

export function ExportForm(props: Pick<ReportRequest, 'scans' | 'lawn' | 'isTruncated'>): ReactNode {
  const { scans, lawn, isTruncated } = props;
  const services = useServices();
  const { businessName } = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(optionsSchema),
    mode: 'onChange',
    defaultValues: { includePhotos: true, includeNotes: true, businessName },
  });
  const submitForm = handleSubmit((options) => exportReport(services, { ...props, ...options }));

  return (
    <Screen title="Export" footer={<Button label="Create PDF" icon={FileText} onPress={submitForm} />}>
      <ScrollContent>
        {lawn && isTruncated && (
          <Banner tone="caution" icon={Info} title={`A PDF holds ${LIMITS.scansPerExport} scans`}>
            <Text>{`This lawn has more, so the report covers its ${LIMITS.scansPerExport} newest.`}</Text>
            <Button
              label="Choose scans in History"
              variant="secondary"
              onPress={() => router.dismissTo({ pathname: '/history', params: { lawnId: lawn.id } })}
            />
          </Banner>
        )}
        <ExportSummary scans={scans} lawn={lawn} />
        <RowGroup>
          {CHECKBOXES.map(({ name, ...row }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field: { value, onChange } }) => (
                <OptionRow
                  {...row}
                  role="checkbox"
                  isSelected={value}
                  onPress={() => void onChange(!value)}
                />
              )}
            />
          ))}
        </RowGroup>
        <Controller
          control={control}
          name="businessName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Business name"
              hint="Optional. It heads the cover, and is kept for next time."
              error={fieldState.error?.message}
              autoCapitalize="words"
              enterKeyHint="done"
              value={field.value}
              onChangeText={(text) => {
                field.onChange(text);
                updateSettings(services.database, { businessName: text }).catch(showErrorToast);
              }}
            />
          )}
        />
      </ScrollContent>
    </Screen>
  );
}
