import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredPhoto } from '@/components/stored-photo';
import { Card, Column, formatCount, Heading, RADIUS, Row, Text } from '@/ui';
import type { ReportRequest } from './report/build-report';

const THUMBNAIL_COUNT = 5;

export function ExportSummary({ scans, lawn }: Pick<ReportRequest, 'scans' | 'lawn'>): ReactNode {
  return (
    <Card>
      <Column gap="none">
        {lawn && <Text variant="strong" color="primary">{`Client report for ${lawn.name}`}</Text>}
        <Heading variant="title">{formatCount(scans.length, 'scan')}</Heading>
      </Column>
      <Row gap="xs">
        {Array.from({ length: THUMBNAIL_COUNT }, (_, index) => {
          const scan = scans[index];
          if (!scan) return <View key={index} style={styles.thumbnail} />;
          return <StoredPhoto key={index} path={scan.thumbPath} style={styles.thumbnail} />;
        })}
      </Row>
      <Text color="textMuted">
        {`A cover with the findings${lawn ? ' and next steps' : ''}, then each scan with its warnings and care guide.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { flex: 1, aspectRatio: 1, borderRadius: RADIUS.panel } });
