import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SPACING } from '@/constants/layout';

export interface AccordionRowProps {
  title: string;
  icon: IconName;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** A row of a `RowGroup` that opens to show `children`. */
export function AccordionRow({
  title,
  icon,
  isInitiallyOpen = false,
  children,
}: AccordionRowProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <IconTile name={icon} />
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: 14, paddingBottom: SPACING.lg },
});
