import { StyleSheet, View } from 'react-native';

import { ArmPanel } from '@/components/results/arm-panel';
import { IndicatorPanel } from '@/components/results/indicator-panel';
import { ProgressSection } from '@/components/results/progress-section';
import { AppText, Panel, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { attachUnits } from '@/lib/format/text';
import { buildSmartReport, type ReportSource } from '@/lib/report/smart-report';

type ReportContentProps = { source: ReportSource };

export function ReportContent({ source }: ReportContentProps) {
  const report = buildSmartReport(source, useFormatter());
  const isSplit = useLayout() === 'split';
  const columnStyle = [styles.column, isSplit && styles.splitColumn];

  return (
    <View style={isSplit ? styles.sections : styles.column}>
      <Panel>
        <AppText variant={isSplit ? 'paragraph' : 'small'}>
          <AppText variant={isSplit ? 'paragraphBold' : 'smallBold'}>Summary. </AppText>
          {attachUnits(report.summary)}
        </AppText>
      </Panel>
      <View style={isSplit ? styles.splitColumns : styles.column}>
        <View style={columnStyle}>
          {report.indicators.map((section) => (
            <IndicatorPanel key={section.name} section={section} />
          ))}
        </View>
        <View style={columnStyle}>
          <ArmPanel section={report.armContribution} />
          <View style={styles.sections}>
            <ProgressSection bestCmj={report.bestCmj} sincePrevious={report.sincePrevious} />
            <SectionHeader title="Method" />
            <AppText variant="small" color="textTertiary">
              {report.methodNote}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  splitColumns: { flexDirection: 'row', gap: spacing.md },
  splitColumn: { flex: 1 },
  sections: { gap: spacing.md, marginTop: spacing.xs },
});
