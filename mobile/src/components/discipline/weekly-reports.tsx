import { t } from '@lingui/core/macro';
import type { Grade, WeeklyReport } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row, RowGroup, Text, type Tone } from '@/components/ui';
import { washTone } from '@/components/ui/theme';
import { formatDate } from '@/lib/format';

const WEEKS_AT_A_TIME = 4;
const GRADE_TONES: Record<Grade, Tone> = {
  A: 'success',
  B: 'success',
  C: 'warning',
  D: 'warning',
  F: 'danger',
};

export function WeeklyReports({ reports }: { reports: WeeklyReport[] }): ReactElement {
  const [count, setCount] = useState(WEEKS_AT_A_TIME);
  return (
    <RowGroup
      label={t`Weekly reports`}
      footnote={t`A week starts at 100, and loses 10 for a blocked order, 25 for a breach and 5 for a cool-off.`}
    >
      {reports.length === 0 && (
        <Row title={t`No report yet`} subtitle={t`Each week in which you trade gets a grade.`} />
      )}
      {reports.slice(0, count).map((report) => (
        <Report key={report.weekStart} {...report} />
      ))}
      {reports.length > count && (
        <Row
          tone="accent"
          title={t`Earlier weeks`}
          trailing={null}
          onPress={() => setCount(count + 2 * WEEKS_AT_A_TIME)}
        />
      )}
    </RowGroup>
  );
}

function Report({ weekStart, isOngoing, grade, score, summary }: WeeklyReport): ReactElement {
  const monday = formatDate(weekStart, 'd MMM yyyy');
  const tone = GRADE_TONES[grade];
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className={`size-11 items-center justify-center rounded-touch ${washTone[tone]}`}>
        <Text variant="figure" tone={tone} maxFontSizeMultiplier={1.3} aria-label={t`Grade ${grade}`}>
          {grade}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="small" className="flex-1 font-semibold">
            {isOngoing ? t`This week so far` : t`Week of ${monday}`}
          </Text>
          <Text variant="caption" className="tabular-nums">{`${score}/100`}</Text>
        </View>
        <Text variant="caption">{summary}</Text>
      </View>
    </View>
  );
}
