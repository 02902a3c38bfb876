import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface IconButtonProps {
  icon: IconName;
  /** Spoken by a screen reader. For a toggle, it names what a press will do. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Fills the button, to show that a toggle is on. */
  isActive?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', isActive }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} size={22} color={isActive ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  active: { backgroundColor: colors.primary },
}));
