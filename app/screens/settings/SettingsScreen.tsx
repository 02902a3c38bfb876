import { SegmentedControl } from '@/components/Form/SegmentedControl';
import { ToggleRow } from '@/components/Form/ToggleRow';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { usePreferences, useUpdatePreferences } from '@/context/PreferencesContext';

import { ResetProgressRow } from './ResetProgressRow';
import { SpeechSettings } from './SpeechSettings';

const TEXT_SCALE_OPTIONS = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function SettingsScreen() {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={[
            { value: 'system', label: 'Automatic' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
          selectedValue={preferences.appearance}
          onSelect={(appearance) => updatePreferences({ appearance })}
        />
        <SectionHeader title="Text size" />
        <SegmentedControl
          label="Text size"
          options={TEXT_SCALE_OPTIONS}
          selectedValue={preferences.textScale}
          onSelect={(textScale) => updatePreferences({ textScale })}
        />
        <SectionHeader title="Read-aloud" />
        <SpeechSettings />
        <SectionHeader title="General" />
        <RowGroup>
          <ToggleRow
            icon="smartphone"
            title="Haptics"
            subtitle="Vibrate when you answer"
            value={preferences.hapticsEnabled}
            onChange={(hapticsEnabled) => updatePreferences({ hapticsEnabled })}
          />
          <ResetProgressRow />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
