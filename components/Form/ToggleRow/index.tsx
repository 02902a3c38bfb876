import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { useTheme } from '@/context/ThemeContext';

export interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.borderStrong, true: colors.primaryGradientStart }}
          thumbColor={colors.pictureSurface}
        />
      }
    />
  );
}
