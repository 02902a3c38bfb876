import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { getPasswordRequirements } from '@/domain/account/credentials';

export function PasswordRequirements({ password }: { password: string }) {
  return (
    <View style={styles.list}>
      {getPasswordRequirements(password).map(({ label, isMet }) => (
        <View key={label} style={styles.requirement}>
          <View role="img" accessible aria-label={isMet ? 'Met' : 'Not met'}>
            <Icon
              name={isMet ? 'check-circle' : 'circle'}
              size={16}
              color={isMet ? 'success' : 'textMuted'}
            />
          </View>
          <AppText variant="secondary" color={isMet ? 'success' : 'textMuted'} style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  requirement: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
