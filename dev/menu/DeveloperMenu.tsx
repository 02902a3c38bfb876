import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { Sheet } from '@/components/Sheets/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useState } from 'react';
import { View } from 'react-native';

import type { SelectableBilling } from '../fakes/selectableBilling';
import { loadSampleHazardProgress } from '../sampleHazardProgress';
import { loadSampleProgress } from '../sampleProgress';
import { unlockModules } from '../unlockModules';
import { BillingControls } from './BillingControls';

export function DeveloperMenu({ billing }: { billing: SelectableBilling }) {
  const styles = useStyles();
  const storage = useStorage();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isCrashRequested, setIsCrashRequested] = useState(false);
  if (isCrashRequested) throw new Error('Crash requested from the developer menu');

  const close = () => setIsOpen(false);
  return (
    <>
      <View testID="developer-menu-handle" style={styles.handle}>
        <Touchable aria-label="Developer menu" hitSlop={12} onPress={() => setIsOpen(true)}>
          <Icon name="code" size={12} color="displayText" />
        </Touchable>
      </View>
      {isOpen && (
        <Sheet title="Developer menu" onClose={close}>
          <RowGroup>
            <ListRow
              icon="unlock"
              title="Unlock both modules"
              onPress={() => unlockModules(storage, [1, 2]).then(close)}
            />
            <ListRow
              icon="database"
              title="Load sample progress"
              onPress={() => loadSampleProgress(storage, services, 850).then(close)}
            />
            <ListRow
              icon="layers"
              title="Load 20,000 answers"
              onPress={() => loadSampleProgress(storage, services, 20_000).then(close)}
            />
            <ListRow
              icon="alert-triangle"
              title="Load hazard attempts"
              onPress={() => loadSampleHazardProgress(storage, services, 2).then(close)}
            />
            <ListRow icon="zap" title="Crash the app" onPress={() => setIsCrashRequested(true)} />
          </RowGroup>
          <SectionHeader title="Billing" />
          <BillingControls billing={billing} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: 14,
    paddingHorizontal: 1,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.display,
  },
}));
