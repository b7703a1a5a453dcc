import type { ReactNode } from 'react';

import type { Settings } from '../../services/domain/settings';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { changeSettings } from '../../services/store/userData/settingsThunks';
import { selectSettings } from '../../services/store/userData/userDataSelectors';
import { Section } from '../ui/Section';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';

const DATE_ORDER_OPTIONS: SegmentOption<Settings['dateOrder']>[] = [
  { value: 'locale', label: 'Region', explanation: 'Follows this device’s region.' },
  {
    value: 'dmy',
    label: 'D/M/Y',
    spokenLabel: 'Day first',
    explanation: '03/04/2018 is 3 April 2018.',
  },
  {
    value: 'mdy',
    label: 'M/D/Y',
    spokenLabel: 'Month first',
    explanation: '03/04/2018 is March 4, 2018.',
  },
  {
    value: 'ymd',
    label: 'Y/M/D',
    spokenLabel: 'Year first',
    explanation: '2018/03/04 is 2018 March 4.',
  },
];

const THEME_OPTIONS: SegmentOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySection(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Section title="Display">
      <SegmentedControl
        title="Date order"
        options={DATE_ORDER_OPTIONS}
        value={settings.dateOrder}
        onChange={(dateOrder) => dispatch(changeSettings({ dateOrder }))}
      />
      <SegmentedControl
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => dispatch(changeSettings({ theme }))}
      />
    </Section>
  );
}
