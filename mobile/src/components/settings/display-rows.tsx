import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceBar, Row, RowGroup, Switch } from '@/components/ui';
import { setPreferences, usePreferences, type Appearance } from '@/storage/preferences';

export function DisplayRows(): ReactElement {
  const { appearance, hidesAmounts } = usePreferences();
  return (
    <RowGroup label={t`Display`}>
      <View className="p-3">
        <ChoiceBar<Appearance>
          label={t`Appearance`}
          value={appearance}
          options={[
            { value: 'system', label: t`System` },
            { value: 'light', label: t`Light` },
            { value: 'dark', label: t`Dark` },
          ]}
          onChange={(chosen) => setPreferences({ appearance: chosen })}
        />
      </View>
      <Row
        title={t`Hide amounts`}
        subtitle={t`On this phone, except in a field that you edit`}
        trailing={
          <Switch
            label={t`Hide amounts`}
            value={hidesAmounts}
            onChange={(hides) => setPreferences({ hidesAmounts: hides })}
          />
        }
      />
    </RowGroup>
  );
}
