import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Notice, type NoticeProps } from '@/components/Feedback/Notice';
import { COLUMN_MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

const VISIBLE_DURATION_MS = 5000;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} tone="success" icon="check-circle" />,
  info: ({ text1 }) => <ToastCard message={text1} tone="primary" icon="info" />,
  error: ({ text1 }) => <ToastCard message={text1} tone="danger" icon="alert-circle" />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + SPACING.sm}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
}

function ToastCard({ message, ...noticeProps }: Partial<NoticeProps>) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.card}>
      <Notice message={message} {...noticeProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '92%',
    maxWidth: COLUMN_MAX_WIDTH,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
}));
