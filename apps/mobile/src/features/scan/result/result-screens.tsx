import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUnsavedResult } from '../analysis/scan-job';
import { SavedScanScreen } from './saved-scan-screen';
import { UnsavedResultScreen } from './unsaved-result-screen';

export function ResultScreen(): ReactNode {
  const { scanId = null } = useLocalSearchParams<{ scanId?: string }>();
  const [unsavedResult, setUnsavedResult] = useState(useUnsavedResult());
  if (unsavedResult)
    return <UnsavedResultScreen result={unsavedResult} onSaved={() => setUnsavedResult(null)} />;
  return <SavedScanScreen title="Result" scanId={scanId} />;
}

export function ScanDetailScreen(): ReactNode {
  return <SavedScanScreen title="Scan detail" scanId={useLocalSearchParams<{ id: string }>().id} />;
}
